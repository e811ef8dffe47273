import type { LatLon } from '@northing/geo';
import { ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { parseCoordinateText } from '@/core/parse-coordinate-text';

import type { ObjectDraft } from './object-draft';

function setVertices(
  draft: ObjectDraft,
  vertices: Pick<ObjectDraft, 'coords' | 'vertexIndex'>
): ObjectDraft {
  const { coords, vertexIndex, undoStack } = draft;
  return {
    ...draft,
    ...vertices,
    coordinateText: null,
    undoStack: [...undoStack, { coords, vertexIndex }],
  };
}

/** Moves the selected vertex, or appends it if it is new. */
export function moveVertex(
  draft: ObjectDraft,
  { lat, lon }: LatLon
): ObjectDraft {
  const coords = [...draft.coords];
  coords[draft.vertexIndex] = { lat, lon };
  return setVertices(draft, { coords, vertexIndex: draft.vertexIndex });
}

/** Moves a point. In a shape, inserts a vertex after the selected one. */
export function pickPosition(
  draft: ObjectDraft,
  { lat, lon }: LatLon
): ObjectDraft {
  if (draft.kind === 'point') return moveVertex(draft, { lat, lon });

  const shape = applyValidCoordinateText(draft);
  const vertexIndex = Math.min(shape.vertexIndex + 1, shape.coords.length);
  const coords = [...shape.coords];
  coords.splice(vertexIndex, 0, { lat, lon });
  return setVertices(shape, { coords, vertexIndex });
}

export function removeVertex(draft: ObjectDraft): ObjectDraft {
  return setVertices(draft, {
    coords: draft.coords.filter((_, index) => index !== draft.vertexIndex),
    vertexIndex: Math.max(0, draft.vertexIndex - 1),
  });
}

/** Selects the vertex at `index`, which wraps around through a new vertex. */
export function selectVertex(draft: ObjectDraft, index: number): ObjectDraft {
  const shape = applyValidCoordinateText(draft);
  const indexCount = shape.coords.length + 1;
  const vertexIndex = (index + indexCount) % indexCount;
  return { ...shape, vertexIndex, coordinateText: null };
}

export function undoVertexChange(draft: ObjectDraft): ObjectDraft {
  const { coords, vertexIndex } = draft.undoStack.at(-1) ?? draft;
  return {
    ...draft,
    coords,
    vertexIndex: draft.kind === 'point' ? 0 : vertexIndex,
    coordinateText: null,
    undoStack: draft.undoStack.slice(0, -1),
  };
}

export function setKind(
  draft: ObjectDraft,
  kind: ObjectDraft['kind']
): ObjectDraft {
  const shape = applyValidCoordinateText(draft);
  const lastIndex = Math.max(0, shape.coords.length - 1);
  return { ...shape, kind, vertexIndex: kind === 'point' ? 0 : lastIndex };
}

/** Moves the selected vertex to `coordinateText`, if there is any. */
export function applyCoordinateText(
  draft: ObjectDraft
): Result<ObjectDraft, AppError> {
  if (draft.coordinateText === null) return ok(draft);
  if (draft.coordinateText.trim() === '') {
    return ok({ ...draft, coordinateText: null });
  }
  return parseCoordinateText(draft.coordinateText).map((position) =>
    moveVertex(draft, position)
  );
}

function applyValidCoordinateText(draft: ObjectDraft): ObjectDraft {
  return applyCoordinateText(draft).unwrapOr(draft);
}
