import { buildTrackPoint } from '../../../../test/support/track-fixtures';
import { buildTrackLine, extendTrackLine } from './track-line';

const POINTS = Array.from({ length: 1200 }, (_, index) =>
  buildTrackPoint(index)
);

it('shares a point between adjacent chunks of a segment', () => {
  const [first, second] = buildTrackLine(POINTS).closedChunks;

  expect(second[0]).toBe(first.at(-1));
});

it('builds the same line point by point as at once', () => {
  expect(POINTS.reduce(extendTrackLine, buildTrackLine([]))).toEqual(
    buildTrackLine(POINTS)
  );
});

it('keeps the identity of the closed chunks when a point is added', () => {
  const line = buildTrackLine(POINTS);

  expect(extendTrackLine(line, buildTrackPoint(1200)).closedChunks).toBe(
    line.closedChunks
  );
});
