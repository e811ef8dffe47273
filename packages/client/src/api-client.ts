import {
  type Account,
  accountSchema,
  type Group,
  groupSchema,
  type GroupSummary,
  groupSummarySchema,
  type Invite,
  inviteSchema,
  type Order,
  orderSchema,
  type Prices,
  pricesSchema,
  type VerifyRequest,
  verifyResponseSchema,
} from '@northing/protocol';
import { z } from 'zod';

import {
  type ApiResult,
  type HttpTransport,
  sendHttpRequest,
} from './http-request';

const emptyBodySchema = z.undefined();

/** The server's HTTP routes, one method each. */
export class ApiClient {
  constructor(private readonly transport: HttpTransport) {}

  requestSignInCode(email: string): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/auth/code',
      body: { email },
      responseSchema: emptyBodySchema,
    });
  }

  verifySignInCode(body: VerifyRequest): ApiResult<{ token: string }> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/auth/verify',
      body,
      responseSchema: verifyResponseSchema,
    });
  }

  signOut(): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/auth/logout',
      responseSchema: emptyBodySchema,
    });
  }

  getAccount(): ApiResult<Account> {
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/me',
      responseSchema: accountSchema,
    });
  }

  renameAccount(name: string): ApiResult<Account> {
    return sendHttpRequest(this.transport, {
      method: 'PATCH',
      path: '/me',
      body: { name },
      responseSchema: accountSchema,
    });
  }

  createGroup(name: string): ApiResult<GroupSummary> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group',
      body: { name },
      responseSchema: groupSummarySchema,
    });
  }

  getGroup(): ApiResult<Group> {
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/group',
      responseSchema: groupSchema,
    });
  }

  createInvite(): ApiResult<Invite> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/invites',
      responseSchema: inviteSchema,
    });
  }

  joinGroup(code: string): ApiResult<GroupSummary> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/join',
      body: { code },
      responseSchema: groupSummarySchema,
    });
  }

  getPrices(): ApiResult<Prices> {
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/prices',
      responseSchema: pricesSchema,
    });
  }

  orderLicence(email: string): ApiResult<Order> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/licence-orders',
      body: { email },
      responseSchema: orderSchema,
    });
  }

  resendLicence(email: string): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/licence-resends',
      body: { email },
      responseSchema: emptyBodySchema,
    });
  }

  orderSubscription(monthCount: number): ApiResult<Order> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/subscription-orders',
      body: { monthCount },
      responseSchema: orderSchema,
    });
  }
}
