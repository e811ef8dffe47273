import { once } from 'node:events';

import { afterAll, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createTestServer } from './test-server';

const CONSOLE_ORIGIN = 'https://team.northing.test';
const FOREIGN_ORIGIN = 'https://other.northing.test';

const server = await createTestServer({ PUBLIC_URL: CONSOLE_ORIGIN });
afterAll(server.close);

async function requestCookie(origin) {
  const { email } = await server.signInLeader();
  return fetch(`${server.baseUrl}/auth/cookie`, {
    method: 'POST',
    headers: { origin, 'content-type': 'application/json' },
    body: JSON.stringify({ email, code: await server.requestCode(email) }),
  });
}

async function signInWithCookie() {
  const { headers } = await requestCookie(CONSOLE_ORIGIN);
  return headers.get('set-cookie').split(';')[0];
}

function sendRequest(route, headers) {
  const [method, path] = route.split(' ');
  return fetch(server.baseUrl + path, { method, headers });
}

function openSocket(headers) {
  const webSocket = new WebSocket(`${server.baseUrl}/ws`, { headers });
  onTestFinished(() => webSocket.terminate());
  return once(webSocket, 'open');
}

it.each(['HttpOnly', 'Secure', 'SameSite=Strict'])(
  'marks the cookie as %s',
  async (attribute) => {
    const { headers } = await requestCookie(CONSOLE_ORIGIN);

    expect(headers.get('set-cookie')).toContain(attribute);
  }
);

it('refuses a sign-in from another origin', async () => {
  const response = await requestCookie(FOREIGN_ORIGIN);

  expect((await response.json()).code).toBe('invalid-origin');
});

it('accepts a read without an Origin header', async () => {
  const cookie = await signInWithCookie();

  expect((await sendRequest('GET /me', { cookie })).status).toBe(200);
});

it.each([
  [{ origin: CONSOLE_ORIGIN }, 200],
  [{ origin: FOREIGN_ORIGIN }, 403],
  [{}, 403],
])('answers a write with the headers %o with %i', async (headers, status) => {
  const cookie = await signInWithCookie();

  const response = await sendRequest('POST /group/invites', {
    ...headers,
    cookie,
  });

  expect(response.status).toBe(status);
});

it('opens a socket from the own origin', async () => {
  const cookie = await signInWithCookie();

  await expect(openSocket({ cookie, origin: CONSOLE_ORIGIN })).resolves.toEqual(
    []
  );
});

it('refuses a socket from another origin', async () => {
  const cookie = await signInWithCookie();

  await expect(openSocket({ cookie, origin: FOREIGN_ORIGIN })).rejects.toThrow(
    '403'
  );
});

it('refuses the cookie after a sign-out', async () => {
  const cookie = await signInWithCookie();

  await sendRequest('POST /auth/logout', { cookie, origin: CONSOLE_ORIGIN });

  expect((await sendRequest('GET /me', { cookie })).status).toBe(401);
});
