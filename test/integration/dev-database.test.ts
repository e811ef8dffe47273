import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createTestServer } from '../../apps/server/test/test-server';
import { TEST_LOGINS } from '../../dev/demo/demo-group';
import { ensureDevDatabase } from '../../dev/server/dev-database';

let server;

beforeEach(async () => {
  server = await createTestServer();
  await server.signInUser();
  vi.stubEnv('DATABASE_URL', server.environment.DATABASE_URL);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await server.close();
});

it('refuses a database that has users but no test login', async () => {
  await expect(ensureDevDatabase()).rejects.toThrow('may be in production');
});

it('accepts a database that has other users beside a test login', async () => {
  await server.signInUser(TEST_LOGINS.leader.email);

  expect(await ensureDevDatabase()).toBe(server.environment.DATABASE_URL);
});
