import {
  calculateBearingDeg,
  calculateDeclinationDeg,
  calculateDistanceM,
} from '@northing/geo';

import { buildFix } from '../../../../test/support/builders';
import { locateTarget } from './locate-target';

const SHOT_TIME = '2027-01-01T10:00:00Z';
const SHOT_TIME_MS = Date.parse(SHOT_TIME);
const SHOT_FIX = buildFix({ lat: 60, lon: 10, timeMs: SHOT_TIME_MS });
const LATER_FIX = { ...SHOT_FIX, lon: 10.002, timeMs: SHOT_TIME_MS + 31_000 };

function locateShot(readingOverrides, observerOverrides) {
  return locateTarget(
    {
      distanceM: 1000,
      azimuthDeg: 90,
      inclinationDeg: 0,
      northReference: 'true',
      at: SHOT_TIME,
      observerFix: SHOT_FIX,
      ...readingOverrides,
    },
    {
      fix: SHOT_FIX,
      timeMs: SHOT_TIME_MS,
      units: 'metric',
      ...observerOverrides,
    }
  );
}

it('adds the declination to a magnetic azimuth', () => {
  const declinationDeg = calculateDeclinationDeg({
    position: SHOT_FIX,
    timeMs: SHOT_TIME_MS,
  });

  const { value } = locateShot({ azimuthDeg: 90, northReference: 'magnetic' });

  expect(calculateBearingDeg(SHOT_FIX, value)).toBeCloseTo(90 + declinationDeg);
});

it('reduces the distance by the inclination', () => {
  const { value } = locateShot({ distanceM: 1000, inclinationDeg: -60 });

  expect(calculateDistanceM(SHOT_FIX, value)).toBeCloseTo(500);
});

it('measures from the position at the time of the shot', () => {
  const { value } = locateShot(
    { distanceM: 1000 },
    { fix: LATER_FIX, timeMs: LATER_FIX.timeMs }
  );

  expect(calculateDistanceM(SHOT_FIX, value)).toBeCloseTo(1000);
});

it('accepts a fix with an accuracy of 50 m', () => {
  const result = locateShot({}, { fix: { ...SHOT_FIX, accuracyM: 50 } });

  expect(result.isOk()).toBe(true);
});

it.each([
  ['distanceM', 'noDistance'],
  ['azimuthDeg', 'noAzimuth'],
  ['inclinationDeg', 'noInclination'],
])('rejects a reading without %s', (field, errorName) => {
  const { error } = locateShot({ [field]: null });

  expect(error.textKey).toBe(`rangeFinder.error.${errorName}`);
});

it.each([
  ['a missing fix', { fix: null }, 'noFix'],
  ['a fix older than 30 s', { timeMs: SHOT_TIME_MS + 31_000 }, 'noFix'],
  [
    'an accuracy of 51 m',
    { fix: { ...SHOT_FIX, accuracyM: 51 } },
    'inaccurateFix',
  ],
  [
    'an unknown accuracy',
    { fix: { ...SHOT_FIX, accuracyM: null } },
    'inaccurateFix',
  ],
])('rejects %s', (_, observer, errorName) => {
  const { error } = locateShot({}, observer);

  expect(error.textKey).toBe(`rangeFinder.error.${errorName}`);
});

it('rejects a shot that precedes the first fix by more than 30 s', () => {
  const { error } = locateShot(
    { observerFix: null },
    { fix: LATER_FIX, timeMs: LATER_FIX.timeMs }
  );

  expect(error.textKey).toBe('rangeFinder.error.readingBeforeFix');
});

it('states the accuracy limit in the selected units', () => {
  const { error } = locateShot(
    {},
    { fix: { ...SHOT_FIX, accuracyM: 51 }, units: 'imperial' }
  );

  expect(error.values.limit).toMatch(/^164\sft$/);
});
