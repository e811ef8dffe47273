import { expect, it } from 'vitest';

import { splitPositionHistory } from './position-history';

it.each([
  [[], []],
  [[0, 5, 10], [3]],
  [
    [0, 1, 7, 8],
    [2, 2],
  ],
])('splits reports at minutes %j into segments of %j', (minutes, lengths) => {
  const positions = minutes.map((minute) => ({
    at: new Date(minute * 60_000).toISOString(),
  }));

  expect(splitPositionHistory(positions).map(({ length }) => length)).toEqual(
    lengths
  );
});
