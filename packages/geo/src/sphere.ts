import {
  normalizeAngleDeg,
  normalizeLongitude,
  toDegrees,
  toRadians,
} from './angles';
import type { LatLon } from './lat-lon';

export const EARTH_RADIUS_M = 6_371_000;

/** Returns the haversine distance between `from` and `to`. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial true bearing of the great circle, in [0, 360). */
export function calculateBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const deltaLonRad = toRadians(to.lon - from.lon);

  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);

  return normalizeAngleDeg(toDegrees(Math.atan2(east, north)));
}

interface Displacement {
  readonly bearingDeg: number;
  readonly distanceM: number;
}

/** Returns the position `distanceM` along the true bearing `bearingDeg`. */
export function calculateDestination(
  from: LatLon,
  { bearingDeg, distanceM }: Displacement
): LatLon {
  const latRad = toRadians(from.lat);
  const arcRad = distanceM / EARTH_RADIUS_M;
  const north = Math.sin(arcRad) * Math.cos(toRadians(bearingDeg));

  // Unit vector of the destination, with the x axis in the meridian of `from`.
  const x = Math.cos(latRad) * Math.cos(arcRad) - Math.sin(latRad) * north;
  const y = Math.sin(arcRad) * Math.sin(toRadians(bearingDeg));
  const z = Math.sin(latRad) * Math.cos(arcRad) + Math.cos(latRad) * north;

  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: normalizeLongitude(from.lon + toDegrees(Math.atan2(y, x))),
  };
}
