import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createServiceLoader } from '@/create-service-loader';
import { createServices } from '@/create-services';
import { createExpoLocationProvider } from '@/features/location/data/expo-location-provider';
import { defineLocationTask } from '@/features/location/data/location-task';
import { deviceRecordingNotifier } from '@/features/tracks/data/device-recording-notifier';

import { createTestDevice } from './support/test-device';
import {
  getPositionAt,
  readStoredPoints,
  readStoredTracks,
} from './support/track-fixtures';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));

const START_MS = Date.parse('2027-01-01T10:00:00Z');

let device;

async function createAdapters() {
  const locationProvider = await createExpoLocationProvider(
    Date,
    device.keyValueStorage
  );
  return { ...device, locationProvider };
}

/** Does what the entry module does in a process that mounts no component. */
function launchInBackground() {
  jest.clearAllTimers();
  AppState.currentState = 'background';
  defineLocationTask(createServiceLoader(createAdapters));
}

function runTask(event) {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask(event);
}

/** Delivers one batch of a walk at 50 m per minute. */
function deliverLocations(minutes, timestampOffsetMs = 0) {
  const locations = minutes.map((minute) => {
    const { lat, lon } = getPositionAt(minute * 50);
    return {
      timestamp: START_MS + minute * 60_000 + timestampOffsetMs,
      coords: { latitude: lat, longitude: lon, accuracy: 5, altitude: 120 },
    };
  });
  jest.setSystemTime(START_MS + Math.max(...minutes) * 60_000);
  return runTask({ data: { locations }, error: null });
}

beforeEach(async () => {
  device = await createTestDevice({
    isLicensed: false,
    recordingNotifier: deviceRecordingNotifier,
  });
  jest.useFakeTimers({ now: START_MS });
  const { tracks } = await createServices(await createAdapters());
  await tracks.recorder.startRecording();
  jest.clearAllMocks();
  launchInBackground();
});

it('has stored the points when the task resolves', async () => {
  await deliverLocations([1, 2]);

  expect(await readStoredPoints(device)).toMatchObject([
    { t: '2027-01-01T10:01:00.000Z', alt: 120, acc: 5 },
    { t: '2027-01-01T10:02:00.000Z', alt: 120, acc: 5 },
  ]);
});

it('sorts and deduplicates batches', async () => {
  await deliverLocations([3, 1, 2, 2]);
  await deliverLocations([3, 4]);

  expect(await readStoredTracks(device)).toMatchObject([
    { pointCount: 4, distanceM: expect.closeTo(150) },
  ]);
});

it('continues the segment in the next background launch', async () => {
  await deliverLocations([1, 2]);

  launchInBackground();
  await deliverLocations([2, 3]);

  expect(await readStoredTracks(device)).toMatchObject([
    { state: 'recording', pointCount: 3, distanceM: expect.closeTo(100) },
  ]);
});

it('dates points by a clock that is an hour behind the satellites', async () => {
  await deliverLocations([1], 3_600_000);
  await deliverLocations([2], 3_600_000);

  expect(await readStoredPoints(device)).toMatchObject([
    { t: '2027-01-01T10:02:00.000Z' },
  ]);
});

it('keeps the offset of the clock in the next background launch', async () => {
  await deliverLocations([1], 3_600_000);
  await deliverLocations([2], 3_600_000);

  launchInBackground();
  await deliverLocations([3, 4], 3_600_000);

  expect(await readStoredPoints(device)).toHaveLength(3);
});

it('applies the 30:00 limit inside a batch', async () => {
  await deliverLocations([28, 29, 31, 32]);

  expect(await readStoredTracks(device)).toMatchObject([
    { state: 'finished', durationSec: 1800, pointCount: 2 },
  ]);
});

it('keeps the location updates below the limit', async () => {
  await deliverLocations([29]);

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('stops the location updates at the limit', async () => {
  await deliverLocations([31]);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('shows one notification at the limit', async () => {
  await deliverLocations([31, 32]);

  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Recording stopped' } }],
  ]);
});

it('keeps recording after an error event without data', async () => {
  await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
  await deliverLocations([1]);

  expect(await readStoredPoints(device)).toHaveLength(1);
});
