import {
  calculateBearingDeg,
  calculateDeclinationDeg,
  calculateDestination,
  calculateDistanceM,
  formatCoordinate,
  normalizeLongitude,
  parseCoordinate,
} from '@northing/geo';
import { describe, expect, it } from 'vitest';

import { readReferenceJson } from './reference-files';

describe('MGRS', () => {
  const { forward, inverse, invalid } = readReferenceJson(
    'coordinates/mgrs.json'
  );
  const isPolar = ({ mgrs }) => /^[A-Z]/.test(mgrs);
  const isUtm = (testCase) => !isPolar(testCase);

  it.each(forward.filter(isUtm))('formats $mgrs', ({ lat, lon, mgrs }) => {
    const text = formatCoordinate({ lat, lon }, 'mgrs');

    expect(text.replaceAll(' ', '')).toBe(mgrs);
  });

  it.each(forward.filter(isPolar))('formats $mgrs in degrees', (position) => {
    expect(formatCoordinate(position, 'mgrs')).toBe(
      formatCoordinate(position, 'decimal')
    );
  });

  it.each(inverse.filter(isUtm))(
    'parses $mgrs to the cell centre',
    ({ mgrs, center, cellSizeM }) => {
      const position = parseCoordinate(mgrs)._unsafeUnwrap();

      expect(calculateDistanceM(position, center)).toBeLessThan(
        Math.max(0.25, cellSizeM / 100)
      );
    }
  );

  it.each(inverse.filter(isPolar))('rejects $mgrs as polar', ({ mgrs }) => {
    expect(parseCoordinate(mgrs)._unsafeUnwrapErr().code).toBe('polar-mgrs');
  });

  it.each(invalid)('rejects $mgrs ($category)', ({ mgrs }) => {
    expect(parseCoordinate(mgrs).isErr()).toBe(true);
  });
});

describe('sphere', () => {
  const { inverse, direct } = readReferenceJson('coordinates/sphere.json');

  it.each(inverse)('measures distance %#', ({ from, to, distanceM }) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(distanceM, 0);
  });

  it.each(inverse.filter(({ bearingDeg }) => bearingDeg !== null))(
    'measures bearing %#',
    ({ from, to, bearingDeg }) => {
      const errorDeg = calculateBearingDeg(from, to) - bearingDeg;

      expect(normalizeLongitude(errorDeg)).toBeCloseTo(0, 4);
    }
  );

  it.each(direct)('finds destination %#', ({ from, to, ...displacement }) => {
    const destination = calculateDestination(from, displacement);

    expect(calculateDistanceM(destination, to)).toBeLessThan(0.01);
  });
});

describe('typed coordinates', () => {
  const { cases } = readReferenceJson('coordinates/typed.json');

  it.each(cases.filter(({ expected }) => expected !== 'error'))(
    'parses $input',
    ({ input, expected, toleranceM }) => {
      const position = parseCoordinate(input)._unsafeUnwrap();

      expect(calculateDistanceM(position, expected)).toBeLessThan(toleranceM);
    }
  );

  it.each(cases.filter(({ expected }) => expected === 'error'))(
    'rejects $input as $cause',
    ({ input, cause }) => {
      const { code } = parseCoordinate(input)._unsafeUnwrapErr();

      expect(code).toMatch(new RegExp(`^${cause}`));
    }
  );
});

describe('declination', () => {
  const { cases } = readReferenceJson('coordinates/declination.json');

  function convertDecimalYearToMs(decimalYear) {
    const year = Math.floor(decimalYear);
    const yearLengthMs = Date.UTC(year + 1) - Date.UTC(year);
    return Date.UTC(year) + (decimalYear - year) * yearLengthMs;
  }

  it.each(cases)('matches WMM2025 at $lat, $lon', (testCase) => {
    const declinationDeg = calculateDeclinationDeg({
      position: testCase,
      timeMs: convertDecimalYearToMs(testCase.decimalYear),
      altitudeM: testCase.altitudeKm * 1000,
    });

    expect(declinationDeg).toBeCloseTo(testCase.declinationDeg, 1);
  });
});
