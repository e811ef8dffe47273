import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { sessions, signInCodes } from '../src/features/auth/auth-tables';
import { invites } from '../src/features/groups/group-tables';
import {
  latestPositions,
  positions,
} from '../src/features/positions/position-tables';
import { startAdditionalServer } from './additional-server';
import { addSecondsToNow } from './test-objects';
import { createTestServer, createUniqueEmail } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const DAY_SEC = 24 * 3600;

const server = await createTestServer();
afterAll(server.close);

let leader;

beforeEach(async () => {
  leader = await server.signInLeader();
});

/** The job runs when a server starts. */
function startRetentionJob() {
  return startAdditionalServer(server, { POSITION_RETENTION_DAYS: '7' });
}

function uploadPositions(agesInDays) {
  const body = {
    positions: agesInDays.map((days) =>
      buildPositionEvent({ lat: days, at: addSecondsToNow(-days * DAY_SEC) })
    ),
  };
  return server.sendRequest('POST /group/positions', { ...leader, body });
}

function listRows(table) {
  return server.database
    .select()
    .from(table)
    .where(eq(table.groupId, leader.groupId));
}

it('deletes the positions beyond POSITION_RETENTION_DAYS', async () => {
  await uploadPositions([8, 6]);

  await startRetentionJob();

  await expect.poll(() => listRows(positions)).toMatchObject([{ lat: 6 }]);
});

it('deletes more expired positions than one batch holds', async () => {
  await server.database.execute(sql`
    insert into positions (group_id, entity_id, entity_type, at, lat, lon)
    select ${leader.groupId}, ${leader.userId}, 'member', to_timestamp(second), 0, 0
    from generate_series(1, 10001) as second`);

  await startRetentionJob();

  await expect
    .poll(() =>
      server.database.$count(positions, eq(positions.groupId, leader.groupId))
    )
    .toBe(0);
});

it('stops sending an expired last position to a group that stays connected', async () => {
  await uploadPositions([8]);
  const openSocket = await openTestSocket(server, leader);

  await startRetentionJob();
  await openSocket.waitForEvent({ type: 'group-changed' });

  const newSocket = await openTestSocket(server, leader);
  expect(newSocket.listEvents('position')).toEqual([]);
});

it.each([
  ['history', positions],
  ['last positions', latestPositions],
])('deletes the recent %s of a deleted group', async (_description, table) => {
  await uploadPositions([0]);
  await server.sendRequest(`DELETE /group/members/${leader.userId}`, leader);

  await startRetentionJob();

  await expect.poll(() => listRows(table)).toEqual([]);
});

it.each([
  [
    'sign-in codes',
    signInCodes,
    'expiresAt',
    () => server.requestCode(createUniqueEmail()),
  ],
  ['invites', invites, 'expiresAt', () => server.createInviteCode(leader)],
  ['sessions', sessions, 'lastUsedAt', () => server.signInUser()],
])(
  'deletes only the expired %s',
  async (_description, table, column, createRow) => {
    await createRow();
    await server.database
      .update(table)
      .set({ [column]: new Date(addSecondsToNow(-91 * DAY_SEC)) });
    await createRow();

    await startRetentionJob();

    await expect.poll(() => server.database.$count(table)).toBe(1);
  }
);
