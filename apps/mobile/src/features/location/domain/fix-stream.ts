import type { Fix } from './fix';

type FixListener = (fix: Fix) => void | Promise<void>;

/** The one path on which fixes reach their consumers. */
export interface FixStream {
  readonly subscribe: (listener: FixListener) => () => void;
  /** Resolves when every listener has finished with `fix`. */
  readonly publishFix: (fix: Fix) => Promise<void>;
}

export function createFixStream(): FixStream {
  const listeners = new Set<FixListener>();

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishFix: async (fix) => {
      await Promise.all([...listeners].map(async (listener) => listener(fix)));
    },
  };
}
