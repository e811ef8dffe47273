import { err, ok } from 'neverthrow';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeSocketServer } from '../test/fake-socket-server';
import { LiveConnection } from './live-connection';

const SUBSCRIBED = ok({ group: { id: 'g1' }, subscriptionActive: true });
const UNREACHABLE = err({ code: 'unreachable' });

function startConnection(accountResult = SUBSCRIBED, cursor = null) {
  const server = new FakeSocketServer();
  const states = [];
  const events = [];
  const connection = new LiveConnection({
    baseUrl: 'https://team.example.org',
    token: 'token-1',
    openSocket: server.openSocket,
    getAccount: async () => accountResult,
    getCursor: () => cursor,
    onEvent: (event) => events.push(event),
    onStateChange: (state) => states.push(state),
  });
  connection.connect();
  return { connection, server, states, events };
}

async function startStaleConnection(accountResult) {
  const context = startConnection(accountResult);
  context.server.latestSocket.emitHeartbeat();
  await vi.advanceTimersByTimeAsync(60_000);
  return context;
}

async function measureRetryDelaysSec(server, attemptCount) {
  const delaysSec = [];
  while (delaysSec.length < attemptCount) {
    const failedAtMs = Date.now();
    server.latestSocket.emitClose();
    await vi.advanceTimersToNextTimerAsync();
    delaysSec.push((Date.now() - failedAtMs) / 1000);
  }
  return delaysSec;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('connecting', () => {
  it('keeps the token out of the URL', () => {
    const { server } = startConnection();

    expect(server.latestSocket.request).toMatchObject({
      url: 'wss://team.example.org/ws',
      token: 'token-1',
    });
  });

  it('sends the cursor', () => {
    const { server } = startConnection(SUBSCRIBED, 'a/b');

    expect(server.latestSocket.request.url).toMatch(/\/ws\?cursor=a%2Fb$/);
  });

  it('becomes live on the first message', () => {
    const { server, states } = startConnection();

    server.latestSocket.emitHeartbeat();

    expect(states).toEqual([{ status: 'connecting' }, { status: 'live' }]);
  });

  it('ignores an unknown event type', () => {
    const { server, events } = startConnection();

    server.latestSocket.emitEvent({ type: 'future-event' });

    expect(events).toEqual([]);
  });

  it('abandons a socket that delivers nothing within 10 s', async () => {
    const { server } = startConnection();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(server.sockets[0].isClosed).toBe(true);
  });
});

describe('silence', () => {
  it('becomes stale after 60 s', async () => {
    const { states } = await startStaleConnection();

    expect(states.at(-1)).toEqual({ status: 'stale' });
  });

  it.each([0, 1])('becomes live when socket %d delivers', async (index) => {
    const { server, states } = await startStaleConnection();

    server.sockets[index].emitHeartbeat();

    expect(states.at(-1)).toEqual({ status: 'live' });
    expect(server.sockets[1 - index].isClosed).toBe(true);
  });

  it('disconnects when the server proves unreachable', async () => {
    const { server, states } = await startStaleConnection(UNREACHABLE);

    server.latestSocket.emitClose();
    await vi.advanceTimersByTimeAsync(0);

    expect(states.at(-1).reason).toBe('unreachable');
  });
});

describe('with paused timers', () => {
  it.each([
    [59_000, 'live'],
    [60_000, 'stale'],
    [-3_600_000, 'stale'],
  ])('is polled %d ms after a message and becomes %s', (elapsedMs, status) => {
    const { connection, server, states } = startConnection();
    server.latestSocket.emitHeartbeat();

    vi.setSystemTime(Date.now() + elapsedMs);
    connection.runDueDeadlines();

    expect(states.at(-1)).toEqual({ status });
  });

  it('abandons a diagnosis that never ends', () => {
    const { connection, server, states } = startConnection(
      new Promise(() => {})
    );
    server.latestSocket.emitClose();

    vi.setSystemTime(Date.now() + 10_000);
    connection.runDueDeadlines();

    expect(states.at(-1).reason).toBe('unreachable');
  });
});

describe('disconnecting', () => {
  it('doubles the retry delay from 1 s up to 30 s', async () => {
    const { server } = startConnection(UNREACHABLE);

    const delaysSec = await measureRetryDelaysSec(server, 7);

    expect(delaysSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('resets the retry delay after a catch-up', async () => {
    const { server } = startConnection(UNREACHABLE);
    await measureRetryDelaysSec(server, 3);

    server.latestSocket.emitEvent({ type: 'synced', cursor: 'c1' });

    expect(await measureRetryDelaysSec(server, 1)).toEqual([1]);
  });

  it.each([
    [4401, 'signed-out'],
    [4403, 'subscription-expired'],
    [4404, 'no-group'],
  ])('maps close code %d to %s', (closeCode, reason) => {
    const { server, states } = startConnection();

    server.latestSocket.emitClose(closeCode);

    expect(states.at(-1)).toEqual({ status: 'disconnected', reason });
  });

  it.each([
    ['signed-out', err({ code: 'unauthorized' })],
    ['subscription-expired', ok({ group: {}, subscriptionActive: false })],
    ['no-group', ok({ group: null, subscriptionActive: false })],
  ])('diagnoses a refused upgrade as %s', async (reason, accountResult) => {
    const { server, states } = startConnection(accountResult);

    server.latestSocket.emitClose();
    await vi.advanceTimersByTimeAsync(0);

    expect(states.at(-1)).toEqual({ status: 'disconnected', reason });
  });

  it('opens no socket after close()', async () => {
    const { connection, server } = startConnection(UNREACHABLE);
    server.latestSocket.emitClose();

    connection.close();
    await vi.advanceTimersByTimeAsync(120_000);

    expect(server.sockets).toHaveLength(1);
  });
});
