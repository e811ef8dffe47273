import { expect, it } from 'vitest';

import {
  calculateBounds,
  calculateBoundsCenter,
  isInsideBounds,
} from './bounds';

const FIJI = { n: -16, s: -18, w: 179, e: -178 };

it('gives a line across the antimeridian narrow bounds', () => {
  const bounds = calculateBounds([
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 },
  ]);

  expect(bounds).toEqual({ n: 0, s: 0, w: 179.999, e: -179.999 });
});

it('gives no bounds for no positions', () => {
  expect(calculateBounds([])).toBeNull();
});

it('finds the centre of bounds across the antimeridian', () => {
  expect(calculateBoundsCenter(FIJI)).toEqual({ lat: -17, lon: -179.5 });
});

it.each([
  [179.5, true],
  [-179, true],
  [0, false],
])('tests longitude %d against antimeridian bounds', (lon, expected) => {
  expect(isInsideBounds({ lat: -17, lon }, FIJI)).toBe(expected);
});
