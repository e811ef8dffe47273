import type { Database } from '@/core/database/database';

import { SqliteOfflineMapRepository } from './data/sqlite-offline-map-repository';
import type { MapArchiveStorage } from './domain/map-archive-storage';
import type { OfflineMap } from './domain/offline-map';
import {
  createOfflineMapsStore,
  type OfflineMapsStore,
} from './domain/offline-maps-store';

export interface OfflineMapsFeature extends OfflineMapsStore {
  /** Returns the URL of the tiles of `map`, with `{z}`, `{x}` and `{y}`. */
  readonly getTileUrlTemplate: (map: OfflineMap) => string;
}

interface OfflineMapsDependencies {
  readonly database: Database;
  readonly mapArchiveStorage: MapArchiveStorage;
}

export async function createOfflineMapsFeature({
  database,
  mapArchiveStorage: storage,
}: OfflineMapsDependencies): Promise<OfflineMapsFeature> {
  const repository = new SqliteOfflineMapRepository(database);
  return {
    ...(await createOfflineMapsStore({ storage, repository })),
    getTileUrlTemplate: ({ path, tileExtension }) =>
      `${storage.getUri(path)}/{z}/{x}/{y}${tileExtension}`,
  };
}
