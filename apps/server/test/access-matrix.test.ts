import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { removeMember } from '../src/features/groups/member-changes';
import { seedGroup } from './seed-group';
import { addSecondsToNow, buildMapObject, publishObject } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';
import { createUniqueImei, postTracker } from './test-tracker';

const server = await createTestServer();
afterAll(server.close);

const CALLERS = ['anonymous', 'member', 'leader', 'removed', 'outsider'];

/**
 * The status for each of `CALLERS`. The outsider leads another group. `{userId}`
 * and `{id}` belong to the first group; `{mapId}` exists nowhere.
 */
const STATUSES_BY_ROUTE = {
  'GET /me': [401, 200, 200, 200, 200],
  'PATCH /me': [401, 200, 200, 200, 200],
  'DELETE /me': [401, 204, 409, 204, 204],
  'POST /auth/logout': [401, 204, 204, 204, 204],
  'GET /console/config': [401, 200, 200, 403, 200],
  'POST /group': [401, 409, 409, 200, 409],
  'GET /group': [401, 200, 200, 403, 200],
  'POST /group/invites': [401, 403, 200, 403, 200],
  'DELETE /group/invites': [401, 403, 204, 403, 204],
  'POST /group/join': [401, 200, 200, 404, 409],
  'PATCH /group/members/{userId}': [401, 403, 204, 403, 404],
  'DELETE /group/members/{userId}': [401, 403, 204, 403, 404],
  'POST /group/positions': [401, 204, 204, 403, 204],
  'GET /group/positions': [401, 200, 200, 403, 200],
  'POST /group/relayed-positions': [401, 204, 204, 403, 404],
  'POST /group/trackers': [401, 403, 200, 403, 200],
  'DELETE /group/trackers/{id}': [401, 403, 204, 403, 404],
  'GET /group/tracker-endpoints': [401, 403, 200, 403, 200],
  'POST /group/subscription-orders': [401, 403, 404, 403, 404],
  'GET /group/maps': [401, 200, 200, 403, 200],
  'POST /group/maps': [401, 403, 400, 403, 400],
  'PATCH /group/maps/{mapId}': [401, 403, 404, 403, 404],
  'DELETE /group/maps/{mapId}': [401, 403, 404, 403, 404],
  'GET /group/maps/{mapId}/archive': [401, 404, 404, 403, 404],
  'GET /group/maps/{mapId}/tiles/{z}/{x}/{y}': [401, 404, 404, 403, 404],
};

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/cookie',
  'GET /prices',
  'POST /licence-orders',
  'POST /licence-resends',
  'GET /trackers/osmand',
  'POST /trackers/osmand',
];

async function createCallers() {
  const [leader, member, removed, target] = await seedGroup(server.database, 4);
  const [outsider] = await seedGroup(server.database, 1);
  const code = await server.createInviteCode(leader);
  await removeMember(server.database, removed);
  return {
    anonymous: { token: '' },
    member,
    leader,
    removed,
    outsider,
    target,
    code,
  };
}

async function requestStatus(route, callerName) {
  const callers = await createCallers();
  const { userId } = callers.target;
  const { id } = (await postTracker(server, callers.leader)).body;
  const parameters = { userId, id, mapId: randomUUID(), z: 1, x: 0, y: 0 };
  // Each route ignores the fields of the others.
  const body = {
    ...buildPositionEvent({ entityId: userId }),
    positions: [buildPositionEvent()],
    name: 'Name',
    code: callers.code,
    role: 'leader',
    imei: createUniqueImei(),
    icon: 'truck',
    monthCount: 1,
    rowOrder: 'xyz',
  };

  const { status } = await server.sendRequest(
    route.replace(/\{(\w+)\}/g, (_match, name) => parameters[name]),
    {
      token: callers[callerName].token,
      body: /^P/.test(route) ? body : undefined,
    }
  );
  return status;
}

describe('routes', () => {
  it.each(Object.entries(STATUSES_BY_ROUTE))(
    '%s answers %j',
    async (route, expected) => {
      const statuses = await Promise.all(
        CALLERS.map((name) => requestStatus(route, name))
      );

      expect(statuses).toEqual(expected);
    }
  );

  it('are all listed here', async () => {
    const { paths } = (await server.sendRequest('GET /openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`)
    );
    const listedRoutes = [
      ...Object.keys(STATUSES_BY_ROUTE),
      ...PUBLIC_ROUTES,
      'GET /ws',
    ];

    expect(routes.filter((route) => !listedRoutes.includes(route))).toEqual([]);
  });
});

describe('events', () => {
  const SEND_EVENT = {
    object: (socket) => publishObject(socket, buildMapObject()),
    position: (socket) =>
      socket.sendEvent(buildPositionEvent({ at: addSecondsToNow(0) })),
  };

  it.each([
    ['anonymous', '401'],
    ['removed', '403'],
  ])('refuses a socket to the %s caller with %s', async (name, status) => {
    const callers = await createCallers();

    await expect(openTestSocket(server, callers[name])).rejects.toThrow(status);
  });

  it.each([
    ['object', 'member', 1],
    ['object', 'leader', 1],
    ['object', 'outsider', 0],
    ['position', 'member', 1],
    ['position', 'leader', 1],
    ['position', 'outsider', 0],
  ])('gives the group the %s of the %s %d times', async (type, name, count) => {
    const callers = await createCallers();
    const liveReceiver = await openTestSocket(server, callers.target);
    const sender = await openTestSocket(server, callers[name]);
    await SEND_EVENT[type](sender);
    await sender.waitForEvent({ type });

    const laterReceiver = await openTestSocket(server, callers.target);

    expect(liveReceiver.listEvents(type)).toHaveLength(count);
    expect(laterReceiver.listEvents(type)).toHaveLength(count);
  });
});
