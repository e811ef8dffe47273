import { type MapObject, mapObjectSchema } from '@northing/protocol';
import { delMany, setMany, values } from 'idb-keyval';
import { fromAsyncThrowable } from 'neverthrow';

import { openEditStore, type StorageOwner } from '../../../core/user-storage';
import type { EditStorage } from '../domain/edit-storage';

/** A transaction for each edit would lag behind the answers to an import. */
const DELETION_DELAY_MS = 100;

interface EditStorageOptions {
  readonly owner: StorageOwner;
  /** The browser's storage is full or blocked. */
  readonly onSaveError: () => void;
}

export function openEditStorage({
  owner,
  onSaveError,
}: EditStorageOptions): EditStorage {
  const store = openEditStore(owner);
  const obsoleteKeys: IDBValidKey[] = [];

  function flushDeletions(): void {
    // An edit that fails to be deleted is sent again, which changes nothing.
    void fromAsyncThrowable(delMany)(obsoleteKeys.splice(0), store);
  }

  return {
    loadEdits: async () => {
      const records = await fromAsyncThrowable(values)(store).unwrapOr([]);
      return records.flatMap(
        (record) => mapObjectSchema.safeParse(record).data ?? []
      );
    },
    saveEdits: (edits) =>
      void fromAsyncThrowable(setMany)(
        edits.map((edit) => [buildKey(edit), edit]),
        store
      ).orTee(onSaveError),
    deleteEdit: (edit) => {
      obsoleteKeys.push(buildKey(edit));
      if (obsoleteKeys.length === 1)
        setTimeout(flushDeletions, DELETION_DELAY_MS);
    },
  };
}

function buildKey({ id, updatedAt }: MapObject): IDBValidKey {
  return [id, updatedAt];
}
