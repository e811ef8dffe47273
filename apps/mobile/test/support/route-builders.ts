import { calculateDestination } from '@northing/geo';

import { OSLO } from './builders';

/** Returns the position `eastM` east and `northM` north of `OSLO`. */
export function buildPosition(eastM, northM) {
  return calculateDestination(
    calculateDestination(OSLO, { bearingDeg: 0, distanceM: northM }),
    { bearingDeg: 90, distanceM: eastM }
  );
}

/** Runs 1 km north from `OSLO`, and then 1 km east. */
export function buildRoute(overrides = {}) {
  return {
    id: 'ridge-id',
    name: 'Ridge',
    waypoints: [
      { ...buildPosition(0, 0), name: 'Gate' },
      { ...buildPosition(0, 1000), name: 'Saddle' },
      { ...buildPosition(1000, 1000), name: 'Hut' },
    ],
    createdAt: '2027-01-01T10:00:00.000Z',
    ...overrides,
  };
}

/** Returns `count` unnamed waypoints, 2 m apart, north of the origin. */
export function buildWaypoints(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...buildPosition(0, 100 + index * 2),
    name: '',
  }));
}
