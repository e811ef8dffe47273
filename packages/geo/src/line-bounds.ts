import {
  normalizeAngleDeg,
  normalizeLongitude,
  toDegrees,
  toRadians,
} from './angles';
import { type Bounds, calculateLongitudeSpanDeg } from './bounds';
import type { LatLon } from './lat-lon';

/**
 * Returns a box around the great-circle arcs that join `positions`, or `null`
 * if it is empty.
 */
export function calculateLineBounds(
  positions: readonly LatLon[]
): Bounds | null {
  const first = positions[0];
  if (first === undefined) return null;

  const box = { n: first.lat, s: first.lat, e: first.lon, w: first.lon };
  let unwrappedLon = first.lon;
  for (const { lat, lon } of positions) {
    unwrappedLon += normalizeLongitude(lon - unwrappedLon);
    if (lat > box.n) box.n = lat;
    if (lat < box.s) box.s = lat;
    if (unwrappedLon > box.e) box.e = unwrappedLon;
    if (unwrappedLon < box.w) box.w = unwrappedLon;
  }

  const spanDeg = box.e - box.w;
  if (spanDeg >= 180) return { n: 90, s: -90, e: 180, w: -180 };
  return {
    n: Math.max(box.n, calculateArcVertexLat(box.n, spanDeg)),
    s: Math.min(box.s, calculateArcVertexLat(box.s, spanDeg)),
    e: normalizeLongitude(box.e),
    w: normalizeLongitude(box.w),
  };
}

/** An arc between two points at `lat` bends poleward, up to this latitude. */
function calculateArcVertexLat(lat: number, spanDeg: number): number {
  return toDegrees(
    Math.atan(Math.tan(toRadians(lat)) / Math.cos(toRadians(spanDeg / 2)))
  );
}

export function isOverlappingBounds(first: Bounds, second: Bounds): boolean {
  if (first.s > second.n || first.n < second.s) return false;
  const crossesAntimeridian = first.w > first.e || second.w > second.e;
  if (!crossesAntimeridian) return first.w <= second.e && second.w <= first.e;
  return (
    normalizeAngleDeg(second.w - first.w) <= calculateLongitudeSpanDeg(first) ||
    normalizeAngleDeg(first.w - second.w) <= calculateLongitudeSpanDeg(second)
  );
}
