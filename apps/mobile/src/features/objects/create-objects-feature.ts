import type { Clock } from '@/core/clock/clock';
import type { Database } from '@/core/database/database';

import { SqliteObjectRepository } from './data/sqlite-object-repository';
import { createObjectsStore, type ObjectsStore } from './domain/objects-store';

export type ObjectsFeature = ObjectsStore;

interface ObjectsDependencies {
  readonly database: Database;
  readonly clock: Clock;
}

export function createObjectsFeature({
  database,
  clock,
}: ObjectsDependencies): Promise<ObjectsFeature> {
  return createObjectsStore(new SqliteObjectRepository(database), clock);
}
