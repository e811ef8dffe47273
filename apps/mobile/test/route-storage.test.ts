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
