import { expect, it } from 'vitest';

import { summarizeReport } from './describe-report';

const REPORT = { speed: 1.2, heading: null, batteryPercent: 4 };

it.each([
  ['fresh', '4.3 km/h · 4%'],
  ['stale', 'Battery was at 4%'],
  ['expired', 'Last known position'],
])('summarizes a report that is %s as %j', (freshness, expected) => {
  const summary = summarizeReport(REPORT, { freshness, units: 'metric' });

  expect(summary).toBe(expected);
});

it('names the member who relayed a report', () => {
  const summary = summarizeReport(
    { ...REPORT, relayedBy: 'Robin' },
    { freshness: 'fresh', units: 'metric' }
  );

  expect(summary).toBe('Sent by SMS, relayed by Robin');
});
