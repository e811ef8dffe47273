import { fireEvent, screen } from 'expo-router/testing-library';

import { pressMap } from './support/map-actions';
import {
  emitFix,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import {
  buildPosition,
  buildRoute,
  buildWaypoints,
} from './support/route-builders';
import { createTestDevice } from './support/test-device';

let device;
let services;

async function startApp({ routes = [], isLicensed = true } = {}) {
  device = await createTestDevice({ isLicensed });
  services = await renderApp(device, '/routes');
  await runAction(() => Promise.all(routes.map(services.routes.saveRoute)));
}

function listStoredRoutes() {
  return [...services.routes.store.getState().routesById.values()];
}

function listStoredWaypointNames() {
  return listStoredRoutes()[0].waypoints.map(({ name }) => name);
}

describe('acceptance check 3: a new route on the free tier with 1 route', () => {
  it('shows the upgrade prompt instead of the planner', async () => {
    await startApp({ routes: [buildRoute()], isLicensed: false });

    await pressControl('New route');

    expect(screen.getByText(/free version holds 1 route/)).toBeOnTheScreen();
    expect(services.routes.planner.store.getState().draft).toBeNull();
  });
});

it('deletes a swiped route', async () => {
  await startApp({ routes: [buildRoute()] });

  await pressControl('Delete Ridge');

  expect(listStoredRoutes()).toEqual([]);
});

it('replaces an open object editor', async () => {
  await startApp();
  await runAction(() => services.objects.editor.openObject(null));

  await pressControl('New route');

  expect(screen.getByText('Plan route')).toBeOnTheScreen();
});

describe('a new route', () => {
  beforeEach(async () => {
    await startApp();
    await pressControl('New route');
    await pressMap(buildPosition(0, 0));
  });

  it('cannot be saved with one waypoint', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows each leg', async () => {
    await pressMap(buildPosition(0, 400));
    await pressMap(buildPosition(1000, 400));

    expect(screen.getByText('400 m · 000° T')).toBeOnTheScreen();
    expect(screen.getByText('1.00 km · 090° T')).toBeOnTheScreen();
  });

  it('shows the total length', async () => {
    await pressMap(buildPosition(0, 400));
    await pressMap(buildPosition(1000, 400));

    expect(screen.getByText('3 waypoints · 1.40 km')).toBeOnTheScreen();
  });

  it('appends typed coordinates in order', async () => {
    await pressControl('Route details');
    await pressControl('Add by coordinate');

    await enterText('Coordinate', `N 59° 30' E 10° 45'`);
    await pressControl('Add and type next');
    await enterText('Coordinate', `N 59° 15' E 10° 30'`);
    await pressControl('Done');
    await pressControl('Save');

    expect(listStoredRoutes()[0].waypoints.slice(1)).toMatchObject([
      { lat: 59.5, lon: 10.75 },
      { lat: 59.25, lon: 10.5 },
    ]);
  });

  it('takes the own position from a press on its marker', async () => {
    await emitFix(device, buildPosition(0, 400));

    fireEvent.press(screen.getByLabelText('My position'));

    expect(screen.getByText('2 waypoints · 400 m')).toBeOnTheScreen();
  });

  it('is listed after a restart', async () => {
    await pressMap(buildPosition(0, 400));

    await pressControl('Save');
    await restartApp(device, '/routes');

    expect(screen.getByText('Route 1')).toBeOnTheScreen();
    expect(screen.getByText('2 waypoints · 400 m')).toBeOnTheScreen();
  });

  it('is saved by Navigate', async () => {
    await pressMap(buildPosition(0, 400));

    await pressControl('Navigate');

    expect(listStoredRoutes()).toHaveLength(1);
  });

  it('starts guidance on Navigate', async () => {
    await pressMap(buildPosition(0, 400));

    await pressControl('Navigate');

    expect(screen.getByText('Next: Waypoint 1')).toBeOnTheScreen();
  });

  it('stays open after a failed write', async () => {
    await pressMap(buildPosition(0, 400));
    jest
      .spyOn(device.sqlConnection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('2 waypoints · 400 m')).toBeOnTheScreen();
  });

  it('stays open if the user declines to discard it', async () => {
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByText('1 waypoint · 0 m')).toBeOnTheScreen();
  });

  it('closes if the user discards it', async () => {
    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByText('Plan route')).toBeNull();
  });

  it('is not replaced by another route without a question', async () => {
    await pressControl('Menu');
    await pressControl(/^Routes/);
    await pressControl('New route');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('takes no map taps while another sheet is open', async () => {
    await pressControl('Layers');
    await pressMap(buildPosition(0, 400));
    await pressControl('Close');

    expect(screen.getByText('1 waypoint · 0 m')).toBeOnTheScreen();
  });
});

