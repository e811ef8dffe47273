import type { LatLon } from '@northing/geo';

const MAX_FRESH_FIX_AGE_MS = 30_000;

/** One position from the receiver. A value that it did not report is `null`. */
export interface Fix extends LatLon {
  readonly timeMs: number;
  readonly accuracyM: number | null;
  readonly altitudeM: number | null;
  readonly speedMps: number | null;
  /** Course over ground, from true north. */
  readonly courseDeg: number | null;
}

/** Only a fresh fix may be used to measure, mark or guide. */
export function isFixFresh(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timeMs <= MAX_FRESH_FIX_AGE_MS;
}
