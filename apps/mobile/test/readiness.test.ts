import { useNetworkState } from 'expo-network';
import { screen } from 'expo-router/testing-library';

import { buildTileArchive, OSLO } from './support/builders';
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

const OSLO_TILE = '8/135/74.png';
const POLL_INTERVAL_MS = 2000;

let device;

beforeEach(async () => {
  device = await createTestDevice();
  useNetworkState.mockReturnValue({ isInternetReachable: true });
});

async function openReadiness() {
  const services = await renderApp(device, '/readiness');
  await advanceTime(1);
  return services;
}

async function installOsloMap({ offlineMaps }) {
  device.pickedFile = {
    name: 'Oslo.zip',
    bytes: buildTileArchive([OSLO_TILE]),
  };
  await runAction(offlineMaps.pickAndImportArchive);
}

describe('the first run', () => {
  beforeEach(async () => {
    device.locationProvider.access = 'undetermined';
    await renderApp(device);
  });

  it('requests no location permission before a tap', () => {
    expect(device.locationProvider.access).toBe('undetermined');
  });

  it('offers the checks once location is allowed', async () => {
    await pressControl('Continue');

    await pressControl('Check');

    expect(screen).toHavePathname('/readiness');
  });
});

it('counts the failed checks in the menu', async () => {
  await renderApp(device);

  await pressControl('Menu');
  await advanceTime(1);

  expect(screen.getByText('2 things to fix')).toBeOnTheScreen();
});

it('is ready when every check passes', async () => {
  const services = await openReadiness();

  await installOsloMap(services);
  await emitFix(device, OSLO);
  await runAction(services.readiness.recordOnlineMapLoad);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Ready for the field')).toBeOnTheScreen();
});

it('says so when the device status is unreadable', async () => {
  jest.spyOn(device.powerMonitor, 'readStatus').mockRejectedValue(new Error());

  await openReadiness();

  expect(screen.getByText('Could not check this phone')).toBeOnTheScreen();
});

describe('permissions', () => {
  it('requests an undetermined location permission', async () => {
    device.locationProvider.access = 'undetermined';
    await openReadiness();

    await pressControl('Set up location');

    expect(device.locationProvider.access).toBe('granted');
  });

  it('requests a missing notification permission', async () => {
    device.notificationPermission.status = 'denied';
    await openReadiness();

    await pressControl('Set up notifications');

    expect(device.notificationPermission.status).toBe('granted');
  });
});

describe('the notification prompt', () => {
  const TITLE = 'Get alerts with the screen off?';
  let services;

  beforeEach(async () => {
    device.notificationPermission.status = 'denied';
    services = await renderApp(device);
  });

  it('precedes the system dialog at the first recording', async () => {
    await pressControl('Record track');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(device.notificationPermission.status).toBe('denied');
  });

  it('leads to the system dialog', async () => {
    await pressControl('Record track');

    await pressControl('Continue');

    expect(device.notificationPermission.status).toBe('granted');
  });

  it('leaves the recording running when it is declined', async () => {
    await pressControl('Record track');

    await pressControl('Not now');

    const { recording } = services.tracks.recorder.store.getState();
    expect(recording.track.state).toBe('recording');
  });

  it('does not interrupt an emergency', async () => {
    await runAction(() => services.location.holdBackgroundUpdates('emergency'));

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('background updates', () => {
  it.each([
    ['isBatteryOptimized', 'Open app settings'],
    ['isPowerSaving', 'Turn off battery saver'],
  ])('passes again once %s is turned off', async (restriction, remedy) => {
    device.powerMonitor.status[restriction] = true;
    await openReadiness();

    await pressControl(remedy);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByRole('button', { name: remedy })).toBeNull();
  });

  it('restarts a task that failed to start', async () => {
    const { location } = await openReadiness();
    jest
      .spyOn(device.locationProvider, 'startBackgroundUpdates')
      .mockRejectedValueOnce(new Error());
    await runAction(() => location.holdBackgroundUpdates('recording'));

    await pressControl('Try again');

    expect(device.locationProvider.hasBackgroundUpdates).toBe(true);
  });
});

it('does not check the offline map against an old fix', async () => {
  await installOsloMap(await openReadiness());

  await emitFix(device, { ...OSLO, timeMs: Date.now() - 60_000 });

  expect(screen.getByText(/Waiting for a GPS fix/)).toBeOnTheScreen();
});

it.each([
  [true, /can start without coverage/],
  [false, /once with Internet access/],
])(
  'records a map load according to isInternetReachable %s',
  async (isInternetReachable, expectedMessage) => {
    useNetworkState.mockReturnValue({ isInternetReachable });
    await renderApp(device);
    await runAction(getMapProps().onMapLoaded);

    await restartApp(device, '/readiness');
    await advanceTime(1);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  }
);

it('counts the changes that wait to be sent', async () => {
  const { objects } = await openReadiness();

  await runAction(() =>
    objects.store.setState({ pendingById: new Map([['object-id', {}]]) })
  );

  expect(screen.getByText(/^1 change has not reached/)).toBeOnTheScreen();
});
