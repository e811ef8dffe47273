import { generateSigningKeys } from '@northing/protocol';

import { createMailer } from '../src/core/mailer';
import { confirmOrder } from '../src/features/orders/confirm-order';
import { runEntryPoint } from './run-entry-point';
import { createTestServer } from './test-server';

/** Starts a test server that sells both products with a new key pair. */
export async function createSellingServer() {
  const { privateKey, publicKey } = generateSigningKeys();
  const server = await createTestServer({
    LICENCE_PRIVATE_KEY: privateKey,
    LICENCE_PRICE: '39 EUR',
    SUBSCRIPTION_PRICE: '19 EUR',
    PAYMENT_INSTRUCTIONS: 'Pay to account 1234.',
  });
  const { database, environment, inbox } = server;

  return {
    ...server,
    publicKey,
    runAdmin: (...args) => runEntryPoint('admin', { args, environment }),
    confirmOrder: (reference, overrides) =>
      confirmOrder(reference, {
        database,
        mailer: createMailer(environment),
        privateKey,
        ...overrides,
      }),
    listMailTexts: (email, subjectPattern) =>
      inbox.mails
        .filter(
          ({ to, subject }) => to === email && subjectPattern.test(subject)
        )
        .map(({ text }) => text),
  };
}
