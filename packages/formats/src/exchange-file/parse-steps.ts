import { ok, type Result } from 'neverthrow';

import type { ExchangeFileError } from './exchange-file-error';

/** Yields the completed fraction between steps, and returns the result. */
export type ParseSteps<T> = Generator<number, Result<T, ExchangeFileError>>;

/** Runs `steps` as the phase from `start` to `end` of a longer parse. */
export function* scaleProgress<T>(
  steps: ParseSteps<T>,
  [start, end]: readonly [number, number]
): ParseSteps<T> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

/** Calls `visitItem` for one of `items` at each step. */
export function* visitInSteps<T>(
  items: readonly T[],
  visitItem: (item: T) => void
): ParseSteps<void> {
  for (const [index, item] of items.entries()) {
    visitItem(item);
    yield (index + 1) / items.length;
  }
  return ok();
}
