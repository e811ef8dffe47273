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
  const longitudes = positions.map(({ lon }) => lon).sort((a, b) => a - b);
  let w = longitudes.at(0);
  let e = longitudes.at(-1);
  if (w === undefined || e === undefined) return null;

  // The box is the complement of the widest gap between adjacent longitudes.
  let widestGapDeg = 360 - (e - w);
  let previousLon = w;
  for (const lon of longitudes) {
    if (lon - previousLon > widestGapDeg) {
      widestGapDeg = lon - previousLon;
      w = lon;
      e = previousLon;
    }
    previousLon = lon;
  }

  const n = positions.reduce((max, { lat }) => Math.max(max, lat), -90);
  const s = positions.reduce((min, { lat }) => Math.min(min, lat), 90);
  return { n, s, e, w };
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
