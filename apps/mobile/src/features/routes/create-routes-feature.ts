import type { Clock } from '@/core/clock/clock';
import type { Database } from '@/core/database/database';
import { persistDraft } from '@/core/storage/persist-draft';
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
import {
  buildRouteSnapshot,
  restoreRouteDraft,
  routeSnapshotSchema,
} from './domain/route-snapshot';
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

  const planner = createRoutePlanner(routes, clock);
  await persistDraft(planner.store, {
    storedSnapshot: createStoredValue(keyValueStorage, {
      key: 'routeDraft.v1',
      schema: routeSnapshotSchema.nullable(),
      defaultValue: null,
    }),
    buildSnapshot: buildRouteSnapshot,
    restoreSnapshot: (snapshot) => {
      const { routesById } = routes.store.getState();
      planner.setDraft(restoreRouteDraft(snapshot, routesById));
    },
  });

  // The planner's sheet hides the guidance panel.
  guidanceController.subscribeToStart(planner.requestClose);

  return { ...routes, planner, guidanceController };
}
