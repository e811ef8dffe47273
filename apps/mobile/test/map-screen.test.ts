import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Linking, Platform } from 'react-native';

import { buildPositionEvent, OSLO } from './support/builders';
import { getMapCenter, longPressMap, panMap } from './support/map-actions';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { renderGroupApp } from './support/render-group-app';
import { createTestDevice } from './support/test-device';

const ONE_KM_EAST = { lat: 59.912729, lon: 10.764029 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('with a fix', () => {
  beforeEach(async () => {
    await renderApp(device);
    await emitFix(device, OSLO);
  });

  it('shows the own coordinate with its accuracy', () => {
    expect(screen.getByText('MY POSITION · ±5 m')).toBeOnTheScreen();
    expect(screen.getByText('32V NM 97641 42979')).toBeOnTheScreen();
  });

  it('marks a fix older than 30 s as old', async () => {
    await advanceTime(32_000);

    expect(screen.getByText(/^OLD POSITION/)).toBeOnTheScreen();
  });

  it('turns the own marker by the true heading', async () => {
    await runAction(() =>
      device.locationProvider.emitCompassReading({
        headingDeg: -2,
        northReference: 'true',
      })
    );

    expect(screen.getByLabelText('My position').props.rotation).toBe(358);
  });

  it('shows the map centre after a pan, whatever fix follows', async () => {
    await panMap({ lat: 0, lon: 0 });
    await emitFix(device, OSLO);

    expect(screen.getByText('MAP CENTRE')).toBeOnTheScreen();
    expect(screen.getByText('31N AA 66021 00000')).toBeOnTheScreen();
  });

  it('returns to the own position with the centre button', async () => {
    await panMap({ lat: 0, lon: 0 });

    await pressControl('Centre on my position');

    expect(getMapCenter()).toEqual(OSLO);
  });

  it('shows the bearing and distance to a new point', async () => {
    await longPressMap(ONE_KM_EAST);

    expect(screen.getByText('090° T')).toBeOnTheScreen();
    expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  });

  it('measures nothing from an old fix', async () => {
    await longPressMap(ONE_KM_EAST);

    await advanceTime(32_000);

    expect(screen.queryByText('090° T')).toBeNull();
  });
});

describe('long-press', () => {
  beforeEach(() => renderApp(device));

  it('adds a point that survives a restart', async () => {
    await longPressMap(OSLO);

    await restartApp(device);

    expect(screen.getByLabelText('Point 1').props.coordinate).toEqual({
      latitude: OSLO.lat,
      longitude: OSLO.lon,
    });
  });

  it('removes the point with Undo', async () => {
    await longPressMap(OSLO);

    await pressControl('Undo');

    expect(screen.queryByLabelText('Point 1')).toBeNull();
  });

  it('reports a failed write instead of drawing the point', async () => {
    await device.sqlConnection.execAsync('PRAGMA query_only = ON');

    await longPressMap(OSLO);

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Point 1')).toBeNull();
  });
});

describe('a selected object', () => {
  beforeEach(async () => {
    await renderApp(device);
    await longPressMap(OSLO);
  });

  it('is shared from the bottom bar', async () => {
    await pressControl('Share Point 1');

    expect(screen).toHavePathname('/share');
  });

  it('leaves the bottom bar when the selection is cleared', async () => {
    await pressControl('Clear the selection');

    expect(screen.queryByRole('button', { name: 'Go to' })).toBeNull();
  });
});

describe("a teammate's marker", () => {
  let services;

  beforeEach(async () => {
    const app = await renderGroupApp();
    services = app.services;
    await app.emitEvents(buildPositionEvent(ONE_KM_EAST));
  });

  function pressMarker() {
    return runAction(() => fireEvent.press(screen.getByLabelText(/^Alex/)));
  }

  it("leads to the member's screen", async () => {
    await pressMarker();

    await pressControl('Details');

    expect(screen).toHavePathnameWithParams('/member?userId=alex-id');
  });

  it('becomes a waypoint while a route is planned', async () => {
    const { planner } = services.routes;
    await runAction(planner.openNewRoute);

    await pressMarker();

    expect(planner.store.getState().draft.waypoints).toMatchObject([
      { ...ONE_KM_EAST, name: 'Alex' },
    ]);
  });
});

it('offers the layers when no map is turned on', async () => {
  const { settings } = await renderApp(device);
  await runAction(() => settings.updateSettings({ baseLayer: 'none' }));

  await pressControl('Choose');

  expect(screen.getByRole('radio', { name: 'Terrain' })).toBeOnTheScreen();
});

it.each([
  ['Menu', { overlay: 'menu' }],
  ['Layers', { overlay: 'layers' }],
])("closes %s with Android's back button", async (name, iosState) => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { map } = await renderApp(device);
  addListener.mockClear();
  await pressControl(name);

  await runAction(() => addListener.mock.lastCall?.[1]());

  expect(map.screenStore.getState()).toMatchObject(
    Platform.select({ android: { overlay: null }, ios: iosState })
  );
});

describe('location access', () => {
  it('offers the settings beside the map when it is denied', async () => {
    device.locationProvider.access = 'denied';
    await renderApp(device);

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByTestId('MapView')).toBeOnTheScreen();
  });

  it('follows the position once it is allowed', async () => {
    device.locationProvider.access = 'undetermined';
    await renderApp(device);

    await pressControl('Continue');
    await emitFix(device, OSLO);

    expect(getMapCenter()).toEqual(OSLO);
  });
});
