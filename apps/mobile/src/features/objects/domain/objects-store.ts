import type { MapObject } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/core/database/database';

import type { ObjectRepository } from './object-repository';

export interface ObjectsState {
  /** The stored objects that are not deleted. */
  readonly objectsById: ReadonlyMap<string, MapObject>;
}

export interface ObjectsStore {
  readonly store: StoreApi<ObjectsState>;
  /**
   * Inserts, updates or deletes `objects` as they are, and updates `store` on
   * commit. A caller that adds objects first reads `getRemainingCapacity`
   * inside the same `transaction`.
   */
  readonly writeObjects: (
    transaction: Transaction,
    objects: readonly MapObject[]
  ) => Promise<void>;
}

export async function createObjectsStore(
  repository: ObjectRepository
): Promise<ObjectsStore> {
  const storedObjects = await repository.listObjects();
  const store = createStore<ObjectsState>(() => ({
    objectsById: new Map(storedObjects.map((object) => [object.id, object])),
  }));

  function applyObjects(objects: readonly MapObject[]): void {
    const objectsById = new Map(store.getState().objectsById);
    for (const object of objects) {
      if (object.deleted) objectsById.delete(object.id);
      else objectsById.set(object.id, object);
    }
    store.setState({ objectsById });
  }

  return {
    store,
    writeObjects: async (transaction, objects) => {
      if (objects.length === 0) return;
      await repository.saveObjects(transaction, objects);
      transaction.afterCommit(() => applyObjects(objects));
    },
  };
}
