import { clear, createStore, type UseStore } from 'idb-keyval';

const EDIT_DATABASE_PREFIX = 'pending-edits.v1';
const EDIT_STORE_NAME = 'edits';

/** People share computers, so stored work belongs to one user in one group. */
export interface StorageOwner {
  readonly userId: string;
  readonly groupId: string;
}

/** Opens the IndexedDB store of the owner's unsent edits. */
export function openEditStore({ userId, groupId }: StorageOwner): UseStore {
  const databaseName = `${EDIT_DATABASE_PREFIX}/${userId}/${groupId}`;
  return createStore(databaseName, EDIT_STORE_NAME);
}

/** Returns the `sessionStorage` key of the owner's unsaved draft. */
export function buildDraftKey({ userId, groupId }: StorageOwner): string {
  return `draft.v1/${userId}/${groupId}`;
}

/** Erases this tab's drafts, and the unsent edits of `userId` in any group. */
export async function eraseUserStorage(userId: string): Promise<void> {
  sessionStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith(`${EDIT_DATABASE_PREFIX}/${userId}/`))
      await clear(createStore(name, EDIT_STORE_NAME));
  }
}
