import type { LatLon } from '@northing/geo';
import type { TrackPoint, Waypoint } from '@northing/protocol';

import type {
  ExchangeContent,
  ExchangeObject,
  ExchangeRoute,
  ExchangeTrack,
} from '../content/exchange-content';
import { splitSegments } from '../content/line-objects';
import {
  formatDecimal,
  getOutline,
  writeElement,
  writeTextElement,
  XML_DECLARATION,
} from './write-values';

/** Writes GPX 1.1, whose schema orders waypoints, routes, then tracks. */
export function writeGpx({ objects, routes, tracks }: ExchangeContent): string {
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Northing" xmlns="http://www.topografix.com/GPX/1/1" xmlns:northing="urn:northing:gpx:1">',
    ...objects.filter(({ kind }) => kind === 'point').flatMap(writePoint),
    ...routes.map(writeRoute),
    ...objects.filter(({ kind }) => kind !== 'point').map(writeShape),
    ...tracks.map(writeTrack),
    '</gpx>\n',
  ].join('\n');
}

function writePoint(point: ExchangeObject): string[] {
  const children = [
    writeTextElement('time', point.createdAt),
    writeTextElement('name', point.name),
    writeTextElement('desc', point.note),
    writeTextElement('sym', point.symbol),
    writeElement('extensions', [
      writeTextElement('northing:color', point.colour),
    ]),
  ].join('');
  return point.coords.map(
    (position) => `<wpt ${writePosition(position)}>${children}</wpt>`
  );
}

/** GPX has no lines or areas, so they are tracks that state their kind. */
function writeShape(shape: ExchangeObject): string {
  return writeElement('trk', [
    writeTextElement('name', shape.name),
    writeTextElement('desc', shape.note),
    writeElement('extensions', [
      writeTextElement('northing:kind', shape.kind),
      writeTextElement('northing:icon', shape.symbol),
      writeTextElement('northing:color', shape.colour),
      writeTextElement('northing:time', shape.createdAt),
    ]),
    writeElement(
      'trkseg',
      getOutline(shape).map((vertex) => `\n<trkpt ${writePosition(vertex)}/>`)
    ),
  ]);
}

function writeRoute({ name, waypoints }: ExchangeRoute): string {
  return writeElement('rte', [
    writeTextElement('name', name),
    ...waypoints.map(writeWaypoint),
  ]);
}

function writeWaypoint(waypoint: Waypoint): string {
  const name = writeTextElement('name', waypoint.name);
  return `\n<rtept ${writePosition(waypoint)}>${name}</rtept>`;
}

function writeTrack({ name, points }: ExchangeTrack): string {
  return writeElement('trk', [
    writeTextElement('name', name),
    ...splitSegments(points).map((segment) =>
      writeElement('trkseg', segment.map(writeTrackPoint))
    ),
  ]);
}

function writeTrackPoint(point: TrackPoint): string {
  const children = [
    writeTextElement('ele', point.alt),
    writeTextElement('time', point.t),
    writeElement('extensions', [writeTextElement('northing:hAcc', point.acc)]),
  ].join('');
  return `\n<trkpt ${writePosition(point)}>${children}</trkpt>`;
}

function writePosition({ lat, lon }: LatLon): string {
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}"`;
}
