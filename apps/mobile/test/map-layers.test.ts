import { palettes } from '@northing/design';
import { screen } from 'expo-router/testing-library';

import { buildPositionEvent, OSLO } from './support/builders';
import { getMapProps, longPressMap } from './support/map-actions';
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

it.each([
  [{ baseLayer: 'terrain', theme: 'dark' }, palettes.light.mapLine],
  [{ baseLayer: 'satellite', theme: 'light' }, palettes.dark.text],
])('draws the selection line with %o in %s', async (settings, expected) => {
  await runAction(() => services.settings.updateSettings(settings));

  await longPressMap({ lat: 59.92, lon: 10.75 });

  expect(screen.getByTestId('Polyline').props.strokeColor).toBe(expected);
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

describe('heading-up', () => {
  beforeEach(async () => {
    await pressControl('Turn the map with me');
    await advanceTime(500);
    await emitHeading(45);
  });

  it('turns the map with the compass', () => {
    expect(getMapHeadingDeg()).toBe(45);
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
