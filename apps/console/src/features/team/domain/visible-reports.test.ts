import { expect, it } from 'vitest';

import { findNearestReport, groupReportsByFreshness } from './visible-reports';

it('groups the reports that are at most 30 minutes old', () => {
  const [fresh, stale, expired] = [4, 6, 31].map((ageMinutes) => ({
    timeMs: -ageMinutes * 60_000,
  }));

  const groups = groupReportsByFreshness([fresh, stale, expired, undefined], 0);

  expect(groups).toEqual({ fresh: [fresh], stale: [stale] });
});

it('finds the nearest report across the antimeridian', () => {
  const reports = [
    { lat: 0, lon: 179.9 },
    { lat: 0, lon: -179.999 },
  ];

  expect(findNearestReport(reports, { lat: 0, lon: 179.999 })).toBe(reports[1]);
});
