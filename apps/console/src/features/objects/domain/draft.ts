import type { LatLon } from '@northing/geo';
import {
  type MapObject,
  MIN_VERTEX_COUNTS,
  selectChanges,
} from '@northing/protocol';

import { getMaxVertexCount } from './object-type';

export interface Draft {
  /** The object as it was opened, or a new one without vertices. */
  readonly original: MapObject;
  readonly object: MapObject;
  readonly isNew: boolean;
  /** Whether a click on the map appends a vertex. */
  readonly isDrawing: boolean;
  /** Each state of the vertices, oldest first, for undo and redo. */
  readonly shapes: readonly MapObject['coords'][];
  readonly shapeIndex: number;
  /** Typed text that is not applied to a vertex yet. */
  readonly coordinateText: string | null;
}

export function buildDraft(
  object: MapObject,
  { isNew }: { isNew: boolean }
): Draft {
  return {
    original: object,
    object,
    isNew,
    isDrawing: isNew,
    shapes: [object.coords],
    shapeIndex: 0,
    coordinateText: null,
  };
}

export function isDraftModified({
  object,
  original,
  coordinateText,
}: Draft): boolean {
  if (coordinateText?.trim()) return true;
  return Object.keys(selectChanges(object, original)).length > 0;
}

export function isDraftInProgress(draft: Draft): boolean {
  return draft.isDrawing || isDraftModified(draft);
}

export function hasEnoughVertices({ kind, coords }: MapObject): boolean {
  return coords.length >= MIN_VERTEX_COUNTS[kind];
}

/** Sets the vertices as one step that can be undone. */
export function commitShape(draft: Draft, coords: MapObject['coords']): Draft {
  const shapes = [...draft.shapes.slice(0, draft.shapeIndex + 1), coords];
  return moveInShapeHistory({ ...draft, shapes }, 1);
}

export function appendVertex(draft: Draft, position: LatLon): Draft {
  const { object } = draft;
  if (object.kind === 'point') return commitShape(draft, [position]);
  if (object.coords.length >= getMaxVertexCount(object)) return draft;
  return commitShape(draft, [...object.coords, position]);
}

/** An `offset` of -1 undoes a change of the vertices, and 1 redoes it. */
export function moveInShapeHistory(draft: Draft, offset: -1 | 1): Draft {
  const shapeIndex = draft.shapeIndex + offset;
  const coords = draft.shapes[shapeIndex];
  if (coords === undefined) return draft;

  const object = { ...draft.object, coords };
  const isDrawing =
    !hasEnoughVertices(object) || (draft.isDrawing && object.kind !== 'point');
  return { ...draft, object, shapeIndex, isDrawing };
}

export function finishDrawing(draft: Draft): Draft {
  return { ...draft, isDrawing: !hasEnoughVertices(draft.object) };
}

/**
 * Adopts the group's `latest` version, and keeps the fields that the user has
 * changed. A deletion closes the draft only if it has no changes.
 */
export function rebaseDraft(
  draft: Draft,
  latest: MapObject | undefined
): Draft | null {
  if (draft.isNew || latest === draft.original) return draft;
  if (latest === undefined) return isDraftModified(draft) ? draft : null;

  const changes = selectChanges(draft.object, draft.original);
  const object = { ...latest, ...changes };
  return changes.coords
    ? { ...draft, original: latest, object }
    : {
        ...draft,
        original: latest,
        object,
        shapes: [latest.coords],
        shapeIndex: 0,
      };
}
