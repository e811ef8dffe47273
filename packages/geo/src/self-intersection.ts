import { normalizeLongitude } from './angles';
import { isSamePosition, type LatLon } from './lat-lon';

interface Edge {
  readonly index: number;
  readonly from: LatLon;
  readonly to: LatLon;
  readonly n: number;
  readonly s: number;
  readonly e: number;
  readonly w: number;
}

/** Returns whether two edges of `ring` that are not adjacent cross or touch. */
export function hasSelfIntersection(ring: readonly LatLon[]): boolean {
  const edges = listEdges(ring).sort((a, b) => a.w - b.w);

  // A sweep from west to east compares only edges that share a longitude.
  let activeEdges: Edge[] = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter((other) => other.e >= edge.w);
    const hasIntersection = activeEdges.some((other) => {
      const indexDistance = Math.abs(edge.index - other.index);
      const isAdjacent =
        indexDistance === 1 || indexDistance === edges.length - 1;
      return !isAdjacent && areEdgesIntersecting(edge, other);
    });
    if (hasIntersection) return true;
    activeEdges.push(edge);
  }
  return false;
}

/** Skips repeated vertices. Longitudes are relative to the first vertex. */
function listEdges(ring: readonly LatLon[]): Edge[] {
  const originLon = ring[0]?.lon ?? 0;
  const vertices = ring
    .filter((vertex, index) => !isSamePosition(vertex, ring.at(index - 1)))
    .map(({ lat, lon }) => ({ lat, lon: normalizeLongitude(lon - originLon) }));

  return vertices.map((to, index) => {
    const from = vertices.at(index - 1) ?? to;
    return {
      index,
      from,
      to,
      n: Math.max(from.lat, to.lat),
      s: Math.min(from.lat, to.lat),
      e: Math.max(from.lon, to.lon),
      w: Math.min(from.lon, to.lon),
    };
  });
}

/** Requires that `first` and `second` share a longitude. */
function areEdgesIntersecting(first: Edge, second: Edge): boolean {
  if (first.s > second.n || first.n < second.s) return false;
  return (
    calculateSide(first, second.from) * calculateSide(first, second.to) <= 0 &&
    calculateSide(second, first.from) * calculateSide(second, first.to) <= 0
  );
}

/** Returns 1 to the left of `edge`, -1 to its right and 0 in line with it. */
function calculateSide({ from, to }: Edge, { lat, lon }: LatLon): number {
  return Math.sign(
    (to.lon - from.lon) * (lat - from.lat) -
      (to.lat - from.lat) * (lon - from.lon)
  );
}
