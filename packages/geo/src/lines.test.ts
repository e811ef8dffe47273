import { expect, it } from 'vitest';

import { calculateLineLengthM, densifyLine, simplifyLine } from './lines';

/** Crosses the antimeridian. The middle vertex is 11 m off the straight line. */
const LINE = [
  { lat: 0, lon: 179.999 },
  { lat: 0.0001, lon: -180 },
  { lat: 0, lon: -179.999 },
];

const findMaxLat = (line) => Math.max(...line.map(({ lat }) => lat));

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

it('keeps enough vertices of a parallel for arcs to follow it', () => {
  // 100 km along 60° N. One arc would pass 340 m north of the middle.
  const parallel = Array.from({ length: 181 }, (_, index) => ({
    lat: 60,
    lon: index / 100,
  }));

  const drawnLine = densifyLine(simplifyLine(parallel, 10));

  expect(findMaxLat(drawnLine)).toBeLessThan(60 + 10 / 111_195);
});

it('densifies a long edge along its great circle', () => {
  const line = densifyLine([
    { lat: 60, lon: 0 },
    { lat: 60, lon: 1.8 },
  ]);

  expect(findMaxLat(line)).toBeCloseTo(60.00306, 5);
});

it('adds no vertex to a short edge', () => {
  expect(densifyLine(LINE)).toEqual(LINE);
});
