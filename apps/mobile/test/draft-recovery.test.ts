import { screen } from 'expo-router/testing-library';

import { OSLO } from './support/builders';
import { pressMap } from './support/map-actions';
import { listObjects, storeObjects } from './support/object-actions';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  runAction,
} from './support/render-app';
import { buildPosition, buildRoute } from './support/route-builders';
import { createTestDevice } from './support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = await renderApp(device);
});

describe('a route draft, after the app is killed', () => {
  it('reopens with its 200 waypoints', async () => {
    const { planner } = services.routes;
    await runAction(() => {
      planner.openNewRoute();
      for (let index = 0; index < 200; index++) {
        planner.addWaypoint(buildPosition(0, index * 100));
      }
    });

    await restartApp(device);

    expect(screen.getByText('200 waypoints · 19.9 km')).toBeOnTheScreen();
  });

  it('is saved over the route that was being edited', async () => {
    const route = buildRoute();
    await runAction(() => services.routes.saveRoute(route));
    await runAction(() => services.routes.planner.openRoute(route));
    await pressMap(OSLO);

    services = await restartApp(device);
    await pressControl('Save');

    expect([...services.routes.store.getState().routesById.values()]).toEqual([
      { ...route, waypoints: [...route.waypoints, { ...OSLO, name: '' }] },
    ]);
  });

  it('stays closed if it was discarded', async () => {
    await runAction(services.routes.planner.openNewRoute);
    await pressMap(OSLO);
    await pressControl('Close');
    await pressControl('Discard');

    await restartApp(device);

    expect(screen.queryByText('Plan route')).toBeNull();
  });
});

describe('an object draft, after the app is killed', () => {
  it('keeps the name and the position of a new point', async () => {
    await runAction(() => services.objects.editor.openObject(null));
    await enterText('Name', 'Spring');
    await pressMap(OSLO);

    services = await restartApp(device);
    await pressControl('Save');

    expect(listObjects(services)).toMatchObject([
      { name: 'Spring', coords: [OSLO] },
    ]);
  });

  it('keeps an incomplete coordinate', async () => {
    await runAction(() => services.objects.editor.openObject(null));
    await enterText('Coordinate', '32V NM 976');

    await restartApp(device);

    expect(screen.getByDisplayValue('32V NM 976')).toBeOnTheScreen();
  });

  it('is saved over the object that was being edited', async () => {
    const [object] = await storeObjects(services, [{}]);
    await runAction(() => services.objects.editor.openObject(object));
    await enterText('Note', 'Dry in August');

    services = await restartApp(device);
    await pressControl('Save');

    expect(listObjects(services)).toMatchObject([
      { id: object.id, name: 'Camp', note: 'Dry in August' },
    ]);
  });

  it('reopens from the format of an earlier version', async () => {
    await device.keyValueStorage.setItem(
      'objectDraft.v1',
      JSON.stringify({
        originalId: null,
        changes: { kind: 'point', coords: [OSLO], name: 'Spring' },
        vertexIndex: 0,
        coordinateText: null,
      })
    );

    services = await restartApp(device);

    expect(services.objects.editor.store.getState().draft).toMatchObject({
      name: 'Spring',
      coords: [OSLO],
    });
  });

  it('stays closed if it was saved', async () => {
    await runAction(() => services.objects.editor.openObject(null));
    await pressMap(OSLO);
    await pressControl('Save');

    await restartApp(device);

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
