import { estimateArrivalTimeMs, updateAverageSpeed } from './arrival-estimate';

const WALKING_AVERAGE = { speedMps: 1.2, timeMs: 0 };

it('barely changes the average speed for one noisy fix', () => {
  const fix = { speedMps: 4, timeMs: 1000 };

  const average = updateAverageSpeed(WALKING_AVERAGE, fix);

  expect(average.speedMps).toBeCloseTo(1.25, 2);
});

it('discards the average after a minute without a reported speed', () => {
  const fix = { speedMps: null, timeMs: 60_000 };

  expect(updateAverageSpeed(WALKING_AVERAGE, fix)).toBeNull();
});

it('estimates no arrival time while stationary', () => {
  expect(estimateArrivalTimeMs(500, { speedMps: 0.1, timeMs: 0 })).toBeNull();
});
