import { type Bounds, isOverlappingBounds } from '@northing/geo';
import type { MapObject } from '@northing/protocol';

import { clusterPoints, type PointCluster } from './cluster-points';
import type { IndexedObject, ObjectIndex } from './object-index';
import type { Viewport } from './viewport';

/** The objects' share of the 150 markers that the map mounts at most. */
export const MAX_OBJECT_MARKER_COUNT = 60;

/** A smaller shape beyond this count is shown by its marker alone. */
const MAX_SHAPE_COUNT = 150;

export interface VisibleObjects {
  readonly clusters: readonly PointCluster<IndexedObject>[];
  readonly shapes: readonly MapObject[];
}

export interface ObjectQuery extends Viewport {
  readonly maxMarkerCount: number;
  readonly excludedId?: string;
}

export function findVisibleObjects(
  index: ObjectIndex,
  query: ObjectQuery
): VisibleObjects {
  return {
    clusters: clusterPoints(findMarkers(index, query), {
      zoom: query.zoom,
      maxCount: query.maxMarkerCount,
    }),
    shapes: findShapes(index, query),
  };
}

/**
 * Widens the bounds to multiples of an eighth of a tile, so that most small
 * camera moves, as when following the position, give the same result.
 */
export function quantizeBounds({ bounds, zoom }: Viewport): Bounds {
  const stepDeg = 360 / 2 ** zoom / 8;
  const e = Math.ceil(bounds.e / stepDeg) * stepDeg;
  const w = Math.floor(bounds.w / stepDeg) * stepDeg;
  const spansWorld = bounds.w > bounds.e && w <= e;
  return {
    n: Math.ceil(bounds.n / stepDeg) * stepDeg,
    s: Math.floor(bounds.s / stepDeg) * stepDeg,
    e: spansWorld ? 180 : e,
    w: spansWorld ? -180 : w,
  };
}

function findMarkers(
  { markers }: ObjectIndex,
  { bounds: { n, s, e, w }, excludedId }: ObjectQuery
): IndexedObject[] {
  // `isInsideBounds` is inlined, because Hermes pays for each call.
  return markers.filter(
    ({ position: { lat, lon }, object }) =>
      lat >= s &&
      lat <= n &&
      (w <= e ? lon >= w && lon <= e : lon >= w || lon <= e) &&
      object.id !== excludedId
  );
}

function findShapes({ shapes }: ObjectIndex, query: ObjectQuery): MapObject[] {
  const { n, s } = query.bounds;
  const objects: MapObject[] = [];
  for (const { object, bounds } of shapes) {
    // Rejects most shapes without a call.
    if (bounds.s > n || bounds.n < s) continue;
    if (objects.length === MAX_SHAPE_COUNT) break;
    if (object.id === query.excludedId) continue;
    if (isOverlappingBounds(bounds, query.bounds)) objects.push(object);
  }
  return objects;
}
