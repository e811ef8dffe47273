import { densifyLine, type LatLon, normalizeLongitude } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import type { Geometry, Position } from 'geojson';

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
  return unwrapLongitudes(densifyLine(positions));
}
