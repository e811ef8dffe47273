import { expect, it } from 'vitest';

import { ClockSynchronizer } from './clock-synchronizer';

const NOW_MS = Date.parse('2027-01-01T10:00:00Z');

async function applyHeartbeats(samplesMs) {
  let offsetMs = 0;
  const synchronizer = new ClockSynchronizer(
    { now: () => NOW_MS },
    {
      getOffsetMs: () => offsetMs,
      setOffsetMs: (newOffsetMs) => {
        offsetMs = newOffsetMs;
      },
    }
  );
  for (const sampleMs of samplesMs) {
    await synchronizer.handleHeartbeat(
      new Date(NOW_MS + sampleMs).toISOString()
    );
  }
  return offsetMs;
}

it.each([
  ['adopts the first heartbeat of a socket', [60_000], 60_000],
  ['ignores network jitter', [400, -300], 0],
  ['ignores heartbeats that waited in a buffer', [0, -60_000, -40_000], 0],
  ['adopts a change that two heartbeats confirm', [0, 60_000, 60_000], 60_000],
])('%s', async (_title, samplesMs, expectedOffsetMs) => {
  expect(await applyHeartbeats(samplesMs)).toBe(expectedOffsetMs);
});
