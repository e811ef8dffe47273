import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
} from '../storage/stored-value';

/** The last known difference between two clocks. */
export interface StoredOffset {
  readonly getOffsetMs: () => number;
  /** Takes effect at once, and resolves when `offsetMs` is stored. */
  readonly setOffsetMs: (offsetMs: number) => Promise<void>;
}

export async function loadStoredOffset(
  keyValueStorage: KeyValueStorage,
  key: string
): Promise<StoredOffset> {
  const storedOffsetMs = createStoredValue(keyValueStorage, {
    key,
    schema: z.number(),
    defaultValue: 0,
  });
  let currentOffsetMs = await storedOffsetMs.read();

  return {
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs: (offsetMs) => {
      currentOffsetMs = offsetMs;
      return storedOffsetMs.write(offsetMs);
    },
  };
}
