import { describe, expect, it } from 'vitest';

import { formatCoordinate } from './format-coordinate';

describe('formatCoordinate', () => {
  it.each([
    ['decimal', '59.91273, 10.74609'],
    ['degrees-minutes', "N 59° 54.764' E 010° 44.765'"],
    ['mgrs', '32V NM 97641 42979'],
  ])('writes %s as %s', (format, expected) => {
    const text = formatCoordinate({ lat: 59.91273, lon: 10.74609 }, format);

    expect(text).toBe(expected);
  });

  it('keeps the zeros of an MGRS northing on the equator', () => {
    const text = formatCoordinate({ lat: 0, lon: 0 }, 'mgrs');

    expect(text).toBe('31N AA 66021 00000');
  });

  it('pads a single-digit MGRS zone', () => {
    const text = formatCoordinate({ lat: 61, lon: -150 }, 'mgrs');

    expect(text).toBe('06V UN 37781 66502');
  });

  it.each([
    [84.5, '84.50000, 10.00000'],
    [-80.5, '-80.50000, 10.00000'],
  ])('writes decimal degrees for MGRS at latitude %d', (lat, expected) => {
    expect(formatCoordinate({ lat, lon: 10 }, 'mgrs')).toBe(expected);
  });

  it('carries minutes that round to 60 into the degrees', () => {
    const position = { lat: 32.9999999, lon: -8.9999999 };

    const text = formatCoordinate(position, 'degrees-minutes');

    expect(text).toBe("N 33° 00.000' W 009° 00.000'");
  });

  it('writes no negative zero', () => {
    const text = formatCoordinate({ lat: -0.000001, lon: 0 }, 'decimal');

    expect(text).toBe('0.00000, 0.00000');
  });
});
