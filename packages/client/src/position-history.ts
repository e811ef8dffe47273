import type { PositionReport } from '@northing/protocol';

/** A report that is due waits for the next fix. */
const MAX_FIX_DELAY_MS = 30_000;
const MAX_SEND_INTERVAL_MS = 300_000;
const MAX_GAP_MS = MAX_SEND_INTERVAL_MS + MAX_FIX_DELAY_MS;
const NEIGHBOR_GAP_COUNT = 3;

/**
 * Splits the `positions` of one entity, oldest first, wherever reports are
 * missing. No line may join two segments.
 */
export function splitPositionHistory<T extends Pick<PositionReport, 'at'>>(
  positions: readonly T[]
): T[][] {
  const gapsMs = positions
    .map(({ at }) => Date.parse(at))
    .map(
      (timeMs, index, timesMs) => timeMs - (timesMs[index - 1] ?? -Infinity)
    );

  const segments: T[][] = [];
  positions.forEach((position, index) => {
    if (isOutage(gapsMs, index)) segments.push([]);
    segments.at(-1)?.push(position);
  });
  return segments;
}

/**
 * Whether the gap at `index` lacks more than one report. The send interval is
 * estimated on each side, because the entity may have changed it in this gap.
 */
function isOutage(gapsMs: readonly number[], index: number): boolean {
  const gapMs = gapsMs[index] ?? Infinity;
  if (gapMs <= MAX_FIX_DELAY_MS) return false;
  if (gapMs > MAX_GAP_MS) return true;

  const intervalsMs = [
    gapsMs.slice(Math.max(0, index - NEIGHBOR_GAP_COUNT), index),
    gapsMs.slice(index + 1, index + 1 + NEIGHBOR_GAP_COUNT),
  ]
    .map(estimateSendIntervalMs)
    .filter((intervalMs) => intervalMs !== null);
  if (intervalsMs.length === 0) return false;
  return gapMs > 2 * Math.max(...intervalsMs) + MAX_FIX_DELAY_MS;
}

/** Returns the lower median of the `gapsMs` that can be a send interval. */
function estimateSendIntervalMs(gapsMs: readonly number[]): number | null {
  const sortedMs = gapsMs
    .filter((gapMs) => gapMs <= MAX_GAP_MS)
    .sort((a, b) => a - b);
  return sortedMs[Math.floor((sortedMs.length - 1) / 2)] ?? null;
}
