import type { Clock } from '@/core/clock/clock';
import type { Database } from '@/core/database/database';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import type { LocationFeature } from '@/features/location/create-location-feature';

import { SqliteRouteRepository } from './data/sqlite-route-repository';
import { guidanceSchema } from './domain/guidance';
import {
  createGuidanceController,
  type GuidanceController,
} from './domain/guidance-controller';
import type { GuidanceHaptics } from './domain/guidance-haptics';
import { createRoutePlanner, type RoutePlanner } from './domain/route-planner';
import { createRoutesStore, type RoutesStore } from './domain/routes-store';

export interface RoutesFeature extends RoutesStore {
  readonly planner: RoutePlanner;
  readonly guidanceController: GuidanceController;
}

interface RoutesDependencies {
  readonly database: Database;
  readonly keyValueStorage: KeyValueStorage;
  readonly guidanceHaptics: GuidanceHaptics;
  readonly toasts: Toasts;
  readonly clock: Clock;
  readonly licence: LicenceFeature;
  readonly location: LocationFeature;
}

export async function createRoutesFeature(
  dependencies: RoutesDependencies
): Promise<RoutesFeature> {
  const { database, keyValueStorage, clock, licence } = dependencies;
  const routes = await createRoutesStore({
    repository: new SqliteRouteRepository(database),
    database,
    clock,
    getLimits: licence.getLimits,
  });
  const guidanceController = await createGuidanceController({
    ...dependencies,
    routesStore: routes.store,
    storedGuidance: createStoredValue(keyValueStorage, {
      key: 'guidance.v1',
      schema: guidanceSchema.nullable(),
      defaultValue: null,
    }),
  });

  return {
    ...routes,
    planner: createRoutePlanner(routes, clock),
    guidanceController,
  };
}
