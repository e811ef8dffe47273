import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { groups } from '../src/features/groups/group-tables';
import { grantSubscription } from '../src/features/groups/subscriptions';
import { buildMemberReport } from '../src/features/positions/build-member-report';
import { insertPositions } from '../src/features/positions/insert-positions';
import {
  latestPositions,
  positions,
} from '../src/features/positions/position-tables';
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

function removeMember({ userId }, caller = leader) {
  return server.sendRequest(`DELETE /group/members/${userId}`, caller);
}

function setRole({ userId }, role) {
  return server.sendRequest(`PATCH /group/members/${userId}`, {
    ...leader,
    body: { role },
  });
}

function joinGroup({ token }, code) {
  return server.sendRequest('POST /group/join', { token, body: { code } });
}

describe('removal', () => {
  it('tells the removed member, then closes the socket with 4404', async () => {
    const socket = await openTestSocket(server, member);

    await removeMember(member);

    expect(await socket.closeCode).toBe(4404);
    expect(socket.events.at(-1)).toEqual({
      type: 'member-removed',
      entityId: member.userId,
    });
  });

  it('tells the other members', async () => {
    const socket = await openTestSocket(server, leader);

    await removeMember(member);

    expect(
      (await socket.waitForEvent({ type: 'member-removed' })).entityId
    ).toBe(member.userId);
  });

  it('refuses an invite that is older than the removal', async () => {
    const code = await server.createInviteCode(leader);
    await removeMember(member);

    expect((await joinGroup(member, code)).body.code).toBe('invalid-invite');
  });

  it('accepts a newer invite', async () => {
    await removeMember(member);
    const code = await server.createInviteCode(leader);

    expect((await joinGroup(member, code)).status).toBe(200);
  });

  it('lets a member who left return with an earlier invite', async () => {
    const code = await server.createInviteCode(leader);
    await removeMember(member, member);

    expect((await joinGroup(member, code)).status).toBe(200);
  });

  it('deletes the group with its last member', async () => {
    await removeMember(member);

    await removeMember(leader);

    expect(
      await server.database.$count(groups, eq(groups.id, leader.groupId))
    ).toBe(0);
  });
});

describe('the last leader', () => {
  it.each([
    ['leave', () => removeMember(leader)],
    ['become a member', () => setRole(leader, 'member')],
    ['delete the account', () => server.sendRequest('DELETE /me', leader)],
  ])('cannot %s', async (_description, sendRequest) => {
    expect((await sendRequest()).body.code).toBe('last-leader');
  });

  it('can leave after handing over', async () => {
    await setRole(member, 'leader');

    expect((await removeMember(leader)).status).toBe(204);
  });

  it('stays when two leaders leave at once', async () => {
    await server.signInMember(leader);
    await setRole(member, 'leader');

    const responses = await Promise.all([
      removeMember(leader),
      removeMember(member, member),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

it('refuses a revoked invite', async () => {
  const code = await server.createInviteCode(leader);

  await server.sendRequest('DELETE /group/invites', leader);

  expect((await joinGroup(await server.signInUser(), code)).status).toBe(404);
});

it('closes a socket when the subscription reaches its end', async () => {
  const socket = await openTestSocket(server, member);

  await grantSubscription(server.database, {
    email: leader.email,
    endsAt: new Date(Date.now() + 500),
  });

  expect(await socket.closeCode).toBe(4403);
});

describe('deleting an account', () => {
  function storePosition() {
    const report = buildMemberReport(member, buildPositionEvent());
    return insertPositions(server.database, [
      { groupId: member.groupId, report },
    ]);
  }

  function countPositionRows() {
    return Promise.all(
      [positions, latestPositions].map((table) =>
        server.database.$count(table, eq(table.entityId, member.userId))
      )
    );
  }

  it('closes its socket with 4401', async () => {
    const socket = await openTestSocket(server, member);

    await server.sendRequest('DELETE /me', member);

    expect(await socket.closeCode).toBe(4401);
  });

  it('erases its positions in a group that it left earlier', async () => {
    await storePosition();
    await removeMember(member);

    await server.sendRequest('DELETE /me', member);

    expect(await countPositionRows()).toEqual([0, 0]);
  });

  it('drops a position that was still buffered', async () => {
    await server.sendRequest('DELETE /me', member);

    await storePosition();

    expect(await countPositionRows()).toEqual([0, 0]);
  });
});
