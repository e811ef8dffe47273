import { splitSegments } from '@northing/formats';
import type { TrackPoint } from '@northing/protocol';

/** The map rebuilds a whole polyline on a change, so a fix changes one chunk. */
const MAX_CHUNK_POINT_COUNT = 500;

type Chunk = readonly TrackPoint[];

/** A track for drawing. Adjacent chunks of one segment share a point. */
export interface TrackLine {
  readonly closedChunks: readonly Chunk[];
  /** The chunk that the next point extends. */
  readonly openChunk: Chunk;
}

export function buildTrackLine(points: readonly TrackPoint[]): TrackLine {
  const chunks = splitSegments(points).flatMap(splitIntoChunks);
  return { closedChunks: chunks.slice(0, -1), openChunk: chunks.at(-1) ?? [] };
}

export function extendTrackLine(
  { closedChunks, openChunk }: TrackLine,
  point: TrackPoint
): TrackLine {
  const lastPoint = openChunk.at(-1);
  if (lastPoint === undefined) return { closedChunks, openChunk: [point] };

  const isSameSegment = lastPoint.segmentIndex === point.segmentIndex;
  if (isSameSegment && openChunk.length < MAX_CHUNK_POINT_COUNT) {
    return { closedChunks, openChunk: [...openChunk, point] };
  }
  return {
    closedChunks: [...closedChunks, openChunk],
    openChunk: isSameSegment ? [lastPoint, point] : [point],
  };
}

function splitIntoChunks(segment: readonly TrackPoint[]): Chunk[] {
  const chunks: Chunk[] = [];
  const step = MAX_CHUNK_POINT_COUNT - 1;
  for (let start = 0; start < segment.length; start += step) {
    chunks.push(segment.slice(start, start + MAX_CHUNK_POINT_COUNT));
  }
  return chunks;
}
