import simplify from 'simplify-js';

import { normalizeLongitude, toRadians } from './angles';
import type { LatLon } from './lat-lon';
import { calculateDistanceM, EARTH_RADIUS_M } from './sphere';

export function calculateLineLengthM(positions: readonly LatLon[]): number {
  return positions.reduce(
    (sum, position, index) =>
      sum + calculateDistanceM(positions[index - 1] ?? position, position),
    0
  );
}

/** Returns the subset of `positions` that deviates by about `toleranceM`. */
export function simplifyLine<T extends LatLon>(
  positions: readonly T[],
  toleranceM: number
): T[] {
  const [origin] = positions;
  if (origin === undefined) return [];

  const metersPerLatDeg = toRadians(EARTH_RADIUS_M);
  const metersPerLonDeg = metersPerLatDeg * Math.cos(toRadians(origin.lat));
  const points = positions.map((position) => ({
    x: normalizeLongitude(position.lon - origin.lon) * metersPerLonDeg,
    y: position.lat * metersPerLatDeg,
    position,
  }));
  const keptPoints = new Set(simplify(points, toleranceM));
  return points
    .filter((point) => keptPoints.has(point))
    .map(({ position }) => position);
}
