import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { seedGroup } from './seed-group';
import { createTestServer } from './test-server';

const server = await createTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

function joinGroup({ token }, code) {
  return server.sendRequest('POST /group/join', { token, body: { code } });
}

describe('POST /group', () => {
  it('makes the caller the leader of an unsubscribed group', async () => {
    const { token } = await server.signInUser();

    await server.sendRequest('POST /group', { token, body: { name: 'Alpha' } });

    const { body } = await server.sendRequest('GET /me', { token });
    expect(body).toMatchObject({
      group: { name: 'Alpha' },
      role: 'leader',
      subscriptionActive: false,
    });
  });

  it('refuses a second group', async () => {
    const { token } = await server.signInLeader();

    const response = await server.sendRequest('POST /group', {
      token,
      body: { name: 'Bravo' },
    });

    expect(response.body.code).toBe('already-in-group');
  });
});

describe('invites', () => {
  it('admits several users with one code', async () => {
    const leader = await server.signInLeader();
    const code = await server.createInviteCode(leader);

    await joinGroup(await server.signInUser(), code);
    await joinGroup(await server.signInUser(), code.toLowerCase());

    const { body } = await server.sendRequest('GET /group', leader);
    const roles = body.members.map(({ role }) => role).sort();
    expect(roles).toEqual(['leader', 'member', 'member']);
  });

  it('refuses a code after 24 hours', async () => {
    const code = await server.createInviteCode(await server.signInLeader());
    const user = await server.signInUser();

    vi.setSystemTime(Date.now() + 24 * 3_600_000 + 1000);

    expect((await joinGroup(user, code)).body.code).toBe('invalid-invite');
  });

  it('keeps the role of a leader who uses the own code', async () => {
    const leader = await server.signInLeader();

    await joinGroup(leader, await server.createInviteCode(leader));

    const { body } = await server.sendRequest('GET /me', leader);
    expect(body.role).toBe('leader');
  });

  it('refuses the 1,001st member', async () => {
    const [leader] = await seedGroup(server.database, 1000);
    const code = await server.createInviteCode(leader);

    const response = await joinGroup(await server.signInUser(), code);

    expect(response.body.code).toBe('group-full');
  });

  it('refuses a member of another group', async () => {
    const code = await server.createInviteCode(await server.signInLeader());

    const response = await joinGroup(await server.signInLeader(), code);

    expect(response.body.code).toBe('already-in-group');
  });
});
