import type { MapObject } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/core/database/database';

import type { ObjectRecord, ObjectRepository } from './object-repository';

export interface ObjectsState {
  /** The stored objects that are not deleted. */
  readonly objectsById: ReadonlyMap<string, MapObject>;
  /** The group edits, including deletions, that wait for the server. */
  readonly pendingById: ReadonlyMap<string, MapObject>;
  /** Who changed or deleted each acknowledged group object last. */
  readonly editorNamesById: ReadonlyMap<string, string>;
}

type GroupOperation = (
  transaction: Transaction,
  groupId: string
) => Promise<void>;

export interface ObjectsStore {
  readonly store: StoreApi<ObjectsState>;
  /**
   * Inserts, updates or deletes `objects` as they are, and updates `store` on
   * commit. A caller that adds objects first reads `getRemainingCapacity`
   * inside the same `transaction`. An object with a `groupId` becomes pending.
   */
  readonly writeObjects: (
    transaction: Transaction,
    objects: readonly MapObject[]
  ) => Promise<void>;
  /** Like `writeObjects`, with the sync state that `records` give. */
  readonly writeRecords: (
    transaction: Transaction,
    records: readonly ObjectRecord[]
  ) => Promise<void>;
  /** Marks the group's acknowledged objects until they are written again. */
  readonly markUnconfirmed: GroupOperation;
  /** Makes the objects that are still marked pending. */
  readonly republishUnconfirmed: GroupOperation;
  /** Removes the group's objects without leaving deletions to publish. */
  readonly purgeGroupObjects: GroupOperation;
}

export async function createObjectsStore(
  repository: ObjectRepository
): Promise<ObjectsStore> {
  const store = createStore<ObjectsState>(() => ({
    objectsById: new Map(),
    pendingById: new Map(),
    editorNamesById: new Map(),
  }));
  store.setState(
    applyRecords(store.getState(), await repository.listRecords())
  );

  const writeRecords: ObjectsStore['writeRecords'] = async (
    transaction,
    records
  ) => {
    if (records.length === 0) return;
    await repository.saveRecords(transaction, records);
    transaction.afterCommit(() =>
      store.setState((state) => applyRecords(state, records))
    );
  };

  const writeObjects: ObjectsStore['writeObjects'] = (transaction, objects) =>
    writeRecords(
      transaction,
      objects.map((object) => ({
        object,
        isPending: object.groupId !== null,
        updatedBy: null,
      }))
    );

  return {
    store,
    writeObjects,
    writeRecords,
    markUnconfirmed: (transaction, groupId) =>
      repository.markUnconfirmed(transaction, groupId),
    republishUnconfirmed: async (transaction, groupId) =>
      writeObjects(
        transaction,
        await repository.listUnconfirmed(transaction, groupId)
      ),
    purgeGroupObjects: async (transaction, groupId) => {
      await repository.purgeGroup(transaction, groupId);
      transaction.afterCommit(() =>
        store.setState((state) => omitGroupObjects(state, groupId))
      );
    },
  };
}

function applyRecords(
  state: ObjectsState,
  records: readonly ObjectRecord[]
): ObjectsState {
  const objectsById = new Map(state.objectsById);
  const pendingById = new Map(state.pendingById);
  const editorNamesById = new Map(state.editorNamesById);

  for (const { object, isPending, updatedBy } of records) {
    if (object.deleted) objectsById.delete(object.id);
    else objectsById.set(object.id, object);

    if (isPending) pendingById.set(object.id, object);
    else pendingById.delete(object.id);

    if (updatedBy === null) editorNamesById.delete(object.id);
    else editorNamesById.set(object.id, updatedBy);
  }
  return { objectsById, pendingById, editorNamesById };
}

function omitGroupObjects(state: ObjectsState, groupId: string): ObjectsState {
  const deletions = [
    ...state.objectsById.values(),
    ...state.pendingById.values(),
  ]
    .filter((object) => object.groupId === groupId)
    .map((object) => ({
      object: { ...object, deleted: true },
      isPending: false,
      updatedBy: null,
    }));
  return applyRecords(state, deletions);
}
