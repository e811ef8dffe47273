import * as Location from 'expo-location';
import { Dimensions, Platform } from 'react-native';

import { convertToCompassReading, convertToFix } from './convert-location';
import { createExpoLocationProvider } from './expo-location-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const clock = { now: jest.fn() };

let expoLocationProvider;

beforeEach(async () => {
  expoLocationProvider = await createExpoLocationProvider(clock, {
    getItem: async () => null,
    setItem: jest.fn(),
  });
});

it.each([
  [{ granted: true }, true, 'granted'],
  [{ granted: true }, false, 'services-off'],
  [{ status: 'denied', canAskAgain: false }, true, 'denied'],
  [{ status: 'denied', canAskAgain: true }, true, 'undetermined'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
])(
  'maps %j with services %s to %s',
  async (permission, hasServices, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);

    expect(await expoLocationProvider.getAccess()).toBe(expected);
  }
);

it('watches without a distance filter or a settings dialog', async () => {
  await expoLocationProvider.watchFixes(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('discards a location with a negative accuracy', async () => {
  const onFix = jest.fn();
  await expoLocationProvider.watchFixes(onFix);

  Location.watchPositionAsync.mock.lastCall[1]({ coords: { accuracy: -1 } });

  expect(onFix).not.toHaveBeenCalled();
});

it('dates a fix by a clock that is 5 minutes ahead of the satellites', async () => {
  const onFix = jest.fn();
  await expoLocationProvider.watchFixes(onFix);
  const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;

  clock.now.mockReturnValue(300_000);
  emitLocation({ timestamp: 0, coords: {} });
  clock.now.mockReturnValue(303_000);
  emitLocation({ timestamp: 3000, coords: {} });

  expect(onFix.mock.lastCall[0].timeMs).toBe(303_000);
});

it('starts the task with a foreground service and no automatic pause', async () => {
  await expoLocationProvider.startBackgroundUpdates();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

it('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await expoLocationProvider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it.each([-1, 0, null])('converts the unknown value %s to null', (value) => {
  const fix = convertToFix({
    timestamp: 1000,
    coords: {
      altitude: 0,
      altitudeAccuracy: value,
      accuracy: value,
      heading: value,
      speed: value,
    },
  });

  expect(fix).toMatchObject({
    accuracyM: null,
    altitudeM: null,
    courseDeg: null,
  });
});

it.each([
  [120, -1, null],
  [120, 0, 120],
  [0, 4, 0],
])(
  'converts the altitude %d with accuracy %d to %p',
  (altitude, altitudeAccuracy, expected) => {
    const fix = convertToFix({ coords: { altitude, altitudeAccuracy } });

    expect(fix.altitudeM).toBe(expected);
  }
);

it('does not take an unknown course for north while moving', () => {
  expect(
    convertToFix({ coords: { speed: 1.2, heading: 0 } }).courseDeg
  ).toBeNull();
});

it('discards a compass reading of accuracy 0 only on iOS', () => {
  const reading = convertToCompassReading({
    trueHeading: 14,
    magHeading: 10,
    accuracy: 0,
  });

  expect(reading?.headingDeg).toBe(
    Platform.select({ android: 14, ios: undefined })
  );
});

it.each([
  [-1, { headingDeg: 10, northReference: 'magnetic' }],
  [-2, { headingDeg: -2, northReference: 'true' }],
])('converts trueHeading %d to %j', (trueHeading, expected) => {
  expect(convertToCompassReading({ trueHeading, magHeading: 10 })).toEqual(
    expected
  );
});

it('discards an invalid compass reading', () => {
  expect(
    convertToCompassReading({ trueHeading: -1, magHeading: -1 })
  ).toBeNull();
});

it.each([
  [
    { width: 390, height: 844 },
    { headingDeg: 14, northReference: 'true' },
  ],
  [{ width: 844, height: 390 }, null],
])('on a screen of %j reads the compass as %j', async (size, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue(size);
  const onReading = jest.fn();
  await expoLocationProvider.watchCompass(onReading);

  Location.watchHeadingAsync.mock.lastCall[0]({
    trueHeading: 14,
    magHeading: 10,
  });

  expect(onReading).toHaveBeenCalledWith(expected);
});
