import { parseEnv } from 'node:util';

import { findLicenceKey, verifyLicenceKey } from '@northing/protocol';
import { afterAll, expect, it } from 'vitest';

import { runEntryPoint } from './run-entry-point';
import { createSellingServer } from './selling-server';
import { createUniqueEmail } from './test-server';

const server = await createSellingServer();
afterAll(server.close);

async function createOrderReference() {
  const body = { email: createUniqueEmail() };
  return (await server.sendRequest('POST /licence-orders', { body })).body
    .reference;
}

function runIssueLicence(environment) {
  return runEntryPoint('admin', {
    args: ['issue-licence', '--email', 'sam@example.org'],
    environment,
  });
}

it('issues a licence with a generated key pair and no database', async () => {
  const generation = await runEntryPoint('admin', {
    args: ['generate-licence-keys'],
    environment: {},
  });
  const environment = parseEnv(generation.stdout);

  const { stdout } = await runIssueLicence(environment);

  expect(
    verifyLicenceKey(findLicenceKey(stdout), environment.LICENCE_PUBLIC_KEY)
  ).toBe(true);
});

it('issue-licence names a malformed private key', async () => {
  expect(await runIssueLicence({ LICENCE_PRIVATE_KEY: 'abc' })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('LICENCE_PRIVATE_KEY'),
  });
});

it('confirm-order reads a reference as a bank statement prints it', async () => {
  const reference = await createOrderReference();

  const { stdout } = await server.runAdmin(
    'confirm-order',
    reference.toLowerCase().replaceAll('-', '')
  );

  expect(stdout).toContain(`${reference}: confirmed`);
});

it('confirm-order names an unknown reference', async () => {
  expect(await server.runAdmin('confirm-order', 'N-00000-00000')).toMatchObject(
    {
      exitCode: 1,
      stderr: expect.stringContaining('N-00000-00000'),
    }
  );
});

it('list-orders lists only unconfirmed orders', async () => {
  const paidReference = await createOrderReference();
  const unpaidReference = await createOrderReference();
  await server.confirmOrder(paidReference);

  const { stdout } = await server.runAdmin('list-orders');

  expect(stdout).toContain(unpaidReference);
  expect(stdout).not.toContain(paidReference);
});

it('list-groups shows the leader, the member count and the subscription', async () => {
  const leader = await server.signInLeader();
  await server.signInMember(leader);

  const { stdout } = await server.runAdmin('list-groups');

  expect(stdout).toMatch(
    new RegExp(`Ridge Search.*'${leader.email}'.* 2 .*2100-01-01`)
  );
});
