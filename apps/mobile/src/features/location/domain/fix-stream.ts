import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { createTaskQueue } from '@/core/create-task-queue';

import { type Fix, isFixSuperseded } from './fix';
import type { LocationState } from './location-state';

type FixListener = (fix: Fix) => void | Promise<void>;

/** The one path on which foreground and background fixes reach consumers. */
export interface FixStream {
  /** `listener` receives each fix once, in time order, and is awaited. */
  readonly subscribe: (listener: FixListener) => () => void;
  /** Resolves when every listener has finished with all of `fixes`. */
  readonly publishFixes: (fixes: readonly Fix[]) => Promise<void>;
  /** Shows `fix` as the own position, unless a later one is shown. */
  readonly displayFix: (fix: Fix) => void;
}

export function createFixStream(
  store: StoreApi<LocationState>,
  clock: Clock
): FixStream {
  const listeners = new Set<FixListener>();
  const enqueue = createTaskQueue();
  let lastPublishedFix: Fix | null = null;

  function displayFix(fix: Fix): void {
    const latestFix = store.getState().fix;
    if (isFixSuperseded(fix, { latestFix, nowMs: clock.now() })) return;
    store.setState({ fix });
  }

  async function notifyListeners(sortedFixes: readonly Fix[]): Promise<void> {
    for (const fix of sortedFixes) {
      const history = { latestFix: lastPublishedFix, nowMs: clock.now() };
      if (isFixSuperseded(fix, history)) continue;
      lastPublishedFix = fix;
      await Promise.all([...listeners].map(async (listener) => listener(fix)));
    }
  }

  return {
    displayFix,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishFixes: (fixes) => {
      const sortedFixes = [...fixes].sort((a, b) => a.timeMs - b.timeMs);
      const latestFix = sortedFixes.at(-1);
      if (latestFix) displayFix(latestFix);
      return enqueue(() => notifyListeners(sortedFixes));
    },
  };
}
