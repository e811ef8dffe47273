import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  type LatLon,
  normalizeLongitude,
} from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import type { Geometry, Position } from 'geojson';

/** A shorter leg differs from its great circle by a few metres at most. */
const MAX_STRAIGHT_LEG_DEG = 0.2;

export function convertLngLat({
  lng,
  lat,
}: {
  lng: number;
  lat: number;
}): LatLon {
  return { lat, lon: normalizeLongitude(lng) };
}

/** Returns the shape of `object`. An area of two vertices is drawn as a line. */
export function convertToGeometry({
  kind,
  coords,
}: Pick<MapObject, 'kind' | 'coords'>): Geometry {
  if (kind === 'point' || coords.length < 2) {
    return {
      type: 'MultiPoint',
      coordinates: coords.map(({ lat, lon }) => [lon, lat]),
    };
  }
  return kind === 'area' && coords.length > 2
    ? {
        type: 'Polygon',
        coordinates: [convertToPath([...coords, ...coords.slice(0, 1)])],
      }
    : { type: 'LineString', coordinates: convertToPath(coords) };
}

/** Continues beyond ±180°, so that a line takes the short way. */
export function unwrapLongitudes(positions: readonly LatLon[]): Position[] {
  let unwrappedLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => {
    unwrappedLon += normalizeLongitude(lon - unwrappedLon);
    return [unwrappedLon, lat];
  });
}

/** Follows great circles, as the phone does. */
function convertToPath(positions: readonly LatLon[]): Position[] {
  return unwrapLongitudes(
    positions.flatMap((to, index) =>
      interpolateLeg(positions[index - 1] ?? to, to)
    )
  );
}

/** Returns the positions after `from`, up to and including `to`. */
function interpolateLeg(from: LatLon, to: LatLon): LatLon[] {
  const spanDeg = Math.abs(normalizeLongitude(to.lon - from.lon));
  const stepCount = Math.min(64, Math.ceil(spanDeg / MAX_STRAIGHT_LEG_DEG));
  if (stepCount <= 1) return [to];

  const bearingDeg = calculateBearingDeg(from, to);
  const stepM = calculateDistanceM(from, to) / stepCount;
  return Array.from({ length: stepCount }, (_, index) =>
    calculateDestination(from, { bearingDeg, distanceM: stepM * (index + 1) })
  );
}
