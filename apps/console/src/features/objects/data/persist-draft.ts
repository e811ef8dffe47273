import { mapObjectSchema, selectChanges } from '@northing/protocol';
import { fromThrowable } from 'neverthrow';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { buildDraftKey, type StorageOwner } from '../../../core/user-storage';
import { buildDraft, type Draft, isDraftModified } from '../domain/draft';
import type { EditorState } from '../domain/object-editor';

const storedDraftSchema = z.object({
  original: mapObjectSchema,
  /** A name is not validated until the draft is saved. */
  changes: mapObjectSchema.extend({ name: z.string() }).partial(),
  isNew: z.boolean(),
  isDrawing: z.boolean(),
  coordinateText: z.string().nullable(),
});

/** Restores this tab's modified draft, and stores each later change of it. */
export function persistDraft(
  store: StoreApi<EditorState>,
  owner: StorageOwner
): void {
  const key = buildDraftKey(owner);
  store.setState({ draft: fromThrowable(readDraft)(key).unwrapOr(null) });
  store.subscribe(({ draft }, previous) => {
    // If the storage is full or blocked, the unload warning guards the draft.
    if (draft !== previous.draft) fromThrowable(writeDraft)(key, draft);
  });
}

function readDraft(key: string): Draft | null {
  const json = sessionStorage.getItem(key);
  if (json === null) return null;

  const { changes, ...stored } = storedDraftSchema.parse(JSON.parse(json));
  const object = { ...stored.original, ...changes };
  return { ...buildDraft(object, stored), ...stored };
}

function writeDraft(key: string, draft: Draft | null): void {
  if (draft === null || !isDraftModified(draft))
    return sessionStorage.removeItem(key);

  const { original, object, isNew, isDrawing, coordinateText } = draft;
  const changes = selectChanges(object, original);
  sessionStorage.setItem(
    key,
    JSON.stringify({ original, changes, isNew, isDrawing, coordinateText })
  );
}
