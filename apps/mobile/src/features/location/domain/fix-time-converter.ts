import type { Clock } from '@/core/clock/clock';

import { type Fix, isInFuture, MAX_CLOCK_SKEW_MS } from './fix';

// Cached fixes and a burst of queued ones do not keep their lag for this long.
const MIN_STEADY_DURATION_MS = 3000;
const MAX_LAG_JITTER_MS = 1500;

export interface FixTimeConverter {
  /** For fixes that the system delivers as it measures them. */
  readonly convertLiveFixes: (fixes: readonly Fix[]) => Fix[];
  /** For fixes that the system can delay, whose lag proves no clock offset. */
  readonly convertDeferredFixes: (fixes: readonly Fix[]) => Fix[];
}

/**
 * Converts `timeMs` from satellite time to `clock`, against which every rule
 * measures the age of a fix. The offset is the lag with which fixes steadily
 * arrive. A fix that stays in the future has an unknown age and is dropped.
 */
export function createFixTimeConverter(clock: Clock): FixTimeConverter {
  let offsetMs = 0;
  const measureLiveLagMs = createLagMeter(clock);
  const measureDeferredLagMs = createLagMeter(clock);

  function applyOffset(fixes: readonly Fix[]): Fix[] {
    return fixes
      .map((fix) => ({ ...fix, timeMs: fix.timeMs + offsetMs }))
      .filter(({ timeMs }) => !isInFuture(timeMs, clock.now()));
  }

  return {
    convertLiveFixes: (fixes) => {
      const lagMs = measureLiveLagMs(fixes) ?? offsetMs;
      if (Math.abs(lagMs - offsetMs) > MAX_CLOCK_SKEW_MS) offsetMs = lagMs;
      return applyOffset(fixes);
    },
    convertDeferredFixes: (fixes) => {
      const lagMs = measureDeferredLagMs(fixes) ?? offsetMs;
      if (offsetMs - lagMs > MAX_CLOCK_SKEW_MS) offsetMs = lagMs;
      return applyOffset(fixes);
    },
  };
}

/** The meter returns the lag of the latest fix, or `null` until it is steady. */
function createLagMeter(
  clock: Clock
): (fixes: readonly Fix[]) => number | null {
  let firstSample: { timeMs: number; lagMs: number } | null = null;

  return (fixes) => {
    if (fixes.length === 0) return null;
    const timeMs = Math.max(...fixes.map((fix) => fix.timeMs));
    const lagMs = clock.now() - timeMs;

    if (
      !firstSample ||
      Math.abs(lagMs - firstSample.lagMs) > MAX_LAG_JITTER_MS
    ) {
      firstSample = { timeMs, lagMs };
    }
    return timeMs - firstSample.timeMs >= MIN_STEADY_DURATION_MS ? lagMs : null;
  };
}
