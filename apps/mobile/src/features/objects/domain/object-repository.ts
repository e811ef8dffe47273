import type { MapObject } from '@northing/protocol';

export interface ObjectRepository {
  /** Returns the objects that are not deleted, oldest first. */
  listObjects(): Promise<MapObject[]>;
  /** Inserts or updates `objects` in one transaction. */
  saveObjects(objects: readonly MapObject[]): Promise<void>;
}
