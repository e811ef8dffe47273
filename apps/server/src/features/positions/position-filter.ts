const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/** An earlier fix time comes from an unset clock. */
const MIN_FIX_TIME_MS = Date.UTC(2000, 0, 1);

export function isPlausibleFixTime(fixTimeMs: number, nowMs: number): boolean {
  return fixTimeMs >= MIN_FIX_TIME_MS && fixTimeMs <= nowMs + MAX_CLOCK_LEAD_MS;
}
