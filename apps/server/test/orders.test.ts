import { findLicenceKey, verifyLicenceKey } from '@northing/protocol';
import { afterAll, describe, expect, it } from 'vitest';

import { grantSubscription } from '../src/features/groups/subscriptions';
import { readOffers } from '../src/features/orders/offers';
import { createSellingServer } from './selling-server';
import { createTestServer, createUniqueEmail } from './test-server';

const DAY_MS = 86_400_000;

const server = await createSellingServer();
const nonSellingServer = await createTestServer();
afterAll(server.close);
afterAll(nonSellingServer.close);

function requestResend(email) {
  return server.sendRequest('POST /licence-resends', { body: { email } });
}

async function orderLicence(email = createUniqueEmail()) {
  const { body } = await server.sendRequest('POST /licence-orders', {
    body: { email },
  });
  return { ...body, email };
}

async function orderSubscription({ token }, monthCount) {
  const request = { token, body: { monthCount } };
  return (await server.sendRequest('POST /group/subscription-orders', request))
    .body;
}

async function getSubscriptionEnd(user) {
  return (await server.sendRequest('GET /me', user)).body.subscriptionEndsAt;
}

it('publishes its prices without sign-in', async () => {
  const { body } = await server.sendRequest('GET /prices');

  expect(body).toEqual({ licence: '39 EUR', subscriptionMonth: '19 EUR' });
});

describe('a licence order', () => {
  it('returns the reference, the price and the instructions', async () => {
    expect(await orderLicence()).toMatchObject({
      reference: expect.stringMatching(/^N-\d{5}-\d{5}$/),
      price: '39 EUR',
      paymentInstructions: 'Pay to account 1234.',
    });
  });

  it('is mailed to the buyer', async () => {
    const { email, reference } = await orderLicence();

    await expect
      .poll(() => server.listMailTexts(email, /order/))
      .toEqual([expect.stringContaining(reference)]);
  });

  it('keeps its reference when it is repeated before payment', async () => {
    const { email, reference } = await orderLicence();

    expect(await orderLicence(email.toUpperCase())).toMatchObject({
      reference,
    });
  });

  it('mails a valid key when it is confirmed', async () => {
    const { email, reference } = await orderLicence();

    await server.confirmOrder(reference);

    const [text] = server.listMailTexts(email, /licence key/);
    expect(verifyLicenceKey(findLicenceKey(text), server.publicKey)).toBe(true);
  });

  it('stays unconfirmed if the private key is missing', async () => {
    const { reference } = await orderLicence();

    await expect(
      server.confirmOrder(reference, { privateKey: undefined })
    ).rejects.toThrow('LICENCE_PRIVATE_KEY');

    expect(await server.confirmOrder(reference)).toMatchObject({
      wasAlreadyConfirmed: false,
    });
  });
});

describe('a resend', () => {
  it('mails the key of a paid order only', async () => {
    const unpaid = await orderLicence();
    const paid = await orderLicence();
    await server.confirmOrder(paid.reference);

    await requestResend(unpaid.email);
    await requestResend(paid.email);

    await expect
      .poll(() => server.listMailTexts(paid.email, /licence key/))
      .toHaveLength(2);
    expect(server.listMailTexts(unpaid.email, /licence key/)).toEqual([]);
  });

  it('answers 204 for an unknown address', async () => {
    expect((await requestResend(createUniqueEmail())).status).toBe(204);
  });

  it('is refused the sixth time for one address', async () => {
    const email = createUniqueEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestResend(email)));

    expect((await requestResend(email)).status).toBe(429);
  });
});

describe('a subscription order', () => {
  it('states the price of its months', async () => {
    const order = await orderSubscription(await server.signInLeader(), 12);

    expect(order.price).toBe('12 × 19 EUR');
  });

  it('is refused for a member', async () => {
    const member = await server.signInMember(await server.signInLeader());

    expect((await orderSubscription(member, 1)).code).toBe('leader-required');
  });

  it.each([0, 1.5, 37])('is refused for %d months', async (monthCount) => {
    const { code } = await orderSubscription(
      await server.signInLeader(),
      monthCount
    );

    expect(code).toBe('invalid-request');
  });

  it('extends a running subscription once when confirmed twice at once', async () => {
    const leader = await server.signInLeader();
    const { reference } = await orderSubscription(leader, 3);

    await Promise.all([
      server.confirmOrder(reference),
      server.confirmOrder(reference),
    ]);

    expect(await getSubscriptionEnd(leader)).toBe('2100-04-01T00:00:00.000Z');
  });

  it('restarts a lapsed subscription from the confirmation', async () => {
    const leader = await server.signInLeader();
    await grantSubscription(server.database, {
      ...leader,
      endsAt: new Date('2020-01-01'),
    });

    await server.confirmOrder((await orderSubscription(leader, 1)).reference);

    expect(Date.parse(await getSubscriptionEnd(leader))).toBeGreaterThan(
      Date.now() + 27 * DAY_MS
    );
  });

  it('is granted even if its mail fails', async () => {
    const leader = await server.signInLeader();
    const { reference } = await orderSubscription(leader, 1);
    const mailer = {
      sendMail: () => Promise.reject(new Error('ECONNREFUSED')),
    };

    await expect(server.confirmOrder(reference, { mailer })).rejects.toThrow(
      'repeat the command'
    );

    expect(await getSubscriptionEnd(leader)).toBe('2100-02-01T00:00:00.000Z');
  });
});

describe('a server without prices', () => {
  it.each([
    ['POST /licence-orders', { email: 'sam@example.org' }],
    ['POST /licence-resends', { email: 'sam@example.org' }],
    ['POST /group/subscription-orders', { monthCount: 1 }],
  ])('refuses %s as not for sale', async (route, body) => {
    const { token } = await nonSellingServer.signInLeader();

    const response = await nonSellingServer.sendRequest(route, { token, body });

    expect(response.body.code).toBe('not-for-sale');
  });
});

it.each([
  ['PAYMENT_INSTRUCTIONS', { SUBSCRIPTION_PRICE: '19 EUR' }],
  [
    'LICENCE_PRIVATE_KEY',
    { LICENCE_PRICE: '39 EUR', PAYMENT_INSTRUCTIONS: 'Pay.' },
  ],
])('names %s when a price is set without it', (name, config) => {
  expect(() => readOffers(config)).toThrow(name);
});
