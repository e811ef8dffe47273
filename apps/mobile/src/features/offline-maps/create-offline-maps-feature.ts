import type { GroupMap } from '@northing/protocol';
import { err } from 'neverthrow';

import type { Database } from '@/core/database/database';
import type { AppResult } from '@/core/errors/app-error';
import type { AccountFeature } from '@/features/account/create-account-feature';

import { SqliteOfflineMapRepository } from './data/sqlite-offline-map-repository';
import { buildGroupMapSource } from './domain/archive-source';
import type { MapArchiveStorage } from './domain/map-archive-storage';
import type { OfflineMap } from './domain/offline-map';
import {
  createOfflineMapsStore,
  type OfflineMapsStore,
} from './domain/offline-maps-store';

export interface OfflineMapsFeature extends OfflineMapsStore {
  /** Returns the URL of the tiles of `map`, with `{z}`, `{x}` and `{y}`. */
  readonly getTileUrlTemplate: (map: OfflineMap) => string;
  readonly downloadGroupMap: (map: GroupMap) => AppResult<OfflineMap | null>;
}

interface OfflineMapsDependencies {
  readonly account: AccountFeature;
  readonly database: Database;
  readonly mapArchiveStorage: MapArchiveStorage;
}

export async function createOfflineMapsFeature({
  account,
  database,
  mapArchiveStorage: storage,
}: OfflineMapsDependencies): Promise<OfflineMapsFeature> {
  const repository = new SqliteOfflineMapRepository(database);
  const mapsStore = await createOfflineMapsStore({ storage, repository });
  return {
    ...mapsStore,
    downloadGroupMap: async (map) => {
      const { session } = account.store.getState();
      return session.status === 'signed-in'
        ? mapsStore.importArchive(buildGroupMapSource(map, session))
        : err({ textKey: 'serverError.unauthorized' });
    },
    getTileUrlTemplate: ({ path, tileExtension }) =>
      `${storage.getUri(path)}/{z}/{x}/{y}${tileExtension}`,
  };
}
