import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { storeObjects } from './support/object-actions';
import {
  advanceTime,
  emitFix,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { buildPosition, buildRoute } from './support/route-builders';
import { createTestDevice } from './support/test-device';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let device;
let services;

function emitFixAt(eastM, northM, overrides) {
  return emitFix(device, { ...buildPosition(eastM, northM), ...overrides });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 0) });
  useKeepAwake.mockClear();
  device = await createTestDevice();
  services = await renderApp(device, '/routes');
  await runAction(() => services.routes.saveRoute(buildRoute()));
});

it('refuses guidance without location access, and offers the settings', async () => {
  device.locationProvider.access = 'denied';

  await pressControl('Navigate Ridge');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(
    services.routes.guidanceController.store.getState().guidance
  ).toBeNull();
});

it('clears the selection when guidance starts', async () => {
  const [{ id }] = await storeObjects(services, [{}]);
  await runAction(() => services.map.setSelection({ type: 'object', id }));

  await pressControl('Navigate Ridge');

  expect(services.map.screenStore.getState().selection).toBeNull();
});

it.each([
  ['planner', () => services.routes.planner.openRoute(buildRoute())],
  ['object editor', () => services.objects.editor.openObject(null)],
])('replaces an open %s', async (_sheet, openSheet) => {
  await runAction(openSheet);

  await pressControl('Navigate Ridge');

  expect(screen.getByText('Next: Gate')).toBeOnTheScreen();
});

it('resumes guidance when the deletion of its route is undone', async () => {
  const { followRoute, store } = services.routes.guidanceController;
  await runAction(() => followRoute(buildRoute()));
  await emitFixAt(0, 0);
  await pressControl('Delete Ridge');

  await pressControl('Undo');

  expect(store.getState().guidance).toMatchObject({ targetIndex: 1 });
});

it('lets the screen sleep without guidance', () => {
  expect(useKeepAwake).not.toHaveBeenCalled();
});

describe('on the leg from Gate to Saddle', () => {
  beforeEach(async () => {
    await pressControl('Navigate Ridge');
    await emitFixAt(0, 0);
  });

  it('shows the next waypoint with its distance and bearing', async () => {
    await emitFixAt(300, 600);

    expect(screen.getByText('Next: Saddle')).toBeOnTheScreen();
    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(screen.getByText('323° T')).toBeOnTheScreen();
  });

  it.each([
    ['speed', '3.6 km/h'],
    ['course', '010° T'],
    ['cross-track error', '300 m right'],
    ['arrival time at the last waypoint', '09:25'],
  ])('shows the %s', async (_figure, expected) => {
    await emitFixAt(300, 600, { speedMps: 1, courseDeg: 10 });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('turns the arrow against the compass heading', async () => {
    await runAction(() =>
      device.locationProvider.emitCompassReading({
        headingDeg: 40,
        northReference: 'true',
      })
    );

    expect(screen.getByLabelText('Turn 40° left')).toBeOnTheScreen();
  });

  it('shows no distance from a fix older than 30 s', async () => {
    await advanceTime(32_000);

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    expect(screen.queryByText('1.00 km')).toBeNull();
  });

  it('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('keeps the menu reachable', async () => {
    await pressControl('Menu');

    expect(screen.getByText('Navigating')).toBeOnTheScreen();
  });

  it('draws the bearing line and the route', () => {
    const vertexCounts = screen
      .getAllByTestId('Polyline')
      .map(({ props }) => props.coordinates.length);

    expect(vertexCounts).toEqual([2, 3]);
  });

  it('marks only the waypoints ahead', () => {
    expect(screen.queryByLabelText('Gate')).toBeNull();
    expect(screen.getByLabelText('Saddle')).toBeOnTheScreen();
  });

  it('continues after a restart', async () => {
    await restartApp(device);

    expect(screen.getByText('Next: Saddle')).toBeOnTheScreen();
  });

  it.each([
    ['Skip', 'Next: Hut'],
    ['Previous', 'Next: Gate'],
    ['Reverse', 'Back to: Gate'],
  ])('changes the target with %s', async (action, expected) => {
    await pressControl('Guidance options');
    await pressControl(action);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('ends on request', async () => {
    await pressControl('Guidance options');
    await pressControl('End');

    expect(screen.queryByText('Next: Saddle')).toBeNull();
  });

  it('resumes at the same waypoint when ending is undone', async () => {
    await emitFixAt(0, 500);
    await pressControl('Guidance options');
    await pressControl('End');

    await pressControl('Undo');

    expect(screen.getByText('Next: Saddle')).toBeOnTheScreen();
  });

  it('moves on from an overshot waypoint if the user agrees', async () => {
    await emitFixAt(-60, 1050);

    await pressControl('Move on');

    expect(screen.getByText('Next: Hut')).toBeOnTheScreen();
  });

  it('does not repeat a declined overshoot question', async () => {
    await emitFixAt(-60, 1050);

    await pressControl('Not yet');
    await emitFixAt(-60, 1100);

    expect(screen.queryByText(/^You have passed/)).toBeNull();
    expect(screen.getByText('Next: Saddle')).toBeOnTheScreen();
  });

  it('announces the arrival at the last waypoint', async () => {
    await emitFixAt(0, 1000);
    await emitFixAt(990, 1000);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });

  it('guides back after the arrival', async () => {
    await emitFixAt(0, 1000);
    await emitFixAt(990, 1000);

    await pressControl('Guide back');

    expect(screen.getByText('Back to: Saddle')).toBeOnTheScreen();
  });
});
