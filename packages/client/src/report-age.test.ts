import { expect, it } from 'vitest';

import { formatAge, getReportFreshness, isReporting } from './report-age';

it.each([
  ['10:05:00', 'fresh'],
  ['10:05:01', 'stale'],
  ['10:30:00', 'stale'],
  ['10:30:01', 'expired'],
])('classifies a fix from 10:00 at %s as %s', (time, expected) => {
  const freshness = getReportFreshness(
    { at: '2027-01-01T10:00:00Z' },
    Date.parse(`2027-01-01T${time}Z`)
  );

  expect(freshness).toBe(expected);
});

it.each([
  [-2000, '0 s'],
  [59_999, '59 s'],
  [7 * 60_000, '7 min'],
  [3 * 3_600_000, '3 h'],
  [50 * 3_600_000, '2 d'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it.each([
  [-300_000, true],
  [-300_001, false],
  [null, false],
])('at time 0, isReporting(%s) is %s', (fixTimeMs, expected) => {
  expect(isReporting(fixTimeMs, 0)).toBe(expected);
});
