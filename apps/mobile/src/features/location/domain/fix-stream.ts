import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { createTaskQueue } from '@/core/create-task-queue';

import {
  type Fix,
  isFixSuperseded,
  isInFuture,
  MAX_FRESH_FIX_AGE_MS,
} from './fix';
import type { LocationState } from './location-state';

type FixListener = (fix: Fix) => void | Promise<void>;

/** The one path on which foreground and background fixes reach consumers. */
export interface FixStream {
  /** `listener` receives each fix once, in time order, and is awaited. */
  readonly subscribe: (listener: FixListener) => () => void;
  /** For a `listener` with its own queue: a call awaits no earlier call. */
  readonly subscribeUnqueued: (listener: FixListener) => () => void;
  /** Resolves when every listener has finished with all of `fixes`. */
  readonly publishFixes: (fixes: readonly Fix[]) => Promise<void>;
  /** Shows `fix` as the own position, unless a later one is shown. */
  readonly displayFix: (fix: Fix) => void;
  /**
   * Dates the shown fix as old if the clock was set back past it. It would
   * otherwise turn fresh again when the clock reaches its time.
   */
  readonly expireFutureFix: () => void;
}

export function createFixStream(
  store: StoreApi<LocationState>,
  clock: Clock
): FixStream {
  const listeners = new Set<FixListener>();
  let lastPublishedFix: Fix | null = null;

  function displayFix(fix: Fix): void {
    const latestFix = store.getState().fix;
    if (isFixSuperseded(fix, { latestFix, nowMs: clock.now() })) return;
    store.setState({ fix });
  }

  function expireFutureFix(): void {
    const { fix } = store.getState();
    if (fix === null || !isInFuture(fix.timeMs, clock.now())) return;
    const timeMs = clock.now() - MAX_FRESH_FIX_AGE_MS - 1;
    store.setState({ fix: { ...fix, timeMs } });
  }

  function notifyListeners(fix: Fix): Promise<void>[] {
    const history = { latestFix: lastPublishedFix, nowMs: clock.now() };
    if (isFixSuperseded(fix, history)) return [];
    lastPublishedFix = fix;
    return [...listeners].map(async (listener) => listener(fix));
  }

  function subscribeUnqueued(listener: FixListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    displayFix,
    expireFutureFix,
    subscribeUnqueued,
    subscribe: (listener) => {
      // With a queue each, a slow or failing listener affects no other.
      const enqueue = createTaskQueue();
      return subscribeUnqueued((fix) => enqueue(async () => listener(fix)));
    },
    publishFixes: async (fixes) => {
      const sortedFixes = [...fixes].sort((a, b) => a.timeMs - b.timeMs);
      const latestFix = sortedFixes.at(-1);
      if (latestFix) displayFix(latestFix);
      await Promise.all(sortedFixes.flatMap(notifyListeners));
    },
  };
}
