import { expect, it } from 'vitest';

import { convertToTimedReport } from '../../group/domain/timed-report';
import { convertHistoryToTrack, splitLiveHistory } from './position-history';

function buildReports(...timesSec) {
  return timesSec.map((timeSec) =>
    convertToTimedReport({ at: new Date(timeSec * 1000).toISOString() })
  );
}

it('continues the live history from the last stored report', () => {
  const segments = splitLiveHistory({
    stored: buildReports(0, 15, 30),
    recent: buildReports(15, 30, 45),
  });

  expect(segments).toEqual([buildReports(30, 45)]);
});

it('detects an outage between the stored and the live reports', () => {
  const segments = splitLiveHistory({
    stored: buildReports(0, 15, 30),
    recent: buildReports(150),
  });

  expect(segments).toEqual([buildReports(30), buildReports(150)]);
});

it('starts a new track segment after a gap', () => {
  const { points } = convertHistoryToTrack('Mira', buildReports(0, 60, 7200));

  expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1]);
});
