import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { err, ok } from 'neverthrow';

import type { Clock } from '@/core/clock/clock';
import type { Database, Transaction } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import {
  buildDefaultName,
  buildLocalCopy,
  buildObject,
  buildRevision,
  type ObjectChanges,
} from './build-object';
import type { ObjectsStore } from './objects-store';

type NewObject = ObjectChanges & Pick<MapObject, 'kind' | 'coords'>;

/** Each write refuses to add an object beyond the limit of the tier. */
export interface ObjectOperations {
  /** The number of objects that can be added. Exact inside a transaction. */
  readonly getRemainingCapacity: () => number;
  /** Stores a new object. Without `name` it gets a numbered one. */
  readonly addObject: (fields: NewObject) => AppResult<MapObject>;
  readonly addPoint: (
    position: LatLon,
    fields?: ObjectChanges
  ) => AppResult<MapObject>;
  /**
   * Applies `changes` to the latest version. Restores a deleted `object`.
   * Clearing `groupId` deletes the group's object and returns a local copy.
   */
  readonly updateObject: (
    object: MapObject,
    changes: ObjectChanges
  ) => AppResult<MapObject>;
  /** Returns the deleted version, which `restoreObject` takes. */
  readonly deleteObject: (object: MapObject) => AppResult<MapObject>;
  readonly restoreObject: (object: MapObject) => AppResult<MapObject>;
}

export interface OperationDependencies {
  readonly database: Database;
  readonly clock: Clock;
  readonly serverClock: Clock;
  readonly licence: Pick<LicenceFeature, 'getLimits'>;
}

export function createObjectOperations(
  { store, writeObjects }: ObjectsStore,
  { database, clock, serverClock, licence }: OperationDependencies
): ObjectOperations {
  function getRemainingCapacity(): number {
    const { size } = store.getState().objectsById;
    return Math.max(0, licence.getLimits().objectCount - size);
  }

  function getEditTimeMs({ groupId }: ObjectChanges): number {
    return groupId ? serverClock.now() : clock.now();
  }

  async function writeWithinLimit(
    transaction: Transaction,
    object: MapObject
  ): AppResult<MapObject> {
    const storedVersion = store.getState().objectsById.get(object.id);
    const isAddition = !object.deleted && storedVersion === undefined;
    if (isAddition && getRemainingCapacity() === 0) {
      return err(createLimitError('objectCount'));
    }
    if (storedVersion?.groupId && object.groupId === null) {
      const nowMs = serverClock.now();
      const deletion = buildRevision(storedVersion, { deleted: true, nowMs });
      const localCopy = buildLocalCopy(object);
      await writeObjects(transaction, [deletion, localCopy]);
      return ok(localCopy);
    }
    await writeObjects(transaction, [object]);
    return ok(object);
  }

  /** `buildVersion` runs in the transaction, so it sees each earlier save. */
  async function saveObject(
    buildVersion: () => MapObject
  ): AppResult<MapObject> {
    const result = await catchAsError('error.saveFailed', () =>
      database.runTransaction((transaction) =>
        writeWithinLimit(transaction, buildVersion())
      )
    );
    return result.andThen((writeResult) => writeResult);
  }

  function addObject(fields: NewObject): AppResult<MapObject> {
    return saveObject(() => {
      const objects = store.getState().objectsById.values();
      const name = fields.name || buildDefaultName(fields.kind, objects);
      return buildObject({ ...fields, name }, getEditTimeMs(fields));
    });
  }

  function updateObject(
    object: MapObject,
    changes: ObjectChanges
  ): AppResult<MapObject> {
    return saveObject(() => {
      const latest = store.getState().objectsById.get(object.id) ?? object;
      const nowMs = getEditTimeMs({ ...latest, ...changes });
      return buildRevision(latest, { deleted: false, ...changes, nowMs });
    });
  }

  return {
    getRemainingCapacity,
    addObject,
    updateObject,
    addPoint: ({ lat, lon }, fields) =>
      addObject({ ...fields, kind: 'point', coords: [{ lat, lon }] }),
    deleteObject: (object) => updateObject(object, { deleted: true }),
    restoreObject: (object) => updateObject(object, { deleted: false }),
  };
}