describe('the one route of the free tier', () => {
  beforeEach(async () => {
    await startApp({ routes: [buildRoute()], isLicensed: false });
    await pressControl(/^Ridge/);
  });

  it('is reordered by dragging a row', async () => {
    const list = screen.getByTestId('SortableGrid');

    fireEvent(list, 'drop', { fromIndex: 0, toIndex: 2 });
    await pressControl('Save');

    expect(listStoredWaypointNames()).toEqual(['Saddle', 'Hut', 'Gate']);
  });

  it.each([
    ['moveUp', 'Hut', ['Gate', 'Hut', 'Saddle']],
    ['moveDown', 'Gate', ['Saddle', 'Gate', 'Hut']],
    ['moveUp', 'Gate', ['Gate', 'Saddle', 'Hut']],
  ])('applies the action %s to %s', async (actionName, name, expected) => {
    fireEvent(screen.getByText(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await pressControl('Save');

    expect(listStoredWaypointNames()).toEqual(expected);
  });

  it('moves a waypoint with its marker', async () => {
    const { lat, lon } = buildPosition(500, 1000);

    fireEvent(screen.getByLabelText('Hut'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
    });

    expect(screen.getByText('500 m · 090° T')).toBeOnTheScreen();
  });

  it.each(['Done', 'Close'])(
    'moves a waypoint to its typed coordinate on %s',
    async (buttonLabel) => {
      fireEvent.press(screen.getByText('Saddle'));
      await enterText('Coordinate', '59.5, 10.75');

      await pressControl(buttonLabel);
      await pressControl('Save');

      expect(listStoredRoutes()[0].waypoints[1]).toEqual({
        lat: 59.5,
        lon: 10.75,
        name: 'Saddle',
      });
    }
  );

  it('names the cause for refusing a typed coordinate', async () => {
    fireEvent.press(screen.getByText('Saddle'));
    await enterText('Coordinate', '59.5');

    await pressControl('Done');

    expect(screen.getByText(/half a coordinate/)).toBeOnTheScreen();
  });

  it('stores a pasted waypoint name as one line', async () => {
    fireEvent.press(screen.getByText('Saddle'));
    await enterText('Waypoint name', ' Wind\tgap\n');
    await pressControl('Done');
    await pressControl('Save');

    expect(listStoredWaypointNames()).toEqual(['Gate', 'Wind gap', 'Hut']);
  });

  it.each([
    ['North ridge', 'North ridge'],
    ['  ', 'Ridge'],
  ])('stores the route name %j as %j', async (text, expected) => {
    await pressControl('Route details');
    await enterText('Route name', text);
    await pressControl('Done');
    await pressControl('Save');

    expect(listStoredRoutes()[0].name).toBe(expected);
  });

  it('removes a waypoint', async () => {
    await pressControl('Remove Saddle');

    expect(screen.getByText('1.41 km · 045° T')).toBeOnTheScreen();
  });

  it('undoes a removal, but not a name typed since', async () => {
    await pressControl('Remove Saddle');
    fireEvent.press(screen.getByText('Hut'));
    await enterText('Waypoint name', 'Cabin');
    await pressControl('Done');

    await pressControl('Undo last change');
    await pressControl('Save');

    expect(listStoredWaypointNames()).toEqual(['Gate', 'Saddle', 'Cabin']);
  });

  it('reverses its order', async () => {
    await pressControl('Route details');
    await pressControl('Reverse order');
    await pressControl('Save');

    expect(listStoredWaypointNames()).toEqual(['Hut', 'Saddle', 'Gate']);
  });

  describe('once deleted', () => {
    beforeEach(async () => {
      await pressControl('Route details');
      await pressControl('Delete route');
    });

    it('stays deleted after a restart', async () => {
      await restartApp(device, '/routes');

      expect(screen.getByText('No routes yet')).toBeOnTheScreen();
    });

    it('is restored by Undo', async () => {
      await pressControl('Undo');

      expect(listStoredRoutes()).toEqual([buildRoute()]);
    });

    it('is not restored if another route has taken its slot', async () => {
      const otherRoute = buildRoute({ id: 'other-id' });
      await runAction(() => services.routes.saveRoute(otherRoute));

      await pressControl('Undo');

      expect(screen.getByText(/free version holds 1 route/)).toBeOnTheScreen();
      expect(listStoredRoutes()).toEqual([otherRoute]);
    });
  });
});

describe('a route of 200 waypoints', () => {
  beforeEach(async () => {
    await startApp({
      routes: [buildRoute({ waypoints: buildWaypoints(200) })],
    });
    await pressControl(/^Ridge/);
  });

  it('refuses one more', async () => {
    await pressMap(buildPosition(500, 0));

    expect(screen.getByText(/at most 200 waypoints/)).toBeOnTheScreen();
    expect(screen.getByText('200 waypoints · 398 m')).toBeOnTheScreen();
  });

  it('mounts only its first rows', () => {
    expect(screen.getAllByText(/^Waypoint \d+$/)).toHaveLength(12);
  });

  it('mounts more rows as the list scrolls', () => {
    fireEvent.scroll(screen.getByTestId('SortableGrid'), {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    expect(screen.getByText('Waypoint 24')).toBeOnTheScreen();
  });

  it('mounts at most 25 markers', () => {
    expect(screen.getAllByTestId('Marker').length).toBeLessThanOrEqual(25);
  });

  it('mounts the markers of both ends', () => {
    const labels = screen
      .getAllByTestId('Marker')
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(
      expect.arrayContaining(['Waypoint 1', 'Waypoint 200'])
    );
  });
});
