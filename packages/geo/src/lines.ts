import simplify from 'simplify-js';

import { normalizeLongitude, toRadians } from './angles';
import type { LatLon } from './lat-lon';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  EARTH_RADIUS_M,
} from './sphere';

const DENSIFY_TOLERANCE_M = 1;
const MAX_STEPS_PER_EDGE = 64;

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

  // `simplify` assumes straight edges, but a long edge is drawn as an arc.
  const vertices: T[] = [];
  for (const [index, point] of points.entries()) {
    const from = vertices.at(-1) ?? origin;
    const to = positions[index + 1] ?? from;
    if (keptPoints.has(point) || estimateArcHeightM(from, to) > toleranceM) {
      vertices.push(point.position);
    }
  }
  return vertices;
}

/** Adds vertices along the great circles, for a map that draws straight edges. */
export function densifyLine(positions: readonly LatLon[]): LatLon[] {
  return positions.flatMap((to, index) => [
    ...interpolateArc(positions[index - 1] ?? to, to),
    to,
  ]);
}

/** Returns positions between `from` and `to`, without either of them. */
function interpolateArc(from: LatLon, to: LatLon): LatLon[] {
  // The height of an arc is proportional to the square of its length.
  const stepCount = Math.min(
    MAX_STEPS_PER_EDGE,
    Math.ceil(Math.sqrt(estimateArcHeightM(from, to) / DENSIFY_TOLERANCE_M))
  );
  if (stepCount <= 1) return [];

  const bearingDeg = calculateBearingDeg(from, to);
  const stepM = calculateDistanceM(from, to) / stepCount;
  return Array.from({ length: stepCount - 1 }, (_, index) =>
    calculateDestination(from, { bearingDeg, distanceM: stepM * (index + 1) })
  );
}

/** Returns about the most by which a great circle leaves a straight map edge. */
function estimateArcHeightM(from: LatLon, to: LatLon): number {
  const lonSpanRad = toRadians(Math.abs(normalizeLongitude(to.lon - from.lon)));
  const latSpanRad = toRadians(Math.abs(to.lat - from.lat));
  return (EARTH_RADIUS_M * lonSpanRad * (latSpanRad + lonSpanRad / 2)) / 8;
}
