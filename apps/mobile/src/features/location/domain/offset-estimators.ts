import { MAX_CLOCK_SKEW_MS } from './fix';

// Cached fixes and a burst of queued ones do not keep their lag for this long.
const MIN_STEADY_DURATION_MS = 3000;
const MAX_LAG_JITTER_MS = 1500;

/** Fixes that are further apart may be cached, or dated by different clocks. */
const MAX_SEQUENCE_GAP_MS = 10_000;

interface Delivery {
  /** The time of the latest fix. */
  readonly timeMs: number;
  /** The phone's clock minus `timeMs`: the offset plus an unknown delay. */
  readonly lagMs: number;
  readonly fixCount: number;
}

/** Returns the offset that the deliveries so far prove, or else `offsetMs`. */
export type OffsetEstimator = (delivery: Delivery, offsetMs: number) => number;

/** Detects a clock that is behind or right. One that is ahead looks like a delay. */
export function createDeferredEstimator(): OffsetEstimator {
  let latestDelivery: Delivery | null = null;

  return (delivery, offsetMs) => {
    const previous = latestDelivery;
    latestDelivery = delivery;

    const mayBeCached = previous
      ? delivery.timeMs <= previous.timeMs
      : delivery.fixCount === 1;
    if (mayBeCached) return offsetMs;

    const isClockRight = previous && hasNoLag(previous) && hasNoLag(delivery);
    return isClockRight ? delivery.lagMs : Math.min(offsetMs, delivery.lagMs);
  };
}

/** Also detects a clock that is ahead, from the steady lag of a sequence. */
export function createLiveEstimator(): OffsetEstimator {
  const estimateDeferredOffsetMs = createDeferredEstimator();
  let previousTimeMs = -Infinity;
  let steadyStart: Delivery | null = null;
  // A busy thread adds to the lag, so the offset is at most the lowest one.
  let minLagMs = Infinity;

  return (delivery, offsetMs) => {
    const { timeMs, lagMs } = delivery;
    if (Math.abs(timeMs - previousTimeMs) > MAX_SEQUENCE_GAP_MS) {
      steadyStart = null;
      minLagMs = Infinity;
    }
    if (
      !steadyStart ||
      Math.abs(lagMs - steadyStart.lagMs) > MAX_LAG_JITTER_MS
    ) {
      steadyStart = delivery;
    }
    previousTimeMs = timeMs;
    minLagMs = Math.min(minLagMs, lagMs);

    const estimateMs = estimateDeferredOffsetMs(delivery, offsetMs);
    const isSteady = timeMs - steadyStart.timeMs >= MIN_STEADY_DURATION_MS;
    return isSteady ? Math.max(estimateMs, minLagMs) : estimateMs;
  };
}

function hasNoLag({ lagMs }: Delivery): boolean {
  return Math.abs(lagMs) <= MAX_CLOCK_SKEW_MS;
}
