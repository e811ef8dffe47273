import { DEFAULT_SYMBOL, OBJECT_COLORS } from '@northing/design';
import type { LatLon } from '@northing/geo';
import {
  type EditableFields,
  type MapObject,
  selectChanges,
} from '@northing/protocol';

export interface ObjectDraft extends EditableFields {
  /** The object as it was opened, or `null` for a new one. */
  readonly original: MapObject | null;
  /** The vertex in the coordinate field. `coords.length` is a new vertex. */
  readonly vertexIndex: number;
  /** Typed text that is not yet applied to `coords`. */
  readonly coordinateText: string | null;
  /** The vertices before each change, oldest first. */
  readonly undoStack: readonly Pick<ObjectDraft, 'coords' | 'vertexIndex'>[];
}

const EMPTY_FIELDS: EditableFields = {
  kind: 'point',
  name: '',
  symbol: DEFAULT_SYMBOL,
  colour: OBJECT_COLORS.green,
  note: '',
  coords: [],
  groupId: null,
};

export function buildDraft(original: MapObject | null): ObjectDraft {
  const { kind, name, symbol, colour, note, coords, groupId } =
    original ?? EMPTY_FIELDS;
  return {
    kind,
    name,
    symbol,
    colour,
    note,
    coords,
    groupId,
    original,
    vertexIndex: Math.max(0, coords.length - 1),
    coordinateText: null,
    undoStack: [],
  };
}

/** A point uses one vertex. The draft keeps the others for a change of kind. */
export function getDraftCoords({
  kind,
  coords,
}: EditableFields): readonly LatLon[] {
  return kind === 'point' && coords.length > 1 ? coords.slice(0, 1) : coords;
}

/** Makes a draft of the group `groupId` local. Its original is gone by now. */
export function detachFromGroup(
  draft: ObjectDraft,
  groupId: string
): ObjectDraft {
  return {
    ...draft,
    groupId: draft.groupId === groupId ? null : draft.groupId,
    original: draft.original?.groupId === groupId ? null : draft.original,
  };
}

export function selectDraftChanges(
  draft: ObjectDraft
): Partial<EditableFields> {
  return selectChanges(draft, draft.original ?? EMPTY_FIELDS);
}

export function isDraftModified(draft: ObjectDraft): boolean {
  const changes = selectDraftChanges(draft);
  return Boolean(draft.coordinateText) || Object.keys(changes).length > 0;
}
