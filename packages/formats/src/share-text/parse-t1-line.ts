import type { LatLon } from '@northing/geo';
import {
  mapObjectSchema,
  MAX_NAME_LENGTH,
  timestampSchema,
} from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';

import {
  DEFAULT_IMPORT_SYMBOL,
  type ParsedShareObject,
  type ShareObject,
} from '../content/exchange-content';
import { isValidPosition } from '../content/source-item';
import {
  convertToSingleLine,
  normalizeText,
  truncateText,
} from '../content/text-fields';
import type { SharedPosition } from './format-share-text';
import {
  findSeparator,
  FULL_NUMBER,
  isVertexList,
  UNKNOWN_POSITION_TEXT,
} from './t1-syntax';

export type SkipReason =
  | 'unrecognized'
  | 'missing-field'
  | 'unknown-kind'
  | 'missing-name'
  | 'invalid-time'
  | 'invalid-coordinate'
  | 'out-of-range'
  | 'wrong-vertex-count'
  | 'cut-off';

interface Fields {
  readonly kind: string;
  readonly name: string;
  /** Holds the time in a `position` line. */
  readonly symbol: string;
  readonly coordinates: string;
}

const NUMBER = String.raw`\s*([+-]?\d+(?:\.\d+)?)\s*`;
const VERTEX_PATTERN = new RegExp(`^${NUMBER},${NUMBER}$`);
const FULL_START_PATTERN = new RegExp(String.raw`^${FULL_NUMBER}(?!\d)`);
const FULL_END_PATTERN = new RegExp(String.raw`,\s*${FULL_NUMBER}\d*$`);

export function parseT1Line(
  text: string
): Result<ParsedShareObject | SharedPosition, SkipReason> {
  return splitFields(text).andThen((fields) =>
    fields.kind === 'position' ? parsePosition(fields) : parseObject(fields)
  );
}

function splitFields(text: string): Result<Fields, SkipReason> {
  const separator = findSeparator(text);
  if (separator === undefined) {
    return err(isVertexList(text) ? 'cut-off' : 'unrecognized');
  }

  const [, kind = '', ...rest] = text.split(separator);
  const hasTrailingSeparator =
    rest.at(-1) === '' && isVertexList(rest.at(-2) ?? '');
  if (hasTrailingSeparator) rest.pop();
  if (rest.length < 3) return err('missing-field');

  const name = convertToSingleLine(rest.slice(0, -2).join(separator));
  if (name === '') return err('missing-name');

  const [symbol = '', coordinates = ''] = rest.slice(-2);
  return ok({
    kind: normalizeText(kind).trim().toLowerCase(),
    name,
    symbol: convertToSingleLine(symbol),
    coordinates: normalizeCoordinates(coordinates),
  });
}

/** Undoes typographic minus signs and the full stop that a keyboard appends. */
function normalizeCoordinates(text: string): string {
  return text
    .trim()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/(\.\d+)\.$/, '$1');
}

function parseObject(fields: Fields): Result<ParsedShareObject, SkipReason> {
  const kind = mapObjectSchema.shape.kind.safeParse(fields.kind).data;
  if (kind === undefined) return err('unknown-kind');

  const object: ParsedShareObject = {
    kind,
    name: truncateText(fields.name, MAX_NAME_LENGTH),
    symbol:
      truncateText(fields.symbol, MAX_NAME_LENGTH) || DEFAULT_IMPORT_SYMBOL,
    coords: [],
    ...(fields.name.length > MAX_NAME_LENGTH && { isNameShortened: true }),
  };
  if (isEmergencyWithoutPosition(fields)) return ok(object);

  return parseVertices(fields.coordinates).andThen((coords) =>
    isValidVertexCount(kind, coords.length)
      ? ok({ ...object, coords })
      : err<never, SkipReason>('wrong-vertex-count')
  );
}

function parsePosition(fields: Fields): Result<SharedPosition, SkipReason> {
  const at = timestampSchema.safeParse(fields.symbol.toUpperCase()).data;
  if (at === undefined) return err('invalid-time');

  const name = truncateText(fields.name, MAX_NAME_LENGTH);
  return parseVertices(fields.coordinates).andThen(([vertex, ...others]) =>
    vertex !== undefined && others.length === 0
      ? ok({ name, at, ...vertex })
      : err<never, SkipReason>('wrong-vertex-count')
  );
}

function parseVertices(text: string): Result<LatLon[], SkipReason> {
  if (isCutOff(text)) return err('cut-off');

  const vertices: LatLon[] = [];
  for (const vertexText of text.split(';')) {
    const match = VERTEX_PATTERN.exec(vertexText);
    if (match === null) return err('invalid-coordinate');
    vertices.push({ lat: Number(match[1]), lon: Number(match[2]) });
  }
  return vertices.every(isValidPosition) ? ok(vertices) : err('out-of-range');
}

function isCutOff(coordinates: string): boolean {
  if (coordinates === '' || coordinates.endsWith(';')) return true;
  return (
    FULL_START_PATTERN.test(coordinates) &&
    !FULL_END_PATTERN.test(coordinates) &&
    !/[^-\d.,;\s]/.test(coordinates)
  );
}

function isEmergencyWithoutPosition(fields: Fields): boolean {
  return (
    fields.kind === 'point' &&
    fields.symbol === 'emergency' &&
    ['', UNKNOWN_POSITION_TEXT].includes(fields.coordinates)
  );
}

function isValidVertexCount(kind: ShareObject['kind'], count: number): boolean {
  if (kind === 'point') return count === 1;
  return count >= (kind === 'line' ? 2 : 3);
}
