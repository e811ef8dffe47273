import { readableColorIsBlack } from 'color2k';

import { DEFAULT_SYMBOL } from './catalogue';
import {
  FILLED_UNIT_IMAGES,
  GLYPH_IMAGES,
  OUTLINED_UNIT_IMAGES,
} from './generated-images';

/** Returns `symbol` as an SVG outline in `color`. An unknown one is a pin. */
export function buildSymbolSvg(symbol: string, color: string): string {
  const svg = GLYPH_IMAGES.get(symbol) ?? OUTLINED_UNIT_IMAGES.get(symbol);
  return svg === undefined
    ? buildSymbolSvg(DEFAULT_SYMBOL, color)
    : svg.replaceAll('currentColor', color);
}

/**
 * Returns an APP-6 unit as SVG in the colour of its affiliation, to be drawn
 * without a badge, or `null` if `symbol` is not a unit.
 */
export function findUnitSvg(symbol: string): string | null {
  return FILLED_UNIT_IMAGES.get(symbol) ?? null;
}

/** Returns black or white, whichever has more contrast on `fillColor`. */
export function selectGlyphColor(fillColor: string): string {
  return readableColorIsBlack(fillColor) ? '#000000' : '#FFFFFF';
}
