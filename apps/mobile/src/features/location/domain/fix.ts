import type { LatLon } from '@northing/geo';

const MAX_FRESH_FIX_AGE_MS = 30_000;
const MAX_CLOCK_SKEW_MS = 10_000;

/** One position from the receiver. A value that it did not report is `null`. */
export interface Fix extends LatLon {
  readonly timeMs: number;
  readonly accuracyM: number | null;
  readonly altitudeM: number | null;
  readonly speedMps: number | null;
  /** Course over ground, from true north. */
  readonly courseDeg: number | null;
}

interface FixHistory {
  readonly latestFix: Fix | null;
  readonly nowMs: number;
}

/** Returns whether `fix` repeats `latestFix` or is older than it. */
export function isFixSuperseded(
  fix: Fix,
  { latestFix, nowMs }: FixHistory
): boolean {
  if (latestFix === null) return false;
  if (fix.timeMs === latestFix.timeMs) {
    return fix.lat === latestFix.lat && fix.lon === latestFix.lon;
  }
  // After the clock is set back, `latestFix` would supersede every new fix.
  const isLatestInFuture = latestFix.timeMs - nowMs > MAX_CLOCK_SKEW_MS;
  return fix.timeMs < latestFix.timeMs && !isLatestInFuture;
}

/** Only a fresh fix may be used to measure, mark or guide. */
export function isFixFresh(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timeMs <= MAX_FRESH_FIX_AGE_MS;
}
