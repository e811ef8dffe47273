import type { LatLon } from '@northing/geo';

import type { ShareObject } from '../content/exchange-content';
import { convertToSingleLine } from '../content/text-fields';
import { calculateChecksum, CHECKSUM_PREFIX } from './checksums';
import { DECIMAL_COUNT, UNKNOWN_POSITION_TEXT } from './t1-syntax';

export interface SharedPosition extends LatLon {
  readonly name: string;
  /** The time of the fix, in ISO 8601 UTC. */
  readonly at: string;
}

/** Writes one `T1|kind|name|symbol|lat,lon;…` line for each object. */
export function formatShareText(objects: readonly ShareObject[]): string {
  return objects.map(formatObjectLine).join('\n');
}

/** `formatShareText` with a checksum comment before each line and area. */
export function formatCheckedShareText(
  objects: readonly ShareObject[]
): string {
  return objects.map(formatCheckedObject).join('\n');
}

function formatCheckedObject(object: ShareObject): string {
  const line = formatObjectLine(object);
  if (object.kind === 'point') return line;
  return `${CHECKSUM_PREFIX}${calculateVertexChecksum(object.coords)}\n${line}`;
}

/** Covers no name, symbol or separator, because operators change those. */
export function calculateVertexChecksum(vertices: readonly LatLon[]): string {
  return calculateChecksum(formatVertices(vertices));
}

export function formatObjectLine(object: ShareObject): string {
  const name = convertToSingleLine(object.name);
  const symbol = convertToSingleLine(object.symbol.replaceAll('|', ' '));
  const coords = formatVertices(object.coords);
  return `T1|${object.kind}|${name}|${symbol}|${coords || UNKNOWN_POSITION_TEXT}`;
}

/** Writes a `position` line, and a comment for a recipient without the app. */
export function formatPositionText(
  position: SharedPosition,
  accuracyM: number | null
): string {
  const name = convertToSingleLine(position.name);
  const time = new Date(position.at).toISOString().replace(/\.\d+Z$/, 'Z');
  return [
    `T1|position|${name}|${time}|${formatVertex(position)}`,
    formatPositionComment(position, accuracyM),
  ].join('\n');
}

/** Writes the coordinate, the accuracy and a map link as a `#` line. */
export function formatPositionComment(
  position: LatLon,
  accuracyM: number | null
): string {
  const vertex = formatVertex(position);
  // One character outside GSM-7, such as ± or °, halves the capacity of an SMS.
  const accuracy = accuracyM === null ? '' : ` (+/-${Math.ceil(accuracyM)} m)`;
  return `# ${vertex.replace(',', ', ')}${accuracy} https://maps.google.com/?q=${vertex}`;
}

function formatVertices(vertices: readonly LatLon[]): string {
  return vertices.map(formatVertex).join(';');
}

function formatVertex({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

function formatDegrees(degrees: number): string {
  const text = degrees.toFixed(DECIMAL_COUNT);
  return text === '-0.00000' ? '0.00000' : text;
}
