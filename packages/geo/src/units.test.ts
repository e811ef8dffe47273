import { expect, it } from 'vitest';

import { formatDistance, formatShortLength } from './units';

it.each([
  [702.4, 'metric', '702 m'],
  [999.7, 'metric', '1.00 km'],
  [12_440, 'metric', '12.4 km'],
  [1_234_000, 'metric', '1,234 km'],
  [100, 'imperial', '328 ft'],
  [1609.344, 'imperial', '1.00 mi'],
  [100, 'nautical', '100 m'],
  [926, 'nautical', '0.50 NM'],
])('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it('keeps an altitude in the short unit', () => {
  expect(formatShortLength(1412, 'imperial')).toBe('4,633 ft');
});
