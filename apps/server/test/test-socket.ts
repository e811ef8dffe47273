import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

export function buildPositionEvent(overrides = {}) {
  return {
    type: 'position',
    lat: 44.44,
    lon: -103.79,
    speed: 1.2,
    heading: 90,
    at: new Date().toISOString(),
    ...overrides,
  };
}

/** Opens a socket for the current test and waits for its catch-up. */
export async function openTestSocket({ baseUrl }, { token, cursor = '' }) {
  const webSocket = new WebSocket(`${baseUrl}/ws?cursor=${cursor}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const events = [];
  webSocket.on('message', (data) => events.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());

  /** Resolves with the first event that has all of `fields`. */
  const waitForEvent = (fields) =>
    vi.waitUntil(
      () =>
        events.find((event) =>
          Object.entries(fields).every(([name, value]) => event[name] === value)
        ),
      { timeout: 10_000, interval: 10 }
    );
  await waitForEvent({ type: 'synced' });

  return {
    webSocket,
    events,
    closeCode,
    waitForEvent,
    listEvents: (type) => events.filter((event) => event.type === type),
    sendEvent: (event) => webSocket.send(JSON.stringify(event)),
  };
}
