import { describe, expect, it } from 'vitest';

import { calculateLineBounds, isOverlappingBounds } from './line-bounds';

describe('calculateLineBounds', () => {
  it('includes the poleward bend of a long leg', () => {
    const bounds = calculateLineBounds([
      { lat: 60, lon: -5 },
      { lat: 60, lon: 5 },
    ]);

    expect(bounds.n).toBeCloseTo(60.0945, 3);
  });

  it('is narrow across the antimeridian', () => {
    const bounds = calculateLineBounds([
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ]);

    expect(bounds).toMatchObject({ w: 179, e: -179 });
  });
});

describe('isOverlappingBounds', () => {
  it.each([
    [{ n: 6, s: 4, w: -175, e: -160 }, true],
    [{ n: 6, s: 4, w: 160, e: 175 }, true],
    [{ n: 90, s: -90, w: -180, e: 180 }, true],
    [{ n: 6, s: 4, w: -160, e: 160 }, false],
    [{ n: 20, s: 11, w: 175, e: 176 }, false],
  ])('compares %o with a box across the antimeridian', (bounds, expected) => {
    const box = { n: 10, s: 0, w: 170, e: -170 };

    expect(isOverlappingBounds(box, bounds)).toBe(expected);
  });
});
