import { TCP_TRACKER_PROTOCOLS } from '@northing/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { trackerAlarms } from '../src/features/trackers/tracker-tables';
import { createTestServer } from './test-server';
import { openTestSocket } from './test-socket';
import {
  connectDevice,
  createTrackerGroup,
  FREE_TRACKER_PORTS,
} from './test-tracker';
import { buildFix } from './tracker-frames';

let server;
let group;
beforeAll(async () => {
  server = await createTestServer(FREE_TRACKER_PORTS);
});
beforeEach(async () => {
  group = await createTrackerGroup(server);
});
afterAll(() => server.close());

/** Sends the SOS on a new connection, and waits for its acknowledgement. */
async function sendSos(fix, protocol = 'gt06') {
  const device = await connectDevice(server, group, protocol);
  await device.logIn();
  await device.sendSos(fix);
}

async function listActiveObjects() {
  const socket = await openTestSocket(server, group.leader);
  return socket
    .listEvents('object')
    .map(({ object }) => object)
    .filter(({ deleted }) => !deleted);
}

async function cancelEmergency() {
  const [emergency] = await listActiveObjects();
  const socket = await openTestSocket(server, group.leader);
  socket.sendEvent({
    type: 'publish',
    object: {
      ...emergency,
      deleted: true,
      updatedAt: new Date().toISOString(),
    },
  });
  await socket.waitForEvent({ status: 'stored' });
}

it.each(TCP_TRACKER_PROTOCOLS)(
  'sends a %s SOS to the group as an emergency',
  async (protocol) => {
    const socket = await openTestSocket(server, group.leader);

    await sendSos(buildFix(), protocol);

    expect(
      (await socket.waitForEvent({ type: 'object' })).object
    ).toMatchObject({
      symbol: 'emergency',
      name: 'Truck',
      coords: [{ lat: 44.5, lon: -103.75 }],
    });
  }
);

it('raises an emergency without coordinates if there never was a fix', async () => {
  await sendSos(buildFix({ isValid: false }));

  expect(await listActiveObjects()).toMatchObject([
    { coords: [], note: 'Position unknown' },
  ]);
});

describe('after an SOS', () => {
  const fix = buildFix();
  const laterFix = { ...fix, lat: 44.75, timeMs: fix.timeMs + 5000 };
  beforeEach(() => sendSos(fix));

  it('moves the one emergency when the device repeats it', async () => {
    await sendSos(fix);
    await sendSos(laterFix);

    expect(await listActiveObjects()).toMatchObject([
      { coords: [{ lat: 44.75 }] },
    ]);
  });

  it('ignores a retransmission that follows the cancellation', async () => {
    await cancelEmergency();

    await sendSos(fix);

    expect(await listActiveObjects()).toEqual([]);
  });

  it('raises a new emergency for a press that follows the cancellation', async () => {
    await cancelEmergency();

    await sendSos(laterFix);

    expect(await listActiveObjects()).toHaveLength(1);
  });

  it('replaces an uncancelled emergency for a press one hour later', async () => {
    const [previous] = await listActiveObjects();
    await server.database
      .update(trackerAlarms)
      .set({ receivedAt: new Date(Date.now() - 3_600_000) });

    await sendSos(laterFix);

    expect(await listActiveObjects()).toEqual([
      expect.not.objectContaining({ id: previous.id }),
    ]);
  });
});
