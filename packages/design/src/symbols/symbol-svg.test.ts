import { getContrast } from 'color2k';
import { describe, expect, it } from 'vitest';

import { AFFILIATIONS, getSymbolLabel, GLYPHS, listUnits } from './catalogue';
import { buildSymbolSvg, findUnitSvg, selectGlyphColor } from './symbol-svg';

describe('buildSymbolSvg', () => {
  it('has a distinct image for each symbol of the catalogue', () => {
    const entries = [...GLYPHS, ...AFFILIATIONS.flatMap(listUnits)];

    const images = entries.map(({ symbol }) => buildSymbolSvg(symbol, '#000'));

    expect(new Set(images).size).toBe(entries.length);
  });

  it.each(['Geocache Found', 'constructor'])('draws %s as a pin', (symbol) => {
    expect(buildSymbolSvg(symbol, '#000')).toBe(buildSymbolSvg('pin', '#000'));
  });

  it('strokes the image in the given colour', () => {
    expect(buildSymbolSvg('camp', '#FF5A48')).toContain('stroke="#FF5A48"');
  });
});

describe('findUnitSvg', () => {
  it('fills a hostile unit with red', () => {
    expect(findUnitSvg('SHGPUCI--------')).toContain('rgb(255,128,128)');
  });

  it('returns null for a glyph', () => {
    expect(findUnitSvg('camp')).toBeNull();
  });
});

describe('getSymbolLabel', () => {
  it.each([
    ['anchor', 'Anchorage'],
    ['SFGPUCI--------', 'Friendly infantry'],
    ['Geocache Found', 'Geocache Found'],
  ])('labels %s as %s', (symbol, expected) => {
    expect(getSymbolLabel(symbol)).toBe(expected);
  });
});

describe('selectGlyphColor', () => {
  it.each(['#FFFFFF', '#FFFF00', '#777777', '#FF0000', '#0E5A47', '#000000'])(
    'has a contrast of 4.5 on %s',
    (fillColor) => {
      const contrast = getContrast(selectGlyphColor(fillColor), fillColor);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    }
  );
});
