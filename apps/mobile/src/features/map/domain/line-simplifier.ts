import {
  type Bounds,
  calculateBoundsCenter,
  calculateLineBounds,
  calculateMetersPerDp,
  isOverlappingBounds,
  type LatLon,
  simplifyLine,
} from '@northing/geo';

import type { Viewport } from './viewport';

const CHUNK_EDGE_COUNT = 256;
const TOLERANCE_DP = 1;

interface LineChunk {
  /** Starts with the last position of the previous chunk. */
  readonly positions: readonly LatLon[];
  readonly bounds: Bounds;
  readonly positionsByZoom: Map<number, readonly LatLon[]>;
}

/**
 * Returns a function that reduces `positions` to the vertices that a viewport
 * resolves. A chunk outside the viewport becomes one edge, which is outside it
 * too. An unchanged result keeps its identity.
 */
export function createLineSimplifier(
  positions: readonly LatLon[]
): (viewport: Viewport) => readonly LatLon[] {
  const chunks = splitIntoChunks(positions);
  let latestKey = '';
  let latestResult = positions;

  return ({ bounds, zoom }) => {
    const visibilities = chunks.map((chunk) =>
      isOverlappingBounds(chunk.bounds, bounds)
    );
    const key = `${zoom}:${visibilities.join()}`;
    if (key === latestKey) return latestResult;

    const chunkTails = chunks.map((chunk, index) =>
      visibilities[index]
        ? simplifyChunk(chunk, zoom).slice(1)
        : chunk.positions.slice(-1)
    );
    latestKey = key;
    latestResult = positions.slice(0, 1).concat(...chunkTails);
    return latestResult;
  };
}

function splitIntoChunks(line: readonly LatLon[]): LineChunk[] {
  const chunks: LineChunk[] = [];
  for (let start = 0; start < line.length - 1; start += CHUNK_EDGE_COUNT) {
    const positions = line.slice(start, start + CHUNK_EDGE_COUNT + 1);
    const bounds = calculateLineBounds(positions);
    if (bounds) chunks.push({ positions, bounds, positionsByZoom: new Map() });
  }
  return chunks;
}

function simplifyChunk(chunk: LineChunk, zoom: number): readonly LatLon[] {
  const cachedPositions = chunk.positionsByZoom.get(zoom);
  if (cachedPositions) return cachedPositions;

  const center = calculateBoundsCenter(chunk.bounds);
  const toleranceM = TOLERANCE_DP * calculateMetersPerDp({ center, zoom });
  const positions = simplifyLine(chunk.positions, toleranceM);
  chunk.positionsByZoom.set(zoom, positions);
  return positions;
}
