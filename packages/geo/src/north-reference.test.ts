import { expect, it } from 'vitest';

import { formatBearing } from './north-reference';

// The declination here is 6.6° east.
const SPEARFISH = {
  position: { lat: 44.44, lon: -103.79 },
  timeMs: Date.parse('2027-01-01T00:00:00Z'),
};

it.each([
  [40, 'true', '040° T'],
  [359.7, 'true', '000° T'],
  [40, 'magnetic', '033° M'],
  [2, 'magnetic', '355° M'],
])('formats %d° for %s north as %s', (bearingDeg, northReference, expected) => {
  const text = formatBearing(bearingDeg, { ...SPEARFISH, northReference });

  expect(text).toBe(expected);
});
