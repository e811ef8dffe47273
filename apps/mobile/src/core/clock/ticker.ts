import type { Clock } from './clock';

const TICK_INTERVAL_MS = 1000;

/** The time, sampled once per second while it has a subscriber. */
export interface Ticker {
  readonly subscribe: (onTick: () => void) => () => void;
  readonly getNowMs: () => number;
}

export function createTicker(clock: Clock): Ticker {
  const listeners = new Set<() => void>();
  let nowMs = clock.now();
  let timer: ReturnType<typeof setInterval> | undefined;

  function sampleClock(): void {
    nowMs = clock.now();
    for (const listener of listeners) listener();
  }

  return {
    getNowMs: () => nowMs,
    subscribe: (onTick) => {
      if (listeners.size === 0) {
        sampleClock();
        timer = setInterval(sampleClock, TICK_INTERVAL_MS);
      }
      listeners.add(onTick);
      return () => {
        listeners.delete(onTick);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
