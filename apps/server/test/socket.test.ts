import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { grantSubscription } from '../src/features/groups/subscriptions';
import { positions } from '../src/features/positions/position-tables';
import { addSecondsToNow } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const server = await createTestServer();
afterAll(server.close);

function endSubscription({ email }) {
  return grantSubscription(server.database, { email, endsAt: new Date(1000) });
}

async function connectTwoMembers() {
  const leader = await server.signInLeader();
  const member = await server.signInMember(leader);
  return {
    leader,
    member,
    sender: await openTestSocket(server, leader),
    receiver: await openTestSocket(server, member),
  };
}

describe('access', () => {
  it('refuses an expired subscription with 403', async () => {
    const leader = await server.signInLeader();
    await endSubscription(leader);

    await expect(openTestSocket(server, leader)).rejects.toThrow('403');
  });

  it('names the missing upgrade when a proxy drops it', async () => {
    const leader = await server.signInLeader();

    const { body } = await server.sendRequest('GET /ws', leader);

    expect(body).toEqual({
      code: 'invalid-request',
      message: 'the Upgrade header must be websocket',
    });
  });

  it('accepts the groupId in upper case', async () => {
    const { token, groupId } = await server.signInLeader();

    const webSocket = new WebSocket(
      `${server.baseUrl}/ws?groupId=${groupId.toUpperCase()}`,
      { headers: { authorization: `Bearer ${token}` } }
    );
    onTestFinished(() => webSocket.terminate());

    const [frame] = await once(webSocket, 'message');
    expect(JSON.parse(frame).type).toBe('heartbeat');
  });

  it('closes with 4403 when the subscription is ended', async () => {
    const { leader, receiver } = await connectTwoMembers();

    await endSubscription(leader);

    expect(await receiver.closeCode).toBe(4403);
  });

  it('closes with 4401 on logout', async () => {
    const { leader, sender } = await connectTwoMembers();

    await server.sendRequest('POST /auth/logout', leader);

    expect(await sender.closeCode).toBe(4401);
  });
});

describe('positions', () => {
  it('takes the identity from the token', async () => {
    const { leader, member, sender, receiver } = await connectTwoMembers();
    const event = buildPositionEvent({ entityId: member.userId });

    sender.sendEvent(event);

    expect(await receiver.waitForEvent({ type: 'position' })).toEqual({
      ...event,
      entityId: leader.userId,
      entityType: 'member',
      name: leader.name,
    });
  });

  it('sends nothing to another group', async () => {
    const outsider = await openTestSocket(server, await server.signInLeader());
    const { sender, receiver } = await connectTwoMembers();
    sender.sendEvent(buildPositionEvent({ lat: 1 }));
    await receiver.waitForEvent({ lat: 1 });

    outsider.sendEvent(buildPositionEvent({ lat: 2 }));
    await outsider.waitForEvent({ lat: 2 });

    expect(outsider.listEvents('position')).toHaveLength(1);
  });

  it.each([
    ['older than the latest one', -20],
    ['more than 5 minutes ahead', 6],
  ])('does not distribute a fix %s', async (_description, minutes) => {
    const { sender, receiver } = await connectTwoMembers();

    sender.sendEvent(buildPositionEvent({ lat: 1, at: addSecondsToNow(-60) }));
    sender.sendEvent(
      buildPositionEvent({ lat: 2, at: addSecondsToNow(minutes * 60) })
    );
    sender.sendEvent(buildPositionEvent({ lat: 3 }));
    await receiver.waitForEvent({ lat: 3 });

    const latitudes = receiver.listEvents('position').map(({ lat }) => lat);
    expect(latitudes).toEqual([1, 3]);
  });

  it('stores an older fix in the history', async () => {
    const { leader, sender } = await connectTwoMembers();

    sender.sendEvent(buildPositionEvent());
    sender.sendEvent(buildPositionEvent({ at: addSecondsToNow(-25 * 60) }));

    await expect
      .poll(() =>
        server.database.$count(positions, eq(positions.entityId, leader.userId))
      )
      .toBe(2);
  });

  it.each([
    ['{', 'frame must be JSON'],
    [JSON.stringify(buildPositionEvent({ lat: 91 })), 'lat: '],
  ])(
    'answers a malformed frame and stays open (%#)',
    async (frame, message) => {
      const { sender } = await connectTwoMembers();

      sender.webSocket.send(frame);
      sender.sendEvent(buildPositionEvent());
      await sender.waitForEvent({ type: 'position' });

      expect(sender.listEvents('error')[0].message).toContain(message);
    }
  );
});

describe('catch-up', () => {
  it('sends a heartbeat, the latest positions, then synced', async () => {
    const { member, sender, receiver } = await connectTwoMembers();
    sender.sendEvent(buildPositionEvent({ lat: 1, at: addSecondsToNow(-60) }));
    sender.sendEvent(buildPositionEvent({ lat: 2 }));
    await receiver.waitForEvent({ lat: 2 });

    const { events } = await openTestSocket(server, member);

    expect(events).toMatchObject([
      { type: 'heartbeat' },
      { type: 'position', lat: 2 },
      { type: 'synced' },
    ]);
  });
});

describe('heartbeat', () => {
  it('repeats after 20 s', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const isolatedServer = await createTestServer();
    onTestFinished(isolatedServer.close);
    const leader = await isolatedServer.signInLeader();
    const { webSocket } = await openTestSocket(isolatedServer, leader);
    const nextFrame = new Promise((resolve) =>
      webSocket.once('message', resolve)
    );

    vi.advanceTimersByTime(20_000);

    expect(JSON.parse(await nextFrame).type).toBe('heartbeat');
  });
});
