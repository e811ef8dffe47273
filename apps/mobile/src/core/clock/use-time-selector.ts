import { useSyncExternalStore } from 'react';

import { useCore } from '../core-context';

/** Evaluates `selector` each second, and re-renders when its result changes. */
export function useTimeSelector<T extends string | number | boolean | null>(
  selector: (nowMs: number) => T
): T {
  const { ticker } = useCore();
  return useSyncExternalStore(ticker.subscribe, () =>
    selector(ticker.getNowMs())
  );
}
