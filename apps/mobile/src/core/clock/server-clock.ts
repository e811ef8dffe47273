import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
} from '../storage/stored-value';
import type { Clock } from './clock';

/** The phone's clock, corrected by its last known offset from the server's. */
export interface ServerClock extends Clock {
  /** The server's clock minus the phone's. */
  readonly getOffsetMs: () => number;
  /** Takes effect at once, and resolves when `offsetMs` is stored. */
  readonly setOffsetMs: (offsetMs: number) => Promise<void>;
}

export async function createServerClock(
  clock: Clock,
  keyValueStorage: KeyValueStorage
): Promise<ServerClock> {
  const storedOffsetMs = createStoredValue(keyValueStorage, {
    key: 'clockOffsetMs.v1',
    schema: z.number(),
    defaultValue: 0,
  });
  let currentOffsetMs = await storedOffsetMs.read();

  return {
    now: () => clock.now() + currentOffsetMs,
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs: (offsetMs) => {
      currentOffsetMs = offsetMs;
      return storedOffsetMs.write(offsetMs);
    },
  };
}
