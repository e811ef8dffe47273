import { err, fromThrowable } from 'neverthrow';

import type { ContentBuilder } from '../content/content-builder';
import type { SourceVertex } from '../content/source-item';
import {
  convertFeature,
  type SourceFeature,
  type SourceGeometry,
} from './convert-feature';
import { decodeTextInSteps } from './decode-text';
import { rejectFile } from './exchange-file-error';
import {
  documentSchema,
  featureSchema,
  type GeoJsonDocument,
  type GeoJsonFeature,
  type GeoJsonGeometry,
  type GeoJsonPosition,
} from './geojson-schemas';
import { type ParseSteps, scaleProgress, visitInSteps } from './parse-steps';
import {
  convertEpochTime,
  parseColour,
  parseNumber,
  parseTime,
} from './parse-values';

/** WGS 84, and ETRS89 and NAD83, which are within about 2 m of it. */
const SUPPORTED_CRS_PATTERN = /CRS:?84|\b(?:4326|4979|4258|4269)\b/i;

/** The progress at which the text is decoded, and the features remain. */
const DECODED_TEXT_FRACTION = 0.1;

/** A smaller fourth value of a position is a measure, such as a distance. */
const MIN_POSITION_TIME_MS = Date.UTC(1980, 0);

const parseJson = fromThrowable((text: string): unknown => JSON.parse(text));

/** Adds a GeoJSON feature collection, feature or bare geometry. */
export function* readGeoJsonInSteps(
  bytes: Uint8Array,
  builder: ContentBuilder
): ParseSteps<void> {
  const chunks: string[] = [];
  const decoded = yield* scaleProgress(
    decodeTextInSteps(bytes, (text) => chunks.push(text)),
    [0, DECODED_TEXT_FRACTION]
  );
  if (decoded.isErr()) return err(decoded.error);

  const json = parseJson(chunks.join(''));
  if (json.isErr()) return rejectFile('invalid-json');

  const document = documentSchema.safeParse(json.value).data;
  if (document === undefined) return rejectFile('unknown-format');
  if (!hasSupportedCrs(document)) return rejectFile('unsupported-projection');

  const steps = visitInSteps(listFeatures(document), (value) =>
    addFeature(featureSchema.parse(value), builder)
  );
  return yield* scaleProgress(steps, [DECODED_TEXT_FRACTION, 1]);
}

function addFeature(feature: GeoJsonFeature, builder: ContentBuilder): void {
  for (const item of convertFeature(readFeature(feature)))
    builder.addItem(item);
  builder.addWarning(
    'polygon-hole',
    feature.geometry.flatMap(listHoles).length
  );
}

function hasSupportedCrs({ crs }: GeoJsonDocument): boolean {
  if (!crs) return true;
  return SUPPORTED_CRS_PATTERN.test(findText(crs.properties, ['name', 'code']));
}

function listFeatures(document: GeoJsonDocument): unknown[] {
  if (document.type === 'FeatureCollection') return document.features ?? [];
  return [document.type === 'Feature' ? document : { geometry: document }];
}

function readFeature({ geometry, properties }: GeoJsonFeature): SourceFeature {
  const getText = (...keys: string[]) => findText(properties, keys);
  const times = readTimes(properties);
  return {
    name: getText('name', 'title', 'Name', 'NAME'),
    symbol: getText('marker-symbol', 'symbol', 'sym'),
    note: getText('description', 'desc', 'note', 'Description'),
    pointColour: parseColour(getText('marker-color', 'color', 'colour')),
    lineColour: parseColour(getText('stroke', 'fill', 'color', 'colour')),
    createdAt: parseTime(getText('time')),
    geometries: geometry.flatMap((part) => readGeometry(part, times)),
    declaredKind: getText('northing-kind'),
    waypointNames: convertToList(properties['northing-waypoints']).map(
      convertToText
    ),
  };
}

/** Returns the times of each line, from either property that converters use. */
function readTimes(properties: GeoJsonFeature['properties']): string[][] {
  const { coordTimes, coordinateProperties: nested } = properties;
  const hasNestedTimes = nested instanceof Object && 'times' in nested;
  const times = convertToList(hasNestedTimes ? nested.times : coordTimes);
  const lines = Array.isArray(times[0]) ? times : [times];
  return lines.map((line) => convertToList(line).map(convertToText));
}

function readGeometry(
  { type, coordinates }: GeoJsonGeometry,
  times: readonly string[][]
): SourceGeometry[] {
  switch (type) {
    case 'Point':
      return [readPoint(coordinates)];
    case 'MultiPoint':
      return coordinates.map(readPoint);
    case 'LineString':
      return [readLine(coordinates, times[0])];
    case 'MultiLineString':
      return coordinates.map((line, index) => readLine(line, times[index]));
    case 'Polygon':
      return [readPolygon(coordinates)];
    case 'MultiPolygon':
      return coordinates.map(readPolygon);
  }
}

function listHoles({ type, coordinates }: GeoJsonGeometry): unknown[] {
  if (type === 'Polygon') return coordinates.slice(1);
  if (type !== 'MultiPolygon') return [];
  return coordinates.flatMap((rings) => rings.slice(1));
}

function readPoint(position: GeoJsonPosition): SourceGeometry {
  return { kind: 'point', vertices: [readVertex(position)] };
}

function readPolygon([outerRing = []]: GeoJsonPosition[][]): SourceGeometry {
  return {
    kind: 'area',
    vertices: outerRing.map((position) => readVertex(position)),
  };
}

function readLine(
  positions: readonly GeoJsonPosition[],
  times: readonly string[] = []
): SourceGeometry {
  const vertices = positions.map((position, index) =>
    readVertex(position, times[index])
  );
  return { kind: vertices.some(({ t }) => t) ? 'track' : 'line', vertices };
}

function readVertex(position: GeoJsonPosition, time = ''): SourceVertex {
  const [lon, lat, alt, timeMs] = position.map((value) =>
    typeof value === 'string' ? parseNumber(value) : value
  );
  const hasTime = typeof timeMs === 'number' && timeMs >= MIN_POSITION_TIME_MS;
  return {
    lat: lat ?? NaN,
    lon: lon ?? NaN,
    alt,
    t: parseTime(time) ?? (hasTime ? convertEpochTime(timeMs) : null),
  };
}

function findText(
  properties: GeoJsonFeature['properties'],
  keys: readonly string[]
): string {
  return keys.map((key) => convertToText(properties[key])).find(Boolean) ?? '';
}

function convertToText(value: unknown): string {
  const isText = typeof value === 'string' || typeof value === 'number';
  return isText ? String(value).trim() : '';
}

function convertToList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}
