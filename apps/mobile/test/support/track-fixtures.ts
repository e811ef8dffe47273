import { calculateDestination } from '@northing/geo';

import { OSLO } from './builders';

/** Returns the position `distanceM` north of the default fix. */
export function getPositionAt(distanceM) {
  return calculateDestination(OSLO, { bearingDeg: 0, distanceM });
}

export function buildTrackPoint(distanceM, overrides = {}) {
  return {
    ...getPositionAt(distanceM),
    alt: null,
    t: null,
    acc: null,
    segmentIndex: 0,
    ...overrides,
  };
}

export function readStoredTracks(device) {
  return device.sqlConnection.getAllAsync('SELECT * FROM tracks', []);
}

export function readStoredPoints(device) {
  return device.sqlConnection.getAllAsync('SELECT * FROM trackPoints', []);
}
