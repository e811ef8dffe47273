import { expect, it } from 'vitest';

import { calculateLineLengthM, simplifyLine } from './lines';

/** Crosses the antimeridian. The middle vertex is 11 m off the straight line. */
const LINE = [
  { lat: 0, lon: 179.999 },
  { lat: 0.0001, lon: -180 },
  { lat: 0, lon: -179.999 },
];

it('sums the lengths of the legs', () => {
  expect(calculateLineLengthM(LINE)).toBeCloseTo(223.5, 1);
});

it.each([
  [10, 3],
  [12, 2],
])(
  'keeps the vertices beyond a tolerance of %d m',
  (toleranceM, vertexCount) => {
    expect(simplifyLine(LINE, toleranceM)).toHaveLength(vertexCount);
  }
);
