import { expect, it } from 'vitest';

import { formatSpeed } from './speed';

it.each([
  [1.2, 'metric', '4.3 km/h'],
  [0, 'metric', '0.0 km/h'],
  [50, 'imperial', '112 mph'],
  [3.087, 'nautical', '6.0 kn'],
])('formats %d m/s in %s units as %s', (speedMps, units, expected) => {
  expect(formatSpeed(speedMps, units)).toBe(expected);
});
