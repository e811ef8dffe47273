import {
  afterAll,
  afterEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';

import { sessions, signInCodes } from '../src/features/auth/auth-tables';
import { createTestServer, createUniqueEmail } from './test-server';

const DAY_MS = 24 * 3_600_000;

const server = await createTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

function verifyCode(email, code) {
  return server.sendRequest('POST /auth/verify', { body: { email, code } });
}

function repeatConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

describe('POST /auth/code', () => {
  it('mails a code to the normalized address', async () => {
    await server.sendRequest('POST /auth/code', {
      body: { email: ' Mira@Example.org ' },
    });

    expect(server.inbox.getSignInCode('mira@example.org')).toMatch(/^\d{6}$/);
  });

  it('names the field of an invalid body', async () => {
    const response = await server.sendRequest('POST /auth/code', {
      body: { email: 'mira' },
    });

    expect(response).toEqual({
      status: 400,
      body: {
        code: 'invalid-request',
        message: expect.stringContaining('email'),
      },
    });
  });

  it('refuses a sixth code for one address', async () => {
    const body = { email: createUniqueEmail() };
    await repeatConcurrently(5, () => server.requestCode(body.email));

    const response = await server.sendRequest('POST /auth/code', { body });

    expect(response.status).toBe(429);
  });

  it('reports that the SMTP server is down', async () => {
    const isolatedServer = await createTestServer();
    onTestFinished(isolatedServer.close);
    await isolatedServer.inbox.close();

    const response = await isolatedServer.sendRequest('POST /auth/code', {
      body: { email: createUniqueEmail() },
    });

    expect(response.body.code).toBe('mail-unavailable');
  });
});

describe('POST /auth/verify', () => {
  it('creates the user on the first sign-in only', async () => {
    const firstSession = await server.signInUser();

    const secondSession = await server.signInUser(firstSession.email);

    expect(secondSession.userId).toBe(firstSession.userId);
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const email = createUniqueEmail();
    const code = await server.requestCode(email);

    const responses = await repeatConcurrently(3, () =>
      verifyCode(email, code)
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'answers the right code after %d wrong ones with %d',
    async (count, status) => {
      const email = createUniqueEmail();
      const code = await server.requestCode(email);
      const wrongCode = code === '000000' ? '111111' : '000000';
      await repeatConcurrently(count, () => verifyCode(email, wrongCode));

      expect((await verifyCode(email, code)).status).toBe(status);
    }
  );

  it('refuses a code after 10 minutes', async () => {
    const email = createUniqueEmail();
    const code = await server.requestCode(email);

    vi.setSystemTime(Date.now() + 10 * 60_000 + 1000);

    expect((await verifyCode(email, code)).body.code).toBe('invalid-code');
  });

  it('limits failed attempts from one IP address', async () => {
    const isolatedServer = await createTestServer();
    onTestFinished(isolatedServer.close);
    const sendWrongCode = () =>
      isolatedServer.sendRequest('POST /auth/verify', {
        body: { email: createUniqueEmail(), code: '000000' },
      });
    await repeatConcurrently(250, sendWrongCode);

    expect((await sendWrongCode()).status).toBe(429);
  });

  it('stores neither the code nor the token in plain text', async () => {
    const { email, token } = await server.signInUser();
    const code = await server.requestCode(email);

    const storedValues = [
      ...(await server.database.select().from(signInCodes)),
      ...(await server.database.select().from(sessions)),
    ].flatMap(Object.values);

    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(token);
  });
});

describe('sessions', () => {
  it('describes a new user at /me', async () => {
    const { token, userId } = await server.signInUser('jonas@example.org');

    const response = await server.sendRequest('GET /me', { token });

    expect(response.body).toEqual({
      userId,
      email: 'jonas@example.org',
      name: 'jonas',
      group: null,
      role: null,
      subscriptionActive: false,
      subscriptionEndsAt: null,
    });
  });

  it('stores a new display name', async () => {
    const { token } = await server.signInUser();

    await server.sendRequest('PATCH /me', { token, body: { name: 'Åse' } });

    const response = await server.sendRequest('GET /me', { token });
    expect(response.body.name).toBe('Åse');
  });

  it('refuses a token after logout', async () => {
    const { token } = await server.signInUser();

    await server.sendRequest('POST /auth/logout', { token });

    expect((await server.sendRequest('GET /me', { token })).status).toBe(401);
  });

  it('refuses a token after 90 unused days', async () => {
    const { token } = await server.signInUser();

    vi.setSystemTime(Date.now() + 91 * DAY_MS);

    expect((await server.sendRequest('GET /me', { token })).status).toBe(401);
  });

  it('extends a token each time it is used', async () => {
    const { token } = await server.signInUser();
    vi.setSystemTime(Date.now() + 60 * DAY_MS);
    await server.sendRequest('GET /me', { token });

    vi.setSystemTime(Date.now() + 60 * DAY_MS);

    expect((await server.sendRequest('GET /me', { token })).status).toBe(200);
  });
});
