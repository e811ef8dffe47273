import { expect, it } from 'vitest';

import { convertToGeometry } from './convert-geometry';

it('draws a line across the antimeridian the short way', () => {
  const coords = [
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 },
  ];

  const { coordinates } = convertToGeometry({ kind: 'line', coords });

  expect(coordinates[1][0]).toBeCloseTo(180.001, 6);
});

it('bends a long leg along its great circle', () => {
  const coords = [
    { lat: 60, lon: 0 },
    { lat: 60, lon: 10 },
  ];

  const { coordinates } = convertToGeometry({ kind: 'line', coords });

  expect(Math.max(...coordinates.map(([, lat]) => lat))).toBeCloseTo(60.094, 2);
});
