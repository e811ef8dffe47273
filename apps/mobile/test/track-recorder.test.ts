import { screen } from 'expo-router/testing-library';

import { buildFix } from './support/builders';
import { getMapProps } from './support/map-actions';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createTestDevice } from './support/test-device';
import {
  getPositionAt,
  readStoredPoints,
  readStoredTracks,
} from './support/track-fixtures';

const MINUTE_MS = 60_000;

let device;
let services;

async function startRecording(deviceOptions) {
  device = await createTestDevice(deviceOptions);
  services = await renderApp(device);
  await pressControl('Record track');
}

/** Moves the clock by `durationMs`, with timers in its last second only. */
function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  return advanceTime(1000);
}

/** Emits a fix each minute, at each of `distancesM` from the origin. */
async function emitFixesAt(distancesM) {
  for (const distanceM of distancesM) {
    await advanceClock(MINUTE_MS);
    await emitFix(device, getPositionAt(distanceM));
  }
}

describe('acceptance check 2: the free tier records for 30 minutes', () => {
  beforeEach(() => startRecording({ isLicensed: false }));

  it('states the limit at the start', () => {
    expect(screen.getByText(/stops and saves at 30:00/)).toBeOnTheScreen();
  });

  it('shows the limit beside the elapsed time', () => {
    expect(screen.getByText('of 30:00')).toBeOnTheScreen();
  });

  it('saves the track as finished at 30:00', async () => {
    await emitFixesAt([0, 100]);

    await advanceClock(29 * MINUTE_MS);

    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'finished', durationSec: 1800, pointCount: 2 },
    ]);
  });

  it('shows a notice when it stops', async () => {
    await advanceClock(31 * MINUTE_MS);

    expect(screen.getByText(/Recording stopped at 30:00/)).toBeOnTheScreen();
  });

  it('does not count a pause', async () => {
    await advanceClock(10 * MINUTE_MS);
    await pressControl('Pause recording');
    await advanceClock(25 * MINUTE_MS);

    await pressControl('Resume recording');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  it('lifts the limit when the licence is bought during the recording', async () => {
    await device.licenceStore.setFull(true);
    await runAction(services.licence.refreshLicence);

    await advanceClock(31 * MINUTE_MS);

    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'recording' },
    ]);
  });
});

describe('while recording', () => {
  beforeEach(async () => {
    await startRecording();
    await emitFixesAt([0, 100]);
  });

  it('shows the time, the distance and the point count', () => {
    expect(screen.getByText('02:00')).toBeOnTheScreen();
    expect(screen.getByText('100 m · 2 points')).toBeOnTheScreen();
  });

  it('joins two segments with neither distance nor a line', async () => {
    await pressControl('Pause recording');
    await emitFixesAt([2500, 5100]);
    await pressControl('Resume recording');
    await emitFixesAt([5100, 5200]);
    await runAction(() => getMapProps().instance.setCamera({ zoom: 10 }));

    expect(screen.getByText('200 m · 4 points')).toBeOnTheScreen();
    expect(screen.getAllByTestId('Polyline')).toHaveLength(2);
  });

  it('saves the track on stop', async () => {
    await pressControl('Stop recording');
    await pressControl('Stop and save');

    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'finished', pointCount: 2 },
    ]);
  });

  it('keeps the fixes that wait to be written at a stop', async () => {
    await advanceClock(MINUTE_MS);
    const fixes = [3000, 2000, 1000].map((ageMs) =>
      buildFix({ timeMs: Date.now() - ageMs })
    );

    await runAction(() => {
      void device.locationProvider.emitBackgroundFixes(fixes);
      void services.tracks.recorder.stopRecording();
    });

    expect(await readStoredPoints(device)).toHaveLength(5);
  });

  it('shows a gap of 5 minutes without a fix', async () => {
    await advanceClock(5 * MINUTE_MS + 1000);

    expect(screen.getByText(/^No GPS for 05:0/)).toBeOnTheScreen();
  });

  it('reports the gap when fixes return', async () => {
    await advanceClock(5 * MINUTE_MS);
    await emitFixesAt([600]);

    expect(screen.getByText(/has a gap of 06:00/)).toBeOnTheScreen();
  });

  it('explains why inaccurate fixes add no point', async () => {
    await advanceClock(MINUTE_MS);
    await emitFix(device, { accuracyM: 80 });

    expect(screen.getByText(/^GPS too weak to record/)).toBeOnTheScreen();
  });

  it('keeps recording after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);

    await emitFixesAt([200, 300]);

    expect(screen.getByText('200 m · 4 points')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    jest
      .spyOn(device.sqlConnection, 'runAsync')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await emitFixesAt([200]);

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('continues from the stored points after a failed write', async () => {
    jest
      .spyOn(device.sqlConnection, 'runAsync')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await emitFixesAt([200, 300]);

    expect(screen.getByText('300 m · 3 points')).toBeOnTheScreen();
  });
});

describe('after the app is killed with 100 points', () => {
  beforeEach(async () => {
    await startRecording();
    const fixes = Array.from({ length: 100 }, (_, index) =>
      buildFix({ ...getPositionAt(index), timeMs: Date.now() + index * 1000 })
    );
    await advanceClock(100_000);
    await runAction(() => device.locationProvider.emitBackgroundFixes(fixes));
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await restartApp(device);
  });

  it('shows the whole track with an offer to resume', () => {
    expect(screen.getByText('99 m · 100 points')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('draws the stored points', async () => {
    await emitFix(device);

    expect(screen.getAllByTestId('Polyline')).toHaveLength(1);
  });

  it('resumes in a new segment', async () => {
    await pressControl('Resume');
    await emitFixesAt([500]);

    expect((await readStoredPoints(device)).at(-1)).toMatchObject({
      pointIndex: 100,
      segmentIndex: 1,
    });
  });

  it('finishes without the time for which the app was closed', async () => {
    await pressControl('Finish');

    expect(await readStoredTracks(device)).toMatchObject([
      { state: 'finished', durationSec: expect.closeTo(99, 0) },
    ]);
  });
});
