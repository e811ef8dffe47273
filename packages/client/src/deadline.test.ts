import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Deadline } from './deadline';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  [999, 0],
  [1000, 1],
])('%d ms after a postponement, has run %d times', (elapsedMs, callCount) => {
  const deadline = new Deadline();
  const callback = vi.fn();
  deadline.schedule(1000, callback);
  vi.advanceTimersByTime(600);

  deadline.schedule(1000, callback);
  vi.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(callCount);
});
