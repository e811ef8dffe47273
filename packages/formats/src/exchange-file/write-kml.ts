import type { LatLon } from '@northing/geo';
import type { TrackPoint } from '@northing/protocol';
import { escapeText } from 'entities';

import type {
  ExchangeContent,
  ExchangeObject,
  ExchangeRoute,
  ExchangeTrack,
} from '../content/exchange-content';
import { splitSegments } from '../content/line-objects';
import {
  convertToTuple,
  formatDecimal,
  getOutline,
  padSegment,
  writeElement,
  writeTextElement,
  XML_DECLARATION,
} from './write-values';

const OUTLINE_ALPHA = 'ff';
const FILL_ALPHA = '40';
const LINE_WIDTH_PX = 3;

export function writeKml({ objects, routes, tracks }: ExchangeContent): string {
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">',
    '<Document><name>Northing</name>',
    ...objects.map(writeObject),
    ...routes.map(writeRoute),
    ...tracks.map(writeTrack),
    '</Document></kml>\n',
  ].join('\n');
}

function writeObject(object: ExchangeObject): string {
  return writeElement('Placemark', [
    writeTextElement('name', object.name),
    // Viewers render a description as HTML, so the note is escaped for it too.
    writeTextElement('description', escapeText(object.note)),
    writeElement('TimeStamp', [writeTextElement('when', object.createdAt)]),
    object.colour === null ? '' : writeStyle(object.colour),
    writeExtendedData({ 'northing-symbol': object.symbol }),
    writeObjectGeometry(object),
  ]);
}

function writeObjectGeometry(object: ExchangeObject): string {
  const coordinates = writeCoordinates(getOutline(object));
  switch (object.kind) {
    case 'point':
      return writeElement('Point', [coordinates]);
    case 'line':
      return writeLineString(coordinates);
    case 'area':
      return `<Polygon><outerBoundaryIs><LinearRing>${coordinates}</LinearRing></outerBoundaryIs></Polygon>`;
  }
}

function writeRoute({ name, waypoints }: ExchangeRoute): string {
  return writeElement('Placemark', [
    writeTextElement('name', name),
    writeExtendedData({
      'northing-kind': 'route',
      'northing-waypoints': waypoints.map((point) => point.name).join('\n'),
    }),
    writeLineString(writeCoordinates(waypoints)),
  ]);
}

function writeTrack({ name, points }: ExchangeTrack): string {
  const segments = splitSegments(points);
  // `gx:Track` needs a time for every point.
  const geometry = points.every(({ t }) => t !== null)
    ? writeElement('gx:MultiTrack', segments.map(writeTimedSegment))
    : writeElement(
        'MultiGeometry',
        segments.map(padSegment).map(writeCoordinates).map(writeLineString)
      );

  return writeElement('Placemark', [
    writeTextElement('name', name),
    writeExtendedData({ 'northing-kind': 'track' }),
    geometry,
  ]);
}

function writeTimedSegment(points: readonly TrackPoint[]): string {
  return writeElement('gx:Track', [
    ...points.map(({ t }) => `\n${writeTextElement('when', t)}`),
    ...points.map(
      (point) => `\n<gx:coord>${formatTuple(point, ' ')}</gx:coord>`
    ),
  ]);
}

function writeLineString(coordinates: string): string {
  return `<LineString><tessellate>1</tessellate>${coordinates}</LineString>`;
}

function writeCoordinates(vertices: readonly LatLon[]): string {
  const tuples = vertices.map((vertex) => formatTuple(vertex, ','));
  return `<coordinates>${tuples.join('\n')}</coordinates>`;
}

function formatTuple(vertex: LatLon, separator: string): string {
  return convertToTuple(vertex).map(formatDecimal).join(separator);
}

function writeStyle(colour: string): string {
  const bgr = colour.replace(/^#(..)(..)(..)$/, '$3$2$1');
  const outline = writeTextElement('color', OUTLINE_ALPHA + bgr);
  return writeElement('Style', [
    writeElement('IconStyle', [outline]),
    writeElement('LineStyle', [
      outline,
      writeTextElement('width', LINE_WIDTH_PX),
    ]),
    writeElement('PolyStyle', [writeTextElement('color', FILL_ALPHA + bgr)]),
  ]);
}

function writeExtendedData(values: Readonly<Record<string, string>>): string {
  return writeElement(
    'ExtendedData',
    Object.entries(values).map(
      ([name, value]) =>
        `<Data name="${name}">${writeTextElement('value', value)}</Data>`
    )
  );
}
