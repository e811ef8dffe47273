import { type LatLon, parseCoordinate } from '@northing/geo';

import {
  DEFAULT_IMPORT_SYMBOL,
  type ParsedShareObject,
} from '../content/exchange-content';

/** A coordinate or map links, with the sentences around them. */
const MAX_TEXT_LENGTH = 2000;

const LINK_PATTERN = /(?:https?:\/\/|\bgeo:)\S+/gi;

/** Returns a point for each map link in `text`, or else for its coordinate. */
export function parsePlainPoints(text: string): ParsedShareObject[] {
  if (text.length > MAX_TEXT_LENGTH) return [];

  const linkedPositions = findLinks(text).flatMap(parsePositions);
  // Map apps share a short link, which has no coordinate, below the coordinate.
  const positions =
    linkedPositions.length > 0
      ? linkedPositions
      : parsePositions(text.replace(LINK_PATTERN, ''));

  return positions.map((position) => ({
    kind: 'point',
    name: 'Imported point',
    symbol: DEFAULT_IMPORT_SYMBOL,
    coords: [position],
  }));
}

export function findLinks(text: string): string[] {
  return text.match(LINK_PATTERN) ?? [];
}

function parsePositions(text: string): LatLon[] {
  const result = parseCoordinate(text);
  return result.isOk() ? [result.value] : [];
}
