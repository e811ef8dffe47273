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
  readonly excludedObject?: MapObject;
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
  { markers, markerLats, markerLons }: ObjectIndex,
  { bounds: { n, s, e, w }, excludedObject }: ObjectQuery
): IndexedObject[] {
  const matches: IndexedObject[] = [];
  // `isInsideBounds` is inlined, because a call is slow without a JIT.
  for (let index = 0; index < markers.length; index++) {
    const lat = markerLats[index] ?? NaN;
    if (lat < s || lat > n) continue;
    const lon = markerLons[index] ?? NaN;
    if (w <= e ? lon < w || lon > e : lon < w && lon > e) continue;

    const marker = markers[index];
    if (marker && marker.object !== excludedObject) matches.push(marker);
  }
  return matches;
}

function findShapes(
  { shapes, shapeNorthLats, shapeSouthLats }: ObjectIndex,
  { bounds, excludedObject }: ObjectQuery
): MapObject[] {
  const { n, s } = bounds;
  const matches: MapObject[] = [];
  for (let index = 0; index < shapes.length; index++) {
    if ((shapeSouthLats[index] ?? NaN) > n) continue;
    if ((shapeNorthLats[index] ?? NaN) < s) continue;

    const shape = shapes[index];
    if (!shape || shape.object === excludedObject) continue;
    if (isOverlappingBounds(shape.bounds, bounds)) matches.push(shape.object);
    if (matches.length === MAX_SHAPE_COUNT) break;
  }
  return matches;
}
