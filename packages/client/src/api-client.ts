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
  type HttpRequest,
  type HttpRoute,
  type HttpTransport,
  sendHttpRequest,
} from './http-request';

/** The server's HTTP routes, one method each. */
export class ApiClient {
  constructor(private readonly transport: HttpTransport) {}

  requestSignInCode(email: string): ApiResult<undefined> {
    return this.sendCommand('POST /auth/code', { email });
  }

  verifySignInCode(body: VerifyRequest): ApiResult<{ token: string }> {
    return this.fetchJson('POST /auth/verify', {
      body,
      schema: verifyResponseSchema,
    });
  }

  /** Signs a browser in. The session arrives as a cookie. */
  requestSessionCookie(body: VerifyRequest): ApiResult<undefined> {
    return this.sendCommand('POST /auth/cookie', body);
  }

  signOut(): ApiResult<undefined> {
    return this.sendCommand('POST /auth/logout');
  }

  getAccount(): ApiResult<Account> {
    return this.fetchJson('GET /me', { schema: accountSchema });
  }

  renameAccount(name: string): ApiResult<Account> {
    return this.fetchJson('PATCH /me', {
      body: { name },
      schema: accountSchema,
    });
  }

  deleteAccount(): ApiResult<undefined> {
    return this.sendCommand('DELETE /me');
  }

  createGroup(name: string): ApiResult<GroupSummary> {
    return this.fetchJson('POST /group', {
      body: { name },
      schema: groupSummarySchema,
    });
  }

  getGroup(): ApiResult<Group> {
    return this.fetchJson('GET /group', { schema: groupSchema });
  }

  createInvite(): ApiResult<Invite> {
    return this.fetchJson('POST /group/invites', { schema: inviteSchema });
  }

  revokeInvites(): ApiResult<undefined> {
    return this.sendCommand('DELETE /group/invites');
  }

  joinGroup(code: string): ApiResult<GroupSummary> {
    return this.fetchJson('POST /group/join', {
      body: { code },
      schema: groupSummarySchema,
    });
  }

  changeMemberRole(userId: string, role: Role): ApiResult<undefined> {
    return this.sendCommand(`PATCH /group/members/${userId}`, { role });
  }

  /** With the caller's own `userId`, leaves the group. */
  removeMember(userId: string): ApiResult<undefined> {
    return this.sendCommand(`DELETE /group/members/${userId}`);
  }

  uploadPositions(positions: readonly OwnPosition[]): ApiResult<undefined> {
    return this.sendCommand('POST /group/positions', { positions });
  }

  relayPosition(position: RelayedPosition): ApiResult<undefined> {
    return this.sendCommand('POST /group/relayed-positions', position);
  }

  getPositionHistory(
    query: PositionHistoryQuery
  ): ApiResult<PositionHistoryPage> {
    const { from = '', to = '', entityId = '', cursor = '' } = query;
    const parameters = new URLSearchParams({ from, to, entityId, cursor });
    return this.fetchJson(`GET /group/positions?${parameters.toString()}`, {
      schema: positionHistoryPageSchema,
    });
  }

  addTracker(body: TrackerCreation): ApiResult<Tracker> {
    return this.fetchJson('POST /group/trackers', {
      body,
      schema: trackerSchema,
    });
  }

  removeTracker(id: string): ApiResult<undefined> {
    return this.sendCommand(`DELETE /group/trackers/${encodeURIComponent(id)}`);
  }

  getTrackerEndpoints(): ApiResult<TrackerEndpoints> {
    return this.fetchJson('GET /group/tracker-endpoints', {
      schema: trackerEndpointsSchema,
    });
  }

  getPrices(): ApiResult<Prices> {
    return this.fetchJson('GET /prices', { schema: pricesSchema });
  }

  orderLicence(email: string): ApiResult<Order> {
    return this.fetchJson('POST /licence-orders', {
      body: { email },
      schema: orderSchema,
    });
  }

  resendLicence(email: string): ApiResult<undefined> {
    return this.sendCommand('POST /licence-resends', { email });
  }

  orderSubscription(monthCount: number): ApiResult<Order> {
    return this.fetchJson('POST /group/subscription-orders', {
      body: { monthCount },
      schema: orderSchema,
    });
  }

  async listGroupMaps(): ApiResult<GroupMap[]> {
    const result = await this.fetchJson('GET /group/maps', {
      schema: groupMapListSchema,
    });
    return result.map(({ maps }) => maps);
  }

  updateGroupMap(
    id: string,
    body: Pick<GroupMap, 'rowOrder'>
  ): ApiResult<GroupMap> {
    return this.fetchJson(`PATCH /group/maps/${id}`, {
      body,
      schema: groupMapSchema,
    });
  }

  deleteGroupMap(id: string): ApiResult<undefined> {
    return this.sendCommand(`DELETE /group/maps/${id}`);
  }

  getConsoleConfig(): ApiResult<ConsoleConfig> {
    return this.fetchJson('GET /console/config', {
      schema: consoleConfigSchema,
    });
  }

  private fetchJson<T>(
    route: HttpRoute,
    request: Omit<HttpRequest<T>, 'route'>
  ): ApiResult<T> {
    return sendHttpRequest(this.transport, { route, ...request });
  }

  /** Calls a `route` whose response has no body. */
  private sendCommand(route: HttpRoute, body?: object): ApiResult<undefined> {
    return this.fetchJson(route, { body, schema: z.undefined() });
  }
}
