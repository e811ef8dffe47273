import type { Feature, Position } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';
import { feature as convertTopology } from 'topojson-client';
import countriesUrl from 'world-atlas/countries-50m.json?url';

import { unwrapLongitudes } from '../../../core/map/convert-geometry';

/** Loads Natural Earth's countries, which are part of the build. */
export async function loadOutlines(): Promise<SourceSpecification> {
  const topology = await (await fetch(countriesUrl)).json();
  const countries = convertTopology(topology, {
    type: 'GeometryCollection',
    geometries: topology.objects.countries.geometries,
  });
  const polygons = countries.features.flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates;
    return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
  });
  const features = polygons.map((rings): Feature => ({
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: rings.map(unwrapRing) },
    properties: {},
  }));
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

/** The atlas is spherical: its rings jump across the antimeridian. */
function unwrapRing(ring: Position[]): Position[] {
  const path = unwrapLongitudes(
    ring.map(([lon = NaN, lat = NaN]) => ({ lat, lon }))
  );
  const [startLon = 0] = path[0] ?? [];
  const [endLon = 0] = path.at(-1) ?? [];
  const isAroundPole = Math.abs(endLon - startLon) > 180;
  return isAroundPole
    ? [...path, [endLon, -90], [startLon, -90], ...path.slice(0, 1)]
    : path;
}
