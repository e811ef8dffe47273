import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { addSecondsToNow } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const server = await createTestServer();
afterAll(server.close);

let leader;
let member;

beforeEach(async () => {
  leader = await server.signInLeader();
  member = await server.signInMember(leader);
});

function uploadFixTimes({ token }, times) {
  const positions = times.map((at) => buildPositionEvent({ at }));
  return server.sendRequest('POST /group/positions', {
    token,
    body: { positions },
  });
}

async function readPage(user, query = {}) {
  const route = `GET /group/positions?${new URLSearchParams(query)}`;
  return (await server.sendRequest(route, user)).body;
}

async function readFixTimes(user, query) {
  return (await readPage(user, query)).positions.map(({ at }) => at);
}

function buildFixTimes(count) {
  return Array.from({ length: count }, (_, index) =>
    addSecondsToNow(index - 5000)
  );
}

describe('upload', () => {
  it('stores a repeated upload once, oldest first', async () => {
    const times = buildFixTimes(2);
    await uploadFixTimes(member, times.toReversed());

    await uploadFixTimes(member, times);

    expect(await readFixTimes(leader)).toEqual(times);
  });

  it('moves the icon to the newest position only', async () => {
    const socket = await openTestSocket(server, leader);
    const times = buildFixTimes(3);

    await uploadFixTimes(member, times.toReversed());

    await expect
      .poll(() => socket.listEvents('position'))
      .toMatchObject([{ at: times[2] }]);
  });

  it('drops a fix from the future and keeps the others', async () => {
    const times = buildFixTimes(1);

    await uploadFixTimes(member, [addSecondsToNow(400), ...times]);

    expect(await readFixTimes(leader)).toEqual(times);
  });

  it.each([
    [0, 204],
    [1000, 204],
    [1001, 400],
  ])('answers %d positions with %d', async (count, status) => {
    expect((await uploadFixTimes(member, buildFixTimes(count))).status).toBe(
      status
    );
  });

  it('names the limit for a body over 1 MB', async () => {
    const { body } = await uploadFixTimes(member, ['x'.repeat(1024 * 1024)]);

    expect(body).toEqual({
      code: 'request-too-large',
      message: 'body must be at most 1048576 bytes',
    });
  });
});

describe('history', () => {
  it('pages through equal fix times without a loss', async () => {
    const times = buildFixTimes(600);
    await uploadFixTimes(member, times);
    await uploadFixTimes(leader, times.slice(1));

    const first = await readPage(leader);
    const second = await readPage(leader, { cursor: first.nextCursor });

    expect([
      first.positions.length,
      second.positions.length,
      second.nextCursor,
    ]).toEqual([1000, 199, null]);
  });

  it('filters by entity and time', async () => {
    const times = buildFixTimes(3);
    await uploadFixTimes(member, times);
    await uploadFixTimes(leader, times);

    const query = { entityId: member.userId, from: times[1], to: times[1] };

    expect(await readFixTimes(leader, query)).toEqual([times[1]]);
  });

  it('starts at the join time for a member', async () => {
    const times = [addSecondsToNow(-600), addSecondsToNow(1)];
    await uploadFixTimes(leader, times);

    expect(await readFixTimes(member)).toEqual([times[1]]);
  });

  it.each([
    ['the group', () => ({})],
    ['that member', () => ({ entityId: member.userId })],
  ])(
    'omits a former member from a query for %s',
    async (_description, getQuery) => {
      await uploadFixTimes(member, buildFixTimes(1));

      await server.sendRequest(
        `DELETE /group/members/${member.userId}`,
        leader
      );

      expect(await readFixTimes(leader, getQuery())).toEqual([]);
    }
  );

  it.each([
    { cursor: 'x' },
    { from: 'yesterday' },
    { to: '0000-01-01T00:00:00Z' },
    { entityId: '1' },
  ])('refuses the query %j', async (query) => {
    expect((await readPage(leader, query)).code).toBe('invalid-request');
  });
});

describe('relay', () => {
  function relayPosition(at) {
    const body = { entityId: leader.userId, lat: 1, lon: 2, at };
    return server.sendRequest('POST /group/relayed-positions', {
      ...member,
      body,
    });
  }

  it('moves the icon of the sender, marked as relayed', async () => {
    const socket = await openTestSocket(server, member);

    await relayPosition(addSecondsToNow(-60));

    expect(await socket.waitForEvent({ type: 'position' })).toMatchObject({
      entityId: leader.userId,
      name: leader.name,
      relayedBy: member.name,
    });
  });

  it('loses the mark with the next own report', async () => {
    await relayPosition(addSecondsToNow(-60));
    await uploadFixTimes(leader, [addSecondsToNow(0)]);

    const socket = await openTestSocket(server, member);

    expect(socket.listEvents('position')[0]).not.toHaveProperty('relayedBy');
  });

  it('refuses a fix from the future', async () => {
    expect((await relayPosition(addSecondsToNow(400))).body.code).toBe(
      'invalid-fix-time'
    );
  });
});
