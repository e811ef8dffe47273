import { ok, Result } from 'neverthrow';

import {
  type AngleText,
  convertAngleToDegrees,
  getStatedAxis,
  matchAngle,
} from './angle-text';
import { type CoordinateResult, rejectCoordinate } from './coordinate-error';

/** Bounds the quadratic search in {@link findAnglePairs}. */
const MAX_TEXT_LENGTH = 200;

type AnglePair = readonly [AngleText, AngleText];

/**
 * Parses a latitude and a longitude in degrees, with optional minutes and
 * seconds. `text` is accepted only if it splits into two angles in one way.
 */
export function parseDegreePair(text: string): CoordinateResult {
  if (text.length > MAX_TEXT_LENGTH) return rejectCoordinate('no-coordinate');

  const normalizedText = normalizeNotation(text);
  const [pair, ...otherPairs] = findAnglePairs(normalizedText);
  if (pair !== undefined && otherPairs.length === 0) return convertPair(pair);

  // `59,10` is either one number with a decimal comma or two integers.
  if (/^-?\d+,\d{1,3}$/.test(text)) return rejectCoordinate('ambiguous');
  if (matchAngle(normalizedText)) return rejectCoordinate('incomplete');

  const hasOnlyNotation = /^(LAT|LON|[\dNSEW°'" .,;:/+-])+$/.test(
    normalizedText
  );
  return rejectCoordinate(
    hasOnlyNotation && /\d/.test(text) ? 'ambiguous' : 'no-coordinate'
  );
}

function normalizeNotation(text: string): string {
  const normalizedText = text
    // Precedes upper-casing: in `48d51m30s`, `s` means seconds and not south.
    .replace(/(\d) ?d ?([\d.,]+) ?m ?([\d.,]+) ?s/g, `$1°$2'$3"`)
    .toUpperCase()
    .replace(/DEG(?:REES)?/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/LAT(?:ITUDE)? ?[:=]?/g, 'LAT')
    .replace(/(?:LON(?:G(?:ITUDE)?)?|LNG) ?[:=]?/g, 'LON')
    .replace(/^[([] ?| ?[)\]]?\.?$/g, '');

  const usesDecimalPoint = normalizedText.includes('.');
  return usesDecimalPoint
    ? normalizedText
    : normalizedText.replace(/\d+(?:,\d+)+/g, replaceDecimalCommas);
}

/** Converts one number, or two that a comma joins. `59,10,74` is unchanged. */
function replaceDecimalCommas(digitGroups: string): string {
  return digitGroups
    .replace(/^(\d+),(\d+)$/, '$1.$2')
    .replace(/^(\d+),(\d{3,}),(\d+),(\d{3,})$/, '$1.$2,$3.$4');
}

function findAnglePairs(text: string): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (let index = 1; index < text.length; index++) {
    const isInsideNumber = /^[\d.:+-]{2}/.test(text.slice(index - 1));
    if (isInsideNumber) continue;

    const first = matchAngle(text.slice(0, index).replace(/[ ,;/]+$/, ''));
    const second = matchAngle(text.slice(index));
    if (first && second && hasConsistentNotation(first, second)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

function hasConsistentNotation(first: AngleText, second: AngleText): boolean {
  if (first.hemisphere !== null || second.hemisphere !== null) {
    return first.hemisphere !== null && second.hemisphere !== null;
  }
  if (first.hasDegreeSign || second.hasDegreeSign) {
    return first.hasDegreeSign && second.hasDegreeSign;
  }
  return first.components.length === second.components.length;
}

function convertPair([first, second]: AnglePair): CoordinateResult {
  const firstAxis = getStatedAxis(first);
  const secondAxis = getStatedAxis(second);
  if (firstAxis !== null && firstAxis === secondAxis) {
    return rejectCoordinate('ambiguous');
  }

  const isLongitudeFirst = firstAxis === 'LON' || secondAxis === 'LAT';
  return Result.combine([
    convertAngleToDegrees(isLongitudeFirst ? second : first),
    convertAngleToDegrees(isLongitudeFirst ? first : second),
  ]).andThen(([lat, lon]) =>
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      ? ok({ lat, lon })
      : rejectCoordinate('out-of-range')
  );
}
