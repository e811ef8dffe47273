import type { StoreApi } from 'zustand/vanilla';

import type { StoredValue } from './stored-value';

interface DraftPersistence<Draft, Snapshot> {
  readonly storedSnapshot: StoredValue<Snapshot | null>;
  /** Returns `null` for a draft without changes. */
  readonly buildSnapshot: (draft: Draft) => Snapshot | null;
  readonly restoreSnapshot: (snapshot: Snapshot) => void;
}

/**
 * Restores the draft that an earlier process left unsaved, and stores each
 * later change of the draft in `store`.
 */
export async function persistDraft<Draft, Snapshot>(
  store: Pick<StoreApi<{ readonly draft: Draft | null }>, 'subscribe'>,
  {
    storedSnapshot,
    buildSnapshot,
    restoreSnapshot,
  }: DraftPersistence<Draft, Snapshot>
): Promise<void> {
  const snapshot = await storedSnapshot.read();
  if (snapshot !== null) restoreSnapshot(snapshot);

  store.subscribe(({ draft }, previous) => {
    if (draft === previous.draft) return;
    // On a full disk the draft stays in memory, and saving it reports the cause.
    void Promise.allSettled([
      storedSnapshot.write(draft === null ? null : buildSnapshot(draft)),
    ]);
  });
}
