import type {
  ExchangeContent,
  ExchangeObject,
  ExchangeRoute,
  ExchangeTrack,
} from '../content/exchange-content';
import { splitSegments } from '../content/line-objects';
import type { GeoJsonGeometry } from './geojson-schemas';
import { convertToTuple, getOutline, padSegment } from './write-values';

/** Writes a feature collection with simplestyle properties, one feature a line. */
export function writeGeoJson(content: ExchangeContent): string {
  const features = [
    ...content.objects.map(writeObject),
    ...content.routes.map(writeRoute),
    ...content.tracks.map(writeTrack),
  ];
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}

function writeObject(object: ExchangeObject): string {
  const colourKey = object.kind === 'point' ? 'marker-color' : 'stroke';
  return writeFeature(buildGeometry(object), {
    name: object.name,
    description: object.note,
    time: object.createdAt,
    'marker-symbol': object.symbol,
    [colourKey]: object.colour,
  });
}

function buildGeometry(object: ExchangeObject): GeoJsonGeometry {
  const positions = getOutline(object).map(convertToTuple);
  switch (object.kind) {
    case 'point':
      return { type: 'Point', coordinates: positions[0] ?? [] };
    case 'line':
      return { type: 'LineString', coordinates: positions };
    case 'area':
      return { type: 'Polygon', coordinates: [positions] };
  }
}

function writeRoute({ name, waypoints }: ExchangeRoute): string {
  return writeFeature(
    { type: 'LineString', coordinates: waypoints.map(convertToTuple) },
    {
      name,
      'northing-kind': 'route',
      'northing-waypoints': waypoints.map((waypoint) => waypoint.name),
    }
  );
}

function writeTrack({ name, points }: ExchangeTrack): string {
  const segments = splitSegments(points).map(padSegment);
  return writeFeature(
    {
      type: 'MultiLineString',
      coordinates: segments.map((segment) => segment.map(convertToTuple)),
    },
    {
      name,
      'northing-kind': 'track',
      coordinateProperties: {
        times: segments.map((segment) => segment.map(({ t }) => t)),
      },
    }
  );
}

function writeFeature(
  geometry: GeoJsonGeometry,
  properties: { readonly name: string } & Readonly<Record<string, unknown>>
): string {
  // GIS programs label a feature by `name`, and CalTopo by `title`.
  return JSON.stringify({
    type: 'Feature',
    properties: { title: properties.name, ...properties },
    geometry,
  });
}
