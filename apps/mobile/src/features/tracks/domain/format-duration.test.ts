import { formatDuration } from './format-duration';

it.each([
  [0, '00:00'],
  [59.9, '00:59'],
  [1800, '30:00'],
  [3600, '1:00:00'],
  [100_000, '27:46:40'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
