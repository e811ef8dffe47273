import {
  type Account,
  accountSchema,
  type ConsoleConfig,
  consoleConfigSchema,
  type Group,
  type GroupMap,
  groupMapListSchema,
  groupMapSchema,
  groupSchema,
  type GroupSummary,
  groupSummarySchema,
  type Invite,
  inviteSchema,
  type Order,
  orderSchema,
  type OwnPosition,
  type PositionHistoryPage,
  positionHistoryPageSchema,
  type PositionHistoryQuery,
  type Prices,
  pricesSchema,
  type RelayedPosition,
  type Role,
  type Tracker,
  type TrackerCreation,
  type TrackerEndpoints,
  trackerEndpointsSchema,
  trackerSchema,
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

  /** Signs a browser in. The session arrives as a cookie. */
  requestSessionCookie(body: VerifyRequest): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/auth/cookie',
      body,
      responseSchema: emptyBodySchema,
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

  deleteAccount(): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'DELETE',
      path: '/me',
      responseSchema: emptyBodySchema,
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

  revokeInvites(): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'DELETE',
      path: '/group/invites',
      responseSchema: emptyBodySchema,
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

  changeMemberRole(userId: string, role: Role): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'PATCH',
      path: `/group/members/${userId}`,
      body: { role },
      responseSchema: emptyBodySchema,
    });
  }

  /** With the caller's own `userId`, leaves the group. */
  removeMember(userId: string): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'DELETE',
      path: `/group/members/${userId}`,
      responseSchema: emptyBodySchema,
    });
  }

  uploadPositions(positions: readonly OwnPosition[]): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/positions',
      body: { positions },
      responseSchema: emptyBodySchema,
    });
  }

  relayPosition(position: RelayedPosition): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/relayed-positions',
      body: position,
      responseSchema: emptyBodySchema,
    });
  }

  getPositionHistory(
    query: PositionHistoryQuery
  ): ApiResult<PositionHistoryPage> {
    const { from = '', to = '', entityId = '', cursor = '' } = query;
    const parameters = new URLSearchParams({ from, to, entityId, cursor });
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: `/group/positions?${parameters.toString()}`,
      responseSchema: positionHistoryPageSchema,
    });
  }

  addTracker(body: TrackerCreation): ApiResult<Tracker> {
    return sendHttpRequest(this.transport, {
      method: 'POST',
      path: '/group/trackers',
      body,
      responseSchema: trackerSchema,
    });
  }

  removeTracker(id: string): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'DELETE',
      path: `/group/trackers/${encodeURIComponent(id)}`,
      responseSchema: emptyBodySchema,
    });
  }

  getTrackerEndpoints(): ApiResult<TrackerEndpoints> {
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/group/tracker-endpoints',
      responseSchema: trackerEndpointsSchema,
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

  async listGroupMaps(): ApiResult<GroupMap[]> {
    const result = await sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/group/maps',
      responseSchema: groupMapListSchema,
    });
    return result.map(({ maps }) => maps);
  }

  updateGroupMap(
    id: string,
    body: Pick<GroupMap, 'rowOrder'>
  ): ApiResult<GroupMap> {
    return sendHttpRequest(this.transport, {
      method: 'PATCH',
      path: `/group/maps/${id}`,
      body,
      responseSchema: groupMapSchema,
    });
  }

  deleteGroupMap(id: string): ApiResult<undefined> {
    return sendHttpRequest(this.transport, {
      method: 'DELETE',
      path: `/group/maps/${id}`,
      responseSchema: emptyBodySchema,
    });
  }

  getConsoleConfig(): ApiResult<ConsoleConfig> {
    return sendHttpRequest(this.transport, {
      method: 'GET',
      path: '/console/config',
      responseSchema: consoleConfigSchema,
    });
  }
}
