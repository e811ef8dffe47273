import { calculateDestination } from '@northing/geo';

const ORIGIN = { lat: 59.91273, lon: 10.74609 };

/** Returns the position `distanceM` north of the default fix. */
export function getPositionAt(distanceM) {
  return calculateDestination(ORIGIN, { bearingDeg: 0, distanceM });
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
