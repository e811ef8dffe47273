import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDistanceM } from '../sphere';
import { COORDINATE_FORMATS, formatCoordinate } from './format-coordinate';
import { parseCoordinate } from './parse-coordinate';

const OSLO = { lat: 59.91273, lon: 10.74609 };

function measureErrorM(text, expected) {
  return calculateDistanceM(parseCoordinate(text)._unsafeUnwrap(), expected);
}

describe('parseCoordinate', () => {
  it.each([
    '59.91273, 10.74609',
    '59,91273 10,74609',
    'lon 10.74609 lat 59.91273',
    '10.74609E 59.91273N',
    "N 59° 54.764' E 010° 44.765'",
    '59°54’45.8”N 10°44’45.9”E',
    '5954.764N 01044.765E',
    '\uFEFF59.91273,\u00A010.74609\r\n',
    '５９．９１２７３，１０．７４６０９',
    '32v nm 97641 42979',
    '32V 597642 6642980',
    '32N 597642 6642980',
    'geo:59.91273,10.74609;u=35',
    'Meet here https://maps.google.com/?q=59.91273%2C10.74609',
  ])('reads %j', (text) => {
    expect(measureErrorM(text, OSLO)).toBeLessThan(2);
  });

  it.each(['6V UN 37781 66502', '06V UN 37781 66502'])(
    'reads the single-digit zone of %s',
    (text) => {
      expect(measureErrorM(text, { lat: 61, lon: -150 })).toBeLessThan(1);
    }
  );

  it('applies the sign of -0 degrees to the minutes', () => {
    const position = parseCoordinate("51° 30', -0° 30'")._unsafeUnwrap();

    expect(position).toEqual({ lat: 51.5, lon: -0.5 });
  });

  it.each([
    ['', 'no-coordinate'],
    ['meet at gate 3 at 14', 'no-coordinate'],
    ['geo:0,0?q=Oslo', 'no-coordinate'],
    ['59.91273', 'incomplete'],
    ['59° 54.764', 'incomplete'],
    ['59,10', 'ambiguous'],
    ['59,9 10.7', 'ambiguous'],
    ['44.42N, 103.77', 'ambiguous'],
    ['N -33.8 E 151.2', 'ambiguous'],
    ['91.5, 100.2', 'out-of-range'],
    ["N 59° 60' E 10° 44'", 'minutes-out-of-range'],
    ['32V NM 97630 430', 'invalid-mgrs-digits'],
    ['33V NM 97630 43010', 'invalid-mgrs-square'],
    ['YZD14653888', 'polar-mgrs'],
    ['32V 597630 1643010', 'invalid-utm'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseCoordinate(text)._unsafeUnwrapErr().code).toBe(code);
  });

  it.each(COORDINATE_FORMATS)('reads back any %s text', (format) => {
    const positions = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(positions, (position) => {
        const text = formatCoordinate(position, format);

        expect(measureErrorM(text, position)).toBeLessThan(2);
      }),
      { seed: 1, numRuns: 2000 }
    );
  });

  it('does not throw for any text', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...`0123456789NSEWVM °'".,-:`),
    });

    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parseCoordinate(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 5000 }
    );
  });
});
