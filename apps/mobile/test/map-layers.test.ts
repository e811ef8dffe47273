import { screen } from 'expo-router/testing-library';

import { buildPositionEvent } from './support/builders';
import { getMapProps, longPressMap, panMap } from './support/map-actions';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { createSignedInDevice, renderLiveApp } from './support/render-live-app';
import { createTestDevice } from './support/test-device';

const OSLO = { lat: 59.91273, lon: 10.74609 };

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device);
  await emitFix(device, OSLO);
});

async function toggleLayer(name) {
  await pressControl('Layers');
  await pressControl(name, 'switch');
  await pressControl('Close');
}

function setNativeCamera(camera) {
  return runAction(() => getMapProps().instance.setCamera(camera));
}

function getMapHeadingDeg() {
  return getMapProps().instance.camera.heading;
}

function emitHeading(headingDeg) {
  return runAction(() =>
    device.locationProvider.emitCompassReading({
      headingDeg,
      northReference: 'true',
    })
  );
}

describe('the MGRS grid', () => {
  beforeEach(() => toggleLayer('MGRS grid'));

  it.each([
    [7, 'Grid square 32V NM'],
    [14, 'Grid easting 97'],
    [17, 'Grid easting 976'],
  ])('at zoom %d shows %s', async (zoom, expected) => {
    await setNativeCamera({ zoom });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('mounts at most 14 labels at its densest', async () => {
    await setNativeCamera({ zoom: 11.7 });

    expect(screen.getAllByLabelText(/^Grid /).length).toBeLessThanOrEqual(14);
  });

  it('is removed by its toggle', async () => {
    await toggleLayer('MGRS grid');

    expect(screen.queryByTestId('Polyline')).toBeNull();
  });
});

describe('with the objects hidden', () => {
  beforeEach(async () => {
    await toggleLayer('Objects');
    await longPressMap(OSLO);
  });

  it('still shows the point that was just added', () => {
    expect(screen.getByLabelText('Point 1')).toBeOnTheScreen();
  });

  it('shows no object after a restart', async () => {
    await restartApp(device);
    await emitFix(device, OSLO);

    expect(screen.queryByLabelText('Point 1')).toBeNull();
  });
});

it('hides teammates with the Team toggle', async () => {
  await runAction(() => screen.unmount());
  const memberDevice = await createSignedInDevice();
  const { socket } = await renderLiveApp(memberDevice);
  await emitFix(memberDevice, OSLO);
  await runAction(() => socket.emitEvent(buildPositionEvent(OSLO)));
  await advanceTime(1000);
  const marker = screen.getByLabelText(/^Alex/);

  await toggleLayer('Team');

  expect(marker).not.toBeOnTheScreen();
});

it('stays north-up when the phone turns', async () => {
  await emitHeading(90);

  expect(getMapHeadingDeg()).toBe(0);
});

it('turns with the course on a phone without a compass', async () => {
  await pressControl('Turn the map with me');
  await advanceTime(1000);

  await emitFix(device, { ...OSLO, speedMps: 3, courseDeg: 200 });

  expect(getMapHeadingDeg()).toBe(200);
});

describe('heading-up', () => {
  beforeEach(async () => {
    await pressControl('Turn the map with me');
    await advanceTime(500);
    await emitHeading(45);
  });

  it('turns once for readings within 500 ms', async () => {
    await emitHeading(120);

    expect(getMapHeadingDeg()).toBe(45);
  });

  it('applies the latest reading when the interval ends', async () => {
    await emitHeading(100);
    await emitHeading(120);

    await advanceTime(500);

    expect(getMapHeadingDeg()).toBe(120);
  });

  it('ignores a change of 2°', async () => {
    await emitHeading(47);
    await advanceTime(500);

    expect(getMapHeadingDeg()).toBe(45);
  });

  it('does not turn a map that was panned away', async () => {
    await panMap({ lat: 60, lon: 11 });

    await emitHeading(180);
    await advanceTime(500);

    expect(getMapHeadingDeg()).toBe(45);
  });

  it('ends when the user turns the map by hand', async () => {
    await runAction(() =>
      getMapProps().onRegionChangeStart({}, { isGesture: true })
    );
    await setNativeCamera({ heading: 300 });

    await emitHeading(180);
    await advanceTime(500);

    expect(getMapHeadingDeg()).toBe(300);
  });

  it('starts north-up after a restart', async () => {
    await services.map.saveCamera();

    await restartApp(device);

    expect(getMapHeadingDeg()).toBe(0);
  });

  it('ends with the north button', async () => {
    await pressControl('Turn the map north up');

    await emitHeading(180);
    await advanceTime(500);

    expect(getMapHeadingDeg()).toBe(0);
  });
});
