import type { LatLon } from '@northing/geo';

export const MAX_FRESH_FIX_AGE_MS = 30_000;
export const MAX_CLOCK_SKEW_MS = 10_000;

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
  return fix.timeMs < latestFix.timeMs && !isInFuture(latestFix.timeMs, nowMs);
}

/** Allows for the skew between the receiver's clock and the phone's. */
export function isInFuture(timeMs: number, nowMs: number): boolean {
  return timeMs - nowMs > MAX_CLOCK_SKEW_MS;
}

/** Only a fresh fix may be used to measure, mark or guide. */
export function isFixFresh(fix: Fix, nowMs: number): boolean {
  // After the clock is set back, the age of an earlier fix is unknown.
  if (isInFuture(fix.timeMs, nowMs)) return false;
  return nowMs - fix.timeMs <= MAX_FRESH_FIX_AGE_MS;
}
