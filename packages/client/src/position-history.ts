import type { PositionReport } from '@northing/protocol';

/** The longest send interval, 300 s, plus the wait for the next fix. */
const MAX_REPORT_GAP_MS = 330_000;

/**
 * Splits the `positions` of one entity, oldest first, wherever reports are
 * missing. No line may join two segments.
 */
export function splitPositionHistory<T extends Pick<PositionReport, 'at'>>(
  positions: readonly T[]
): T[][] {
  const segments: T[][] = [];
  let previousTimeMs = -Infinity;
  for (const position of positions) {
    const timeMs = Date.parse(position.at);
    if (timeMs - previousTimeMs > MAX_REPORT_GAP_MS) segments.push([]);
    segments.at(-1)?.push(position);
    previousTimeMs = timeMs;
  }
  return segments;
}
