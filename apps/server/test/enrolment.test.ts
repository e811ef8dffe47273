import { afterAll, expect, it } from 'vitest';

import { createTestServer, createUniqueEmail } from './test-server';

const PERSON_COUNT = 500;
const CONCURRENT_PERSON_COUNT = 50;
const TIMEOUT_MS = 5 * 60_000;

const server = await createTestServer();
afterAll(server.close);

async function signInAndJoin(inviteCode) {
  const email = createUniqueEmail();
  const code = await server.requestCode(email);
  const { body } = await server.sendRequest('POST /auth/verify', {
    body: { email, code },
  });
  await server.sendRequest('POST /group/join', {
    token: body.token,
    body: { code: inviteCode },
  });
}

it(
  'lets 500 people behind one IP address sign in and join',
  { timeout: TIMEOUT_MS },
  async () => {
    const leader = await server.signInLeader();
    const inviteCode = await server.createInviteCode(leader);

    for (
      let count = 0;
      count < PERSON_COUNT;
      count += CONCURRENT_PERSON_COUNT
    ) {
      await Promise.all(
        Array.from({ length: CONCURRENT_PERSON_COUNT }, () =>
          signInAndJoin(inviteCode)
        )
      );
    }

    const { body } = await server.sendRequest('GET /group', leader);
    expect(body.members).toHaveLength(PERSON_COUNT + 1);
  }
);
