import { calculateLineLengthM, type LatLon } from '@northing/geo';

import type { Fix } from '@/features/location/domain/fix';

import { type Guidance, listRemainingWaypoints } from './guidance';

/** Keeps the arrival time steady through speed noise and short stops. */
const AVERAGING_TIME_CONSTANT_MS = 60_000;

/** A stationary receiver reports noise of up to about this speed. */
const MIN_MOVING_SPEED_MPS = 0.3;

export interface AverageSpeed {
  readonly speedMps: number;
  readonly timeMs: number;
}

/** Adds the speed of `fix` to the exponential moving `average`. */
export function updateAverageSpeed(
  average: AverageSpeed | null,
  { speedMps, timeMs }: Fix
): AverageSpeed | null {
  if (speedMps === null) {
    const isRecent =
      average !== null && timeMs - average.timeMs < AVERAGING_TIME_CONSTANT_MS;
    return isRecent ? average : null;
  }
  if (average === null || average.speedMps < MIN_MOVING_SPEED_MPS) {
    return { speedMps, timeMs };
  }

  const elapsedMs = Math.max(0, timeMs - average.timeMs);
  const weight = 1 - Math.exp(-elapsedMs / AVERAGING_TIME_CONSTANT_MS);
  return {
    speedMps: average.speedMps + weight * (speedMps - average.speedMps),
    timeMs,
  };
}

export function calculateRemainingDistanceM(
  guidance: Guidance,
  position: LatLon
): number {
  return calculateLineLengthM([position, ...listRemainingWaypoints(guidance)]);
}

/** Returns when `distanceM` is covered, or `null` without movement. */
export function estimateArrivalTimeMs(
  distanceM: number,
  average: AverageSpeed | null
): number | null {
  if (average === null || average.speedMps < MIN_MOVING_SPEED_MPS) return null;
  return average.timeMs + (distanceM / average.speedMps) * 1000;
}
