import { isFixImprovement } from './emergency-accuracy';

/** The fix of each test is 1,112 m north of this. */
const POSITION = { lat: 60, lon: 10 };

it.each([
  { fixAccuracyM: 3000, position: undefined, accuracyM: null, expected: true },
  { fixAccuracyM: 3000, position: POSITION, accuracyM: null, expected: false },
  { fixAccuracyM: 1000, position: POSITION, accuracyM: null, expected: true },
  { fixAccuracyM: 1000, position: POSITION, accuracyM: 1500, expected: false },
  { fixAccuracyM: 1000, position: POSITION, accuracyM: 2000, expected: true },
  { fixAccuracyM: 50, position: POSITION, accuracyM: 60, expected: true },
])(
  'returns $expected for a fix of $fixAccuracyM m after $position of $accuracyM m',
  ({ fixAccuracyM, position, accuracyM, expected }) => {
    const fix = { lat: 60.01, lon: 10, accuracyM: fixAccuracyM };

    expect(isFixImprovement(fix, { position, accuracyM })).toBe(expected);
  }
);
