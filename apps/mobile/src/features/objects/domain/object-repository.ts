import type { MapObject } from '@northing/protocol';

import type { Transaction } from '@/core/database/database';

export interface ObjectRepository {
  /** Returns the objects that are not deleted, oldest first. */
  listObjects(): Promise<MapObject[]>;
  /** Inserts or updates `objects`. */
  saveObjects(
    transaction: Transaction,
    objects: readonly MapObject[]
  ): Promise<void>;
}
