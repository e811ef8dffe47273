import { buildFix } from '../../../../test/support/builders';
import { getPositionAt } from '../../../../test/support/track-fixtures';
import { appendFix } from './append-fix';
import { buildRecording } from './recording';

/** Returns each fix's segment, or `null` if it is dropped. Time starts at 0. */
function listSegmentIndexes(samples) {
  let recording = buildRecording(0);
  return samples.map(({ timeSec, distanceM = 0, accuracyM = 8 }) => {
    const result = appendFix(
      recording,
      buildFix({
        ...getPositionAt(distanceM),
        timeMs: timeSec * 1000,
        accuracyM,
      })
    );
    recording = result.recording;
    return result.point?.segmentIndex ?? null;
  });
}

it.each([
  [30, 0],
  [30.1, null],
  [null, null],
])('maps accuracyM %s to segment %s', (accuracyM, expected) => {
  expect(listSegmentIndexes([{ timeSec: 1, accuracyM }])).toEqual([expected]);
});

it('drops a single fix that is 20 km away', () => {
  expect(
    listSegmentIndexes([
      { timeSec: 0 },
      { timeSec: 5, distanceM: 20_000 },
      { timeSec: 10, distanceM: 12 },
    ])
  ).toEqual([0, null, 0]);
});

it('starts a segment when a second fix confirms a jump', () => {
  expect(
    listSegmentIndexes([
      { timeSec: 0 },
      { timeSec: 5, distanceM: 20_000 },
      { timeSec: 10, distanceM: 20_006 },
    ])
  ).toEqual([0, null, 1]);
});

it('drops a fix dated before the start', () => {
  expect(
    listSegmentIndexes([
      { timeSec: -600, distanceM: 2000 },
      { timeSec: 1 },
      { timeSec: 2 },
    ])
  ).toEqual([null, 0, 0]);
});

it('drops a duplicate', () => {
  expect(listSegmentIndexes([{ timeSec: 1 }, { timeSec: 1 }])).toEqual([
    0,
    null,
  ]);
});

it.each([
  [299, 0],
  [300, 1],
])('puts a fix after a gap of %d s in segment %d', (timeSec, expected) => {
  expect(listSegmentIndexes([{ timeSec: 0 }, { timeSec }])).toEqual([
    0,
    expected,
  ]);
});
