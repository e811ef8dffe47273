import { expect, it } from 'vitest';

import { calculateLegOffset } from './cross-track';

// 0.001° of a great circle is 111.2 m.
const EASTWARD_LEG = { from: { lat: 0, lon: 0 }, to: { lat: 0, lon: 0.01 } };

it.each([
  ['right', -0.001, 111.2],
  ['left', 0.001, -111.2],
])('signs a cross-track error to the %s', (_side, lat, expectedM) => {
  const offset = calculateLegOffset({ lat, lon: 0.005 }, EASTWARD_LEG);

  expect(offset.crossTrackM).toBeCloseTo(expectedM, 1);
});

it.each([
  ['behind the start', -0.001, -111.2],
  ['beyond the end', 0.02, 2223.9],
])('measures the along-track distance %s', (_location, lon, expectedM) => {
  const offset = calculateLegOffset({ lat: 0.001, lon }, EASTWARD_LEG);

  expect(offset.alongTrackM).toBeCloseTo(expectedM, 1);
});

it('follows a leg across the antimeridian', () => {
  const leg = { from: { lat: 0, lon: 179.999 }, to: { lat: 0, lon: -179.99 } };

  const offset = calculateLegOffset({ lat: -0.001, lon: -179.999 }, leg);

  expect(offset).toEqual({
    crossTrackM: expect.closeTo(111.2, 1),
    alongTrackM: expect.closeTo(222.4, 1),
  });
});
