import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

export function addSecondsToNow(seconds) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export function buildMapObject(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'point',
    name: 'Base camp',
    symbol: 'tent',
    colour: '#0E5A47',
    note: '',
    coords: [{ lat: 44.44, lon: -103.79 }],
    source: 'local',
    groupId: null,
    createdAt: addSecondsToNow(-60),
    updatedAt: addSecondsToNow(-60),
    deleted: false,
    ...overrides,
  };
}

/** Publishes `object` on a test socket, and resolves with its result. */
export function publishObject(socket, object) {
  const index = socket.listEvents('publish-result').length;
  socket.sendEvent({ type: 'publish', object });
  return vi.waitUntil(() => socket.listEvents('publish-result')[index], {
    timeout: 10_000,
    interval: 5,
  });
}
