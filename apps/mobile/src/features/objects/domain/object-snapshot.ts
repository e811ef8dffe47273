import { latLonSchema, type MapObject } from '@northing/protocol';
import { z } from 'zod';

import {
  buildDraft,
  isDraftModified,
  type ObjectDraft,
  selectDraftChanges,
} from './object-draft';

/** A draft as it is stored. Its fields are not validated until it is saved. */
export const objectSnapshotSchema = z.object({
  originalId: z.string().nullable(),
  changes: z
    .object({
      kind: z.enum(['point', 'line', 'area']),
      name: z.string(),
      symbol: z.string(),
      colour: z.string(),
      note: z.string(),
      coords: z.array(latLonSchema).readonly(),
      groupId: z.string().nullable(),
    })
    .partial(),
  vertexIndex: z.int(),
  coordinateText: z.string().nullable(),
});
type ObjectSnapshot = z.infer<typeof objectSnapshotSchema>;

export function buildObjectSnapshot(draft: ObjectDraft): ObjectSnapshot | null {
  if (!isDraftModified(draft)) return null;
  return {
    originalId: draft.original?.id ?? null,
    changes: selectDraftChanges(draft),
    vertexIndex: draft.vertexIndex,
    coordinateText: draft.coordinateText,
  };
}

/** The changes to an object that no longer exists become a new object. */
export function restoreObjectDraft(
  { originalId, changes, vertexIndex, coordinateText }: ObjectSnapshot,
  objectsById: ReadonlyMap<string, MapObject>
): ObjectDraft {
  const original = originalId === null ? null : objectsById.get(originalId);
  const draft = { ...buildDraft(original ?? null), ...changes, coordinateText };
  return { ...draft, vertexIndex: Math.min(vertexIndex, draft.coords.length) };
}
