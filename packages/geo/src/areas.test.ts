import { describe, expect, it } from 'vitest';

import { calculateAreaM2, calculatePerimeterM, formatArea } from './areas';

function buildSquare({ lat, west, east }) {
  return [
    { lat, lon: west },
    { lat, lon: east },
    { lat: lat + 0.01, lon: east },
    { lat: lat + 0.01, lon: west },
  ];
}

/** Parses `x,y` pairs in units of 0.01°. */
function parseRing(text) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return { lat: y / 100, lon: x / 100 };
  });
}

describe('calculateAreaM2', () => {
  it.each([
    ['at the equator', { lat: 0, west: 0, east: 0.01 }, 1_236_431],
    ['in clockwise order', { lat: 0, west: 0.01, east: 0 }, 1_236_431],
    ['at 60° N', { lat: 59.995, west: 10, east: 10.01 }, 618_216],
    ['across 180°', { lat: 0, west: 179.995, east: -179.995 }, 1_236_431],
  ])('measures a square of 0.01° %s', (_name, square, expectedM2) => {
    expect(calculateAreaM2(buildSquare(square))).toBeCloseTo(expectedM2, -1);
  });

  it.each([
    ['two edges cross', '0,0 1,1 1,0 0,1'],
    ['two loops meet at a vertex', '0,0 1,1 2,2 2,0 1,1 0,2'],
    ['the closing edge crosses another', '0,0 0,2 1,0 1,2'],
  ])('returns null if %s', (_name, vertices) => {
    expect(calculateAreaM2(parseRing(vertices))).toBeNull();
  });

  it.each([
    ['is concave', '0,0 3,0 3,2 2,2 2,1 1,1 1,2 0,2', 5],
    ['repeats its first vertex', '0,0 1,0 1,1 0,1 0,0', 1],
    ['repeats a vertex', '0,0 1,0 1,0 1,1 0,1', 1],
    ['has collinear vertices', '0,0 1,0 2,0 3,0 3,1 3,2 3,3 0,3', 9],
  ])('measures a ring that %s', (_name, vertices, squareCount) => {
    expect(calculateAreaM2(parseRing(vertices)) / 1_236_431).toBeCloseTo(
      squareCount
    );
  });
});

describe('calculatePerimeterM', () => {
  it('includes the closing edge', () => {
    const ring = buildSquare({ lat: 0, west: 0, east: 0.01 });

    expect(calculatePerimeterM(ring)).toBeCloseTo(4448, 0);
  });
});

describe('formatArea', () => {
  it.each([
    [0, 'metric', '0 m²'],
    [8500, 'metric', '8,500 m²'],
    [124_000, 'metric', '12.4 ha'],
    [1_236_431, 'metric', '1.24 km²'],
    [100, 'imperial', '1,076 ft²'],
    [10_000, 'imperial', '2.47 ac'],
    [5_179_976, 'imperial', '2.00 mi²'],
    [3_429_904, 'nautical', '1.00 NM²'],
  ])('formats %d m² in %s units as %s', (areaM2, units, expected) => {
    expect(formatArea(areaM2, units)).toBe(expected);
  });
});
