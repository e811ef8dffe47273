import { createServices } from '@/create-services';

import { buildRoute, buildWaypoints } from './support/route-builders';
import { createTestDevice } from './support/test-device';

let device;
let routes;
let database;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDevice({ isLicensed: false });
  const services = await createServices(device);
  routes = services.routes;
  database = services.core.database;
});

async function listIdsAfterRestart() {
  const services = await createServices(device);
  return [...services.routes.store.getState().routesById.keys()];
}

it('gives the one free slot to the first of two concurrent saves', async () => {
  const [, secondResult] = await Promise.all([
    routes.saveRoute(buildRoute({ id: 'first' })),
    routes.saveRoute(buildRoute({ id: 'second' })),
  ]);

  expect(secondResult.error.isUpgradeRequired).toBe(true);
  expect(await listIdsAfterRestart()).toEqual(['first']);
});

it('writes a batch in order up to the limit', async () => {
  const batch = [buildRoute({ id: 'first' }), buildRoute({ id: 'second' })];

  await database.runTransaction((transaction) =>
    routes.writeRoutes(transaction, batch)
  );

  expect(await listIdsAfterRestart()).toEqual(['first']);
});

it('leaves the store unchanged when the transaction rolls back', async () => {
  const result = database.runTransaction(async (transaction) => {
    await routes.writeRoutes(transaction, [buildRoute()]);
    throw new Error('a later write failed');
  });

  await expect(result).rejects.toThrow();
  expect(routes.getRemainingCapacity()).toBe(1);
});

it.each([
  [1, 'routes.error.tooFewWaypoints'],
  [201, 'routes.error.tooManyWaypoints'],
])('refuses %d positions as a route', async (count, expectedTextKey) => {
  const result = await routes.saveAsRoute('Fence', buildWaypoints(count));

  expect(result.error.textKey).toBe(expectedTextKey);
});

describe('values stored by an earlier version', () => {
  const { id, name, waypoints, createdAt } = buildRoute();

  async function restartWithValue(key, value) {
    await routes.saveRoute(buildRoute());
    await device.keyValueStorage.setItem(key, JSON.stringify(value));
    return (await createServices(device)).routes;
  }

  it('resumes the guidance', async () => {
    const guidance = {
      name,
      sourceId: id,
      waypoints,
      targetIndex: 1,
      direction: -1,
      origin: { lat: 59.9, lon: 10.7 },
      targetTimeMs: null,
      status: 'overshot',
    };

    const { guidanceController } = await restartWithValue(
      'guidance.v1',
      guidance
    );

    expect(guidanceController.store.getState().guidance).toEqual(guidance);
  });

  it('reopens the draft', async () => {
    const editedWaypoints = waypoints.slice(1);

    const { planner } = await restartWithValue('routeDraft.v1', {
      id,
      name: 'North ridge',
      waypoints: editedWaypoints.map((item) => ({ ...item, key: item.name })),
      createdAt,
    });

    expect(planner.store.getState().draft).toMatchObject({
      original: buildRoute(),
      name: 'North ridge',
      waypoints: editedWaypoints,
    });
  });
});
