import type { Clock } from '@/core/clock/clock';
import type { StoredOffset } from '@/core/clock/stored-offset';

import { type Fix, isInFuture, MAX_CLOCK_SKEW_MS } from './fix';
import {
  createDeferredEstimator,
  createLiveEstimator,
  type OffsetEstimator,
} from './offset-estimators';

export interface FixTimeConverter {
  /** For fixes that the system delivers as it measures them. */
  readonly convertLiveFixes: (fixes: readonly Fix[]) => Fix[];
  /** For fixes that the system can delay. */
  readonly convertDeferredFixes: (fixes: readonly Fix[]) => Fix[];
}

/**
 * Converts `timeMs` from satellite time to `clock`, against which every rule
 * measures the age of a fix. `offset` is `clock` minus satellite time. A fix
 * that stays in the future has an unknown age and is dropped.
 */
export function createFixTimeConverter(
  clock: Clock,
  offset: StoredOffset
): FixTimeConverter {
  const estimateLiveOffsetMs = createLiveEstimator();
  const estimateDeferredOffsetMs = createDeferredEstimator();

  function convertFixes(
    fixes: readonly Fix[],
    estimateOffsetMs: OffsetEstimator
  ): Fix[] {
    if (fixes.length === 0) return [];

    const nowMs = clock.now();
    const timeMs = Math.max(...fixes.map((fix) => fix.timeMs));
    const estimateMs = estimateOffsetMs(
      { timeMs, lagMs: nowMs - timeMs, fixCount: fixes.length },
      offset.getOffsetMs()
    );
    if (Math.abs(estimateMs - offset.getOffsetMs()) > MAX_CLOCK_SKEW_MS) {
      // After a failed write, the next launch estimates the offset again.
      void Promise.allSettled([offset.setOffsetMs(estimateMs)]);
    }
    return fixes
      .map((fix) => ({ ...fix, timeMs: fix.timeMs + offset.getOffsetMs() }))
      .filter((fix) => !isInFuture(fix.timeMs, nowMs));
  }

  return {
    convertLiveFixes: (fixes) => convertFixes(fixes, estimateLiveOffsetMs),
    convertDeferredFixes: (fixes) =>
      convertFixes(fixes, estimateDeferredOffsetMs),
  };
}
