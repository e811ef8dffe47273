import { expect, it } from 'vitest';

import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
} from './sphere';

it('measures a line across the antimeridian the short way', () => {
  const distanceM = calculateDistanceM(
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 }
  );

  expect(Math.round(distanceM)).toBe(222);
});

// Expected values are from GeographicLib: `GeodSolve -e 6371000 0`.
it('calculates the initial bearing', () => {
  const bearingDeg = calculateBearingDeg(
    { lat: 68.8558898, lon: -85.8175788 },
    { lat: 68.8557448, lon: -85.8179334 }
  );

  expect(bearingDeg).toBeCloseTo(221.41689, 4);
});

it('calculates the destination 1000 m due east', () => {
  const destination = calculateDestination(
    { lat: 59.91273, lon: 10.74609 },
    { bearingDeg: 90, distanceM: 1000 }
  );

  expect(destination).toEqual({
    lat: expect.closeTo(59.9127287818, 8),
    lon: expect.closeTo(10.764029126, 8),
  });
});
