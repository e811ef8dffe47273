import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import { buildPoint } from './build-point';
import type { ObjectRepository } from './object-repository';

export interface ObjectsState {
  /** The stored objects that are not deleted. */
  readonly objectsById: ReadonlyMap<string, MapObject>;
}

export interface ObjectsStore {
  readonly store: StoreApi<ObjectsState>;
  readonly addPoint: (position: LatLon) => AppResult<MapObject>;
  readonly deleteObject: (object: MapObject) => AppResult<MapObject>;
}

export async function createObjectsStore(
  repository: ObjectRepository,
  clock: Clock
): Promise<ObjectsStore> {
  const objects = await repository.listObjects();
  const store = createStore<ObjectsState>(() => ({
    objectsById: new Map(objects.map((object) => [object.id, object])),
  }));

  function saveObject(object: MapObject): AppResult<MapObject> {
    return catchAsError('error.saveFailed', async () => {
      await repository.saveObjects([object]);

      const objectsById = new Map(store.getState().objectsById);
      if (object.deleted) objectsById.delete(object.id);
      else objectsById.set(object.id, object);
      store.setState({ objectsById });
      return object;
    });
  }

  return {
    store,
    addPoint: (position) =>
      saveObject(
        buildPoint(position, {
          existingObjects: store.getState().objectsById.values(),
          nowMs: clock.now(),
        })
      ),
    deleteObject: (object) =>
      saveObject({
        ...object,
        deleted: true,
        updatedAt: new Date(clock.now()).toISOString(),
      }),
  };
}
