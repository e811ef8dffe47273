import { eq } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { hashSecret } from '../src/features/auth/hash-secret';
import { findCaller } from '../src/features/auth/sessions';
import { runAsLeader } from '../src/features/groups/member-changes';
import { insertPositions } from '../src/features/positions/insert-positions';
import { positions } from '../src/features/positions/position-tables';
import { GroupChannel } from '../src/features/realtime/group-channel';
import { seedGroup } from './seed-group';
import { createTestServer } from './test-server';
import { buildPositionEvent } from './test-socket';

const server = await createTestServer();
afterAll(server.close);
const { database } = server;

it.each([
  ['removed', 'DELETE', undefined, 'not-found'],
  ['demoted', 'PATCH', { role: 'member' }, 'leader-required'],
])(
  'refuses a leader who is %s during their own request',
  async (_description, method, body, code) => {
    const [first, second] = await seedGroup(database, 2);
    await server.sendRequest(`PATCH /group/members/${second.userId}`, {
      ...first,
      body: { role: 'leader' },
    });
    const caller = await findCaller(database, hashSecret(first.token));

    await server.sendRequest(`${method} /group/members/${first.userId}`, {
      ...second,
      body,
    });

    await expect(
      runAsLeader({ database, caller }, vi.fn())
    ).rejects.toMatchObject({ code });
  }
);

it('stores no queued position of a tracker that was removed meanwhile', async () => {
  const [leader] = await seedGroup(database, 1);
  const { body: tracker } = await server.sendRequest('POST /group/trackers', {
    ...leader,
    body: { imei: '359999000000010', name: 'Truck', icon: 'truck' },
  });
  await server.sendRequest(`DELETE /group/trackers/${tracker.id}`, leader);
  const report = buildPositionEvent({
    entityId: tracker.id,
    entityType: 'tracker',
  });

  await insertPositions(database, [{ groupId: leader.groupId, report }]);

  expect(
    await database.$count(positions, eq(positions.entityId, tracker.id))
  ).toBe(0);
});

it('tells a group of a burst of changes once', () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const channel = new GroupChannel('group', { database });
  const writeBroadcast = vi.fn();
  channel.connections.add({ writeBroadcast });

  channel.enqueueGroupChange();
  channel.enqueueGroupChange();
  vi.advanceTimersByTime(1000);

  expect(writeBroadcast).toHaveBeenCalledOnce();
});
