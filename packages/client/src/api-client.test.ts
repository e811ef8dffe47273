import { afterEach, expect, it, vi } from 'vitest';

import { ApiClient } from './api-client';

async function getAccountErrorCode(fetch) {
  const client = new ApiClient({
    baseUrl: 'https://team.example.org',
    token: 'token-1',
    fetch,
  });
  return (await client.getAccount())._unsafeUnwrapErr().code;
}

afterEach(() => vi.useRealTimers());

it('times out after 10 s', async () => {
  vi.useFakeTimers();
  const errorCode = getAccountErrorCode(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => (signal.onabort = reject))
  );

  await vi.advanceTimersByTimeAsync(10_000);

  expect(await errorCode).toBe('timeout');
});

it('reports a network failure as unreachable', async () => {
  const errorCode = await getAccountErrorCode(() =>
    Promise.reject(new TypeError('fetch failed'))
  );

  expect(errorCode).toBe('unreachable');
});

it.each(['{"userId":"u', ''])(
  'reports the truncated JSON body %j as unreachable',
  async (body) => {
    const errorCode = await getAccountErrorCode(
      async () =>
        new Response(body, { headers: { 'Content-Type': 'application/json' } })
    );

    expect(errorCode).toBe('unreachable');
  }
);

it.each([
  [401, '{"code":"unauthorized","message":""}', 'unauthorized'],
  [401, '<h1>Wi-Fi login</h1>', 'invalid-response'],
  [200, '<h1>Wi-Fi login</h1>', 'invalid-response'],
  [502, 'Bad Gateway', 'unreachable'],
])('maps HTTP %d with body %s to %s', async (status, body, expected) => {
  const errorCode = await getAccountErrorCode(
    async () => new Response(body, { status })
  );

  expect(errorCode).toBe(expected);
});
