import { ClockSynchronizer } from '@northing/client';

export interface ServerClock {
  readonly getNowMs: () => number;
  readonly synchronizer: ClockSynchronizer;
}

/** Follows the browser's clock until the first heartbeat. */
export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    synchronizer: new ClockSynchronizer(Date, {
      getOffsetMs: () => offsetMs,
      setOffsetMs: (newOffsetMs) => {
        offsetMs = newOffsetMs;
      },
    }),
  };
}
