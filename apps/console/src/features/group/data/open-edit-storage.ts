import { type MapObject, mapObjectSchema } from '@northing/protocol';
import { createStore, del, setMany, values } from 'idb-keyval';
import { fromAsyncThrowable } from 'neverthrow';

import type { EditStorage } from '../domain/edit-storage';

interface EditStorageOptions {
  readonly userId: string;
  readonly groupId: string;
  /** The browser's storage is full or blocked. */
  readonly onSaveError: () => void;
}

/** Opens an IndexedDB database that belongs to one user in one group. */
export function openEditStorage({
  userId,
  groupId,
  onSaveError,
}: EditStorageOptions): EditStorage {
  const store = createStore(`pending-edits.v1/${userId}/${groupId}`, 'edits');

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
    // An edit that fails to be deleted is sent again, which changes nothing.
    deleteEdit: (edit) => void fromAsyncThrowable(del)(buildKey(edit), store),
  };
}

function buildKey({ id, updatedAt }: MapObject): IDBValidKey {
  return [id, updatedAt];
}
