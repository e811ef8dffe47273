import { err } from 'neverthrow';

import type { CoordinateResult } from './coordinate-error';
import { parseMgrs } from './mgrs-reference';
import { parseDegreePair } from './parse-degree-pair';
import { parseMapLink } from './parse-map-link';
import { parseUtm } from './parse-utm';

/**
 * Parses typed or pasted `text`: degrees in any notation, MGRS, UTM, a `geo:`
 * URI or a map link. Text with more than one reading is an error.
 */
export function parseCoordinate(text: string): CoordinateResult {
  const plainText = normalizeTypography(text);
  const gridText = plainText.toUpperCase().replace(/^(MGRS|USNG|UTM):? ?/, '');

  return (
    parseMapLink(plainText) ??
    parseUtm(gridText) ??
    parseDegreePair(plainText).orElse(
      (degreeError) => parseMgrs(gridText) ?? err(degreeError)
    )
  );
}

/** Maps the characters that keyboards and web pages substitute to ASCII. */
function normalizeTypography(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}
