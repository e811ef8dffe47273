import type { Clock } from '@/core/clock/clock';
import type { Database } from '@/core/database/database';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';

import { SqliteRouteRepository } from './data/sqlite-route-repository';
import { createRoutesStore, type RoutesStore } from './domain/routes-store';

export type RoutesFeature = RoutesStore;

interface RoutesDependencies {
  readonly database: Database;
  readonly clock: Clock;
  readonly licence: LicenceFeature;
}

export function createRoutesFeature({
  database,
  clock,
  licence,
}: RoutesDependencies): Promise<RoutesFeature> {
  return createRoutesStore({
    repository: new SqliteRouteRepository(database),
    database,
    clock,
    getLimits: licence.getLimits,
  });
}
