import { TCP_TRACKER_PROTOCOLS } from '@northing/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from './test-server';
import { openTestSocket } from './test-socket';
import {
  connectDevice,
  createTrackerGroup,
  FREE_TRACKER_PORTS,
} from './test-tracker';
import {
  buildFix,
  encodeTeltonikaPacket,
  encodeTeltonikaRecord,
} from './tracker-frames';

const MINUTE_MS = 60_000;

let server;
let group;
beforeAll(async () => {
  server = await createTestServer(FREE_TRACKER_PORTS);
});
beforeEach(async () => {
  group = await createTrackerGroup(server);
});
afterAll(() => server.close());

/** Sends one Teltonika packet, and waits for its acknowledgement. */
async function uploadFixes(fixes) {
  const device = await connectDevice(server, group, 'teltonika');
  await device.logIn();
  await device.sendRequest(
    encodeTeltonikaPacket(fixes.map((fix) => encodeTeltonikaRecord(fix)))
  );
}

function buildExpectedEvent({ timeMs }) {
  return {
    type: 'position',
    entityId: group.tracker.id,
    entityType: 'tracker',
    name: 'Truck',
    icon: 'truck',
    lat: 44.5,
    lon: -103.75,
    speed: 0,
    heading: 270,
    at: new Date(timeMs).toISOString(),
  };
}

it.each(TCP_TRACKER_PROTOCOLS)(
  'sends a %s position to the socket of a member',
  async (protocol) => {
    const socket = await openTestSocket(
      server,
      await server.signInMember(group.leader)
    );
    const device = await connectDevice(server, group, protocol);
    const fix = buildFix();

    await device.logIn();
    device.writeReport(fix);

    expect(await socket.waitForEvent({ type: 'position' })).toEqual(
      buildExpectedEvent(fix)
    );
  }
);

it('includes the position in the catch-up', async () => {
  const fix = buildFix();
  await uploadFixes([fix]);

  const socket = await openTestSocket(server, group.leader);

  expect(socket.listEvents('position')).toContainEqual(buildExpectedEvent(fix));
});

describe('/trackers/osmand', () => {
  const buildParameters = (id) =>
    new URLSearchParams({ id, lat: '44.5', lon: '-103.75' });
  const sendReport = ({ query = '', ...init }) =>
    fetch(`${server.baseUrl}/trackers/osmand?${query}`, init);

  it.each([
    ['query', (id) => ({ query: buildParameters(id) })],
    ['form', (id) => ({ method: 'POST', body: buildParameters(id) })],
    ['bodiless POST', (id) => ({ method: 'POST', query: buildParameters(id) })],
    [
      'JSON',
      (id) => ({
        method: 'POST',
        headers: { 'content-type': 'application/json; charset=utf-8' },
        body: JSON.stringify({
          device_id: id,
          location: { coords: { latitude: 44.5, longitude: -103.75 } },
        }),
      }),
    ],
  ])(
    'sends a %s report to the socket of a member',
    async (_form, buildRequest) => {
      const socket = await openTestSocket(
        server,
        await server.signInMember(group.leader)
      );

      await sendReport(buildRequest(group.tracker.imei));

      expect(await socket.waitForEvent({ type: 'position' })).toMatchObject({
        entityId: group.tracker.id,
        lat: 44.5,
        lon: -103.75,
      });
    }
  );

  it('accepts a report that the filter drops', async () => {
    const { status } = await sendReport({
      query: `id=${group.tracker.imei}&lat=0&lon=0`,
    });

    expect(status).toBe(200);
  });

  it.each([
    ['lat=1&lon=2', 400],
    ['id=111111111111111&lat=1&lon=2', 404],
    ['id=%00&lat=1&lon=2', 404],
  ])('answers %s with %d', async (query, expected) => {
    expect((await sendReport({ query })).status).toBe(expected);
  });
});

describe('filters', () => {
  it.each([
    ['0, 0', { lat: 0, lon: 0 }],
    ['a report without a fix', { isValid: false }],
    ['a fix one hour ahead', { timeMs: Date.now() + 60 * MINUTE_MS }],
  ])('keeps only the earlier fix after %s', async (_name, overrides) => {
    const earlierFix = buildFix({ timeMs: Date.now() - 10 * MINUTE_MS });
    await uploadFixes([earlierFix]);

    await uploadFixes([buildFix(overrides)]);

    expect(await group.readHistory()).toMatchObject([
      { at: new Date(earlierFix.timeMs).toISOString() },
    ]);
  });

  it('reports the last contact separately from the last fix', async () => {
    const startMs = Date.now();
    const fixTimeMs = startMs - 10 * MINUTE_MS;

    await uploadFixes([
      buildFix({ timeMs: fixTimeMs }),
      buildFix({ isValid: false }),
    ]);

    await expect.poll(group.readTracker).toMatchObject({
      lastSeenAt: new Date(fixTimeMs).toISOString(),
      lastContactAt: expect.toSatisfy((at) => Date.parse(at) >= startMs),
    });
  });

  it('corrects a fix dated 7,168 days ago', async () => {
    const socket = await openTestSocket(server, group.leader);
    const fix = buildFix();

    await uploadFixes([
      { ...fix, timeMs: fix.timeMs - 7168 * 1440 * MINUTE_MS },
    ]);

    expect(await socket.waitForEvent({ type: 'position' })).toEqual(
      buildExpectedEvent(fix)
    );
  });
});

describe('buffered positions', () => {
  const buildAgedFix = (ageMinutes) =>
    buildFix({ lat: ageMinutes, timeMs: Date.now() - ageMinutes * MINUTE_MS });

  it('stores them in the history by fix time', async () => {
    await uploadFixes([2, 30, 10].map(buildAgedFix));

    expect((await group.readHistory()).map(({ lat }) => lat)).toEqual([
      30, 10, 2,
    ]);
  });

  it('sends no position that is older than one already sent', async () => {
    const socket = await openTestSocket(server, group.leader);
    await uploadFixes([buildAgedFix(2)]);
    await socket.waitForEvent({ lat: 2 });

    await uploadFixes([buildAgedFix(30)]);
    await uploadFixes([buildAgedFix(1)]);
    await socket.waitForEvent({ lat: 1 });

    expect(socket.listEvents('position').map(({ lat }) => lat)).toEqual([2, 1]);
  });
});
