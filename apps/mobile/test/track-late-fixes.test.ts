import { createServices } from '@/create-services';

import { buildFix } from './support/builders';
import { createTestDevice } from './support/test-device';
import {
  getPositionAt,
  readStoredPoints,
  readStoredTracks,
} from './support/track-fixtures';

const START_MS = Date.parse('2027-01-01T10:00:00Z');

let device;
let recorder;

beforeEach(async () => {
  device = await createTestDevice({ isLicensed: false });
  jest.useFakeTimers({ now: START_MS });
  const services = await createServices(device);
  recorder = services.tracks.recorder;
  await services.location.setForeground(true);
  await recorder.startRecording();
});

afterEach(() => jest.clearAllTimers());

function setElapsedSec(elapsedSec) {
  jest.setSystemTime(START_MS + elapsedSec * 1000);
}

/** Delivers one batch of a walk at 1 m/s, without moving the clock. */
async function deliverFixes(timesSec) {
  await device.locationProvider.emitBackgroundFixes(
    timesSec.map((timeSec) =>
      buildFix({ ...getPositionAt(timeSec), timeMs: START_MS + timeSec * 1000 })
    )
  );
  await jest.advanceTimersByTimeAsync(0);
}

describe.each([
  ['pauseRecording', 'paused'],
  ['stopRecording', 'finished'],
])('after %s at 60 s', (operation, state) => {
  beforeEach(async () => {
    setElapsedSec(60);
    await deliverFixes([10]);
    await recorder[operation]();
  });

  it('adds only the fixes that are dated before it', async () => {
    await deliverFixes([40, 50, 61]);

    expect(await readStoredTracks(device)).toMatchObject([
      { state, durationSec: 60, pointCount: 3, distanceM: expect.closeTo(40) },
    ]);
  });

  it('keeps background updates while earlier fixes arrive', async () => {
    await deliverFixes([40]);

    expect(device.locationProvider.hasBackgroundUpdates).toBe(true);
  });

  it('stops background updates at the first later fix', async () => {
    await deliverFixes([61]);

    expect(device.locationProvider.hasBackgroundUpdates).toBe(false);
  });

  it('stops background updates after 10 s without a fix', async () => {
    await jest.advanceTimersByTimeAsync(11_000);

    expect(device.locationProvider.hasBackgroundUpdates).toBe(false);
  });
});

it('adds a late fix to the segment before a pause that has ended', async () => {
  setElapsedSec(60);
  await recorder.pauseRecording();
  setElapsedSec(65);
  await recorder.startRecording();

  await deliverFixes([40, 50, 62, 66]);

  expect(await readStoredPoints(device)).toMatchObject([
    { t: '2027-01-01T10:00:40.000Z', segmentIndex: 0 },
    { t: '2027-01-01T10:00:50.000Z', segmentIndex: 0 },
    { t: '2027-01-01T10:01:06.000Z', segmentIndex: 1 },
  ]);
});

it('adds a late fix to a track that the clock has ended at 30:00', async () => {
  setElapsedSec(1805);
  await jest.advanceTimersByTimeAsync(1000);

  await deliverFixes([1790, 1799, 1801]);

  expect(await readStoredTracks(device)).toMatchObject([
    { state: 'finished', durationSec: 1800, pointCount: 2 },
  ]);
});
