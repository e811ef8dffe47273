import { readFileSync } from 'node:fs';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createServices } from '@/create-services';
import { SignedLicenceStore } from '@/features/licence/data/signed-licence-store';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { createTestDevice } from '../../apps/mobile/test/support/test-device';
import { DEMO_SIGNING_KEYS } from '../../dev/demo/demo-sales';

// Version 0.1.0 wrote both files. They must never be edited or regenerated.
const DATABASE_SQL = readStorageFile('database.sql');
const KEY_VALUES = JSON.parse(readStorageFile('key-values.json'));
const NOW_MS = Date.parse('2027-01-01T10:20:00Z');

let device;
let services;

function readStorageFile(name) {
  return readFileSync(
    `${import.meta.dirname}/released-storage/${name}`,
    'utf8'
  );
}

function parseStoredValue(key) {
  return JSON.parse(KEY_VALUES[key]);
}

function listObjects() {
  return [...services.objects.store.getState().objectsById.values()];
}

function connectSocket() {
  const socket = device.socketServer.latestSocket;
  socket.emitHeartbeat(NOW_MS);
  return socket;
}

beforeEach(async () => {
  device = await createTestDevice({ clock: { now: () => NOW_MS } });
  await device.sqlConnection.execAsync(DATABASE_SQL);
  await device.tokenStorage.writeToken('token-1');
  for (const [key, value] of Object.entries(KEY_VALUES)) {
    await device.keyValueStorage.setItem(key, value);
  }
  const licenceStore = new SignedLicenceStore({
    ...device,
    licencePublicKey: DEMO_SIGNING_KEYS.publicKey,
  });
  services = await createServices({ ...device, licenceStore });
});

// This closes the socket and its timers.
afterEach(() => services.account.discardRevokedSession());

it.each([
  ['camera.v1', ({ map }) => map.cameraController.store.getState().idleCamera],
  ['clockOffsetMs.v1', ({ core }) => core.serverClock.getOffsetMs()],
  [
    'guidance.v1',
    ({ routes }) => routes.guidanceController.store.getState().guidance,
  ],
  [
    'pendingOrder.v1',
    ({ licence }) => licence.orderStore.getState().pendingOrder,
  ],
  [
    'rangeDevice',
    ({ rangeFinder }) => rangeFinder.store.getState().pairedDevice,
  ],
  ['senderName.v1', ({ sharing }) => sharing.store.getState().senderName],
  ['serverUrl.v1', ({ account }) => account.store.getState().serverUrl],
  ['sharingConsent.v1', ({ group }) => group.store.getState().sharingConsent],
])('loads %s', (key, selectValue) => {
  expect(selectValue(services)).toEqual(parseStoredValue(key));
});

it('keeps the settings', () => {
  expect(services.settings.store.getState()).toMatchObject(
    parseStoredValue('settings.v1')
  );
});

it('stays signed in', () => {
  expect(services.account.store.getState().session).toMatchObject(
    parseStoredValue('serverProfile.v1')
  );
});

it('keeps the licence', () => {
  expect(services.licence.store.getState().full).toBe(true);
});

it('keeps the record that the map loaded online', async () => {
  const status = await services.readiness.readDeviceStatus();

  expect(status._unsafeUnwrap().hasLoadedMapOnline).toBe(true);
});

it('keeps the objects', () => {
  expect(listObjects()).toMatchObject([
    { name: 'Base camp', symbol: 'tent', source: 'server' },
    { name: 'Spring', note: 'Drinkable', coords: [{ lat: 59.93, lon: 10.76 }] },
    { name: 'Sector 1', kind: 'area', coords: { length: 3 } },
    { name: 'Robin', symbol: 'emergency' },
  ]);
});

it('keeps the offline map', () => {
  expect(services.offlineMaps.store.getState().maps).toMatchObject([
    {
      name: 'Nordmarka',
      path: 'maps/8c3a796f-2ab4-45cd-b8d9-7ca71262c2a4',
      active: true,
    },
  ]);
});

it('keeps the route', () => {
  const { routesById } = services.routes.store.getState();

  expect([...routesById.values()]).toMatchObject([
    { name: 'Ridge', waypoints: { length: 3 } },
  ]);
});

it('keeps the points of the finished track', async () => {
  const [trackId] = services.tracks.store.getState().tracksById.keys();

  const points = await services.tracks.loadPoints(trackId);

  expect(points._unsafeUnwrap()).toMatchObject([
    { lat: 59.9001, alt: 120, t: '2027-01-01T10:01:20.000Z' },
    { lat: 59.9003, alt: 120, t: '2027-01-01T10:01:40.000Z' },
  ]);
});

it('offers to resume the recording', () => {
  expect(services.tracks.recorder.store.getState()).toMatchObject({
    isInterrupted: true,
    recording: { track: { pointCount: 3, durationSec: 60 } },
  });
});

it('reopens the object draft', () => {
  expect(services.objects.editor.store.getState().draft).toMatchObject({
    name: 'Ford',
    note: 'Knee deep',
    coordinateText: '59.94 10',
  });
});

it('reopens the route draft', () => {
  expect(services.routes.planner.store.getState().draft).toMatchObject({
    waypoints: [{ lat: 59.95, lon: 10.8, name: 'Jetty' }],
  });
});

describe('the group', () => {
  it('keeps the roster', () => {
    expect(services.group.store.getState().roster).toMatchObject({
      members: [{ name: 'Robin' }, { name: 'Alex' }],
      trackers: [{ name: 'Truck' }],
    });
  });

  it('keeps the last position of a teammate', () => {
    const { reportsByEntityId } = services.group.store.getState();

    expect(reportsByEntityId.get('alex-id')).toMatchObject({ lat: 59.92 });
  });

  it('catches up from the cursor', () => {
    expect(connectSocket().request.url).toContain('cursor=cursor-2');
  });

  it('gets the pending publishes', () => {
    const { sentEvents } = connectSocket();

    expect(sentEvents).toMatchObject([
      { object: { name: 'Old camp', deleted: true } },
      { object: { name: 'Sector 1' } },
      { object: { name: 'Robin', symbol: 'emergency' } },
    ]);
  });

  it('gets the unsent positions', async () => {
    connectSocket();

    await expect
      .poll(() => device.httpServer.requests.at(-1)?.body)
      .toMatchObject({ positions: [{ lat: 59.9006 }, { lat: 59.901 }] });
  });
});

describe('the active own emergency', () => {
  it('gets the next fix', async () => {
    await services.location.fixStream.publishFixes([
      buildFix({ lat: 7, timeMs: NOW_MS }),
    ]);

    expect(listObjects().at(-1)).toMatchObject({
      coords: [{ lat: 7 }],
      note: '',
    });
  });

  it('stays the own one after it is renamed', async () => {
    const emergency = listObjects().at(-1);

    await services.objects.updateObject(emergency, { name: 'Casualty' });

    const { ownEmergency } = services.group.emergencyStore.getState();
    expect(ownEmergency).toMatchObject({
      id: emergency.id,
      userId: 'robin-id',
    });
  });
});
