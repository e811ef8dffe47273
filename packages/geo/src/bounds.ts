import { normalizeAngleDeg, normalizeLongitude } from './angles';
import type { LatLon } from './lat-lon';

/** A box in degrees. `w` exceeds `e` when it crosses the antimeridian. */
export interface Bounds {
  readonly n: number;
  readonly s: number;
  readonly e: number;
  readonly w: number;
}

/** Returns the narrowest box around `positions`, or `null` if it is empty. */
export function calculateBounds(positions: readonly LatLon[]): Bounds | null {
  const first = positions[0];
  if (first === undefined) return null;

  const box = { n: first.lat, s: first.lat, e: first.lon, w: first.lon };
  for (const { lat, lon } of positions) {
    if (lat > box.n) box.n = lat;
    if (lat < box.s) box.s = lat;
    if (lon > box.e) box.e = lon;
    if (lon < box.w) box.w = lon;
  }

  // The box is the complement of the widest gap between adjacent longitudes.
  let widestGapDeg = 360 - (box.e - box.w);
  if (widestGapDeg >= 180) return box;

  let previousLon = box.w;
  for (const { lon } of [...positions].sort((a, b) => a.lon - b.lon)) {
    if (lon - previousLon > widestGapDeg) {
      widestGapDeg = lon - previousLon;
      box.w = lon;
      box.e = previousLon;
    }
    previousLon = lon;
  }
  return box;
}

export function calculateLongitudeSpanDeg({ e, w }: Bounds): number {
  return e >= w ? e - w : e - w + 360;
}

export function calculateBoundsCenter(bounds: Bounds): LatLon {
  return {
    lat: (bounds.n + bounds.s) / 2,
    lon: normalizeLongitude(bounds.w + calculateLongitudeSpanDeg(bounds) / 2),
  };
}

export function isInsideBounds(position: LatLon, bounds: Bounds): boolean {
  return (
    position.lat >= bounds.s &&
    position.lat <= bounds.n &&
    normalizeAngleDeg(position.lon - bounds.w) <=
      calculateLongitudeSpanDeg(bounds)
  );
}
