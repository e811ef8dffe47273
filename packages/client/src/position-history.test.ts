import { expect, it } from 'vitest';

import { splitPositionHistory } from './position-history';

function listSegmentLengths(timesSec) {
  const positions = timesSec.map((timeSec) => ({
    at: new Date(timeSec * 1000).toISOString(),
  }));
  return splitPositionHistory(positions).map(({ length }) => length);
}

it('returns no segment for no reports', () => {
  expect(listSegmentLengths([])).toEqual([]);
});

it.each([
  ['2 minutes among 15 s reports', [0, 15, 30, 150, 165], [3, 2]],
  ['2 minutes before the latest report', [0, 15, 30, 150], [3, 1]],
  ['each side of an isolated report', [0, 15, 30, 150, 350, 365], [3, 1, 2]],
  ['a gap before a longer outage', [0, 15, 30, 230, 4000], [3, 1, 1]],
  ['gaps over the longest send interval', [0, 360, 720], [1, 1, 1]],
])('splits at %s', (_name, timesSec, expected) => {
  expect(listSegmentLengths(timesSec)).toEqual(expected);
});

it.each([
  ['reports at the longest send interval', [0, 300, 620, 920]],
  ['across one lost report', [0, 60, 120, 240, 300]],
  ['across a change of the send interval', [0, 5, 10, 130, 250, 370]],
  ['two reports of an unknown interval', [0, 300]],
])('joins %s', (_name, timesSec) => {
  expect(listSegmentLengths(timesSec)).toEqual([timesSec.length]);
});
