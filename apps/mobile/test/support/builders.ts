import { zipSync } from 'fflate';

/** The signature and header chunk of a 256 by 256 pixel PNG. */
export const TILE_BYTES = Uint8Array.from(
  Buffer.from(
    '89504e470d0a1a0a0000000d4948445200000100000001000806000000',
    'hex'
  )
);

export function buildTileArchive(paths, otherFiles = {}) {
  const tiles = Object.fromEntries(paths.map((path) => [path, TILE_BYTES]));
  return zipSync({ ...tiles, ...otherFiles });
}

export const OSLO = { lat: 59.91273, lon: 10.74609 };

export function buildFix(overrides = {}) {
  return {
    ...OSLO,
    timeMs: Date.now(),
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
    courseDeg: null,
    ...overrides,
  };
}

export const GROUP = {
  id: '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f',
  name: 'Ridge Search',
};

export function buildAccount(overrides = {}) {
  return {
    userId: 'robin-id',
    email: 'robin@example.org',
    name: 'Robin',
    group: GROUP,
    role: 'leader',
    subscriptionActive: true,
    subscriptionEndsAt: '2099-06-30T12:00:00Z',
    ...overrides,
  };
}

export function buildPositionEvent(overrides = {}) {
  return {
    type: 'position',
    entityId: 'alex-id',
    entityType: 'member',
    name: 'Alex',
    lat: 59.92,
    lon: 10.75,
    speed: 1.2,
    heading: 90,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildTimeMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}
