import { afterAll, describe, expect, it } from 'vitest';

import { runEntryPoint } from './run-entry-point';
import { createTestServer } from './test-server';

const server = await createTestServer();
afterAll(server.close);

function runGrantSubscription(email, until) {
  return runEntryPoint('admin', {
    args: ['grant-subscription', '--email', email, '--until', until],
    environment: { DATABASE_URL: server.environment.DATABASE_URL },
  });
}

describe('main', () => {
  it('stops and names an invalid variable', async () => {
    const result = await runEntryPoint('main', {
      environment: { ...server.environment, PORT: 'eighty' },
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('PORT'),
    });
  });
});

describe('grant-subscription', () => {
  it('subscribes the group through the end of the given day', async () => {
    const leader = await server.signInLeader();

    await runGrantSubscription(leader.email.toUpperCase(), '2099-06-30');

    const { body } = await server.sendRequest('GET /me', leader);
    expect(body.subscriptionEndsAt).toBe('2099-06-30T23:59:59.999Z');
  });

  it('names an address that is in no group', async () => {
    const result = await runGrantSubscription('sam@example.org', '2099-06-30');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('sam@example.org'),
    });
  });
});
