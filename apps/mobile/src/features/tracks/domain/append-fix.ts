import { calculateDistanceM } from '@northing/geo';
import type { TrackPoint } from '@northing/protocol';

import { type Fix, isInFuture } from '@/features/location/domain/fix';

import {
  calculateElapsedSec,
  getLastActivityMs,
  type Recording,
  type TimedPosition,
} from './recording';

const MAX_ACCURACY_M = 30;

/** Faster than any car, boat or helicopter. */
const MAX_SPEED_MPS = 150;

/** This long without a point starts a new segment. */
export const SEGMENT_GAP_MS = 5 * 60_000;

interface AppendResult {
  readonly recording: Recording;
  /** `null` if the fix is dropped. */
  readonly point: TrackPoint | null;
}

/** Applies the track's filters and segment rules to `fix`. */
export function appendFix(recording: Recording, fix: Fix): AppendResult {
  if (!isFixAccurate(fix) || !isFixNew(recording, fix)) {
    return { recording, point: null };
  }
  if (isSingleOutlier(recording, fix)) {
    return { recording: { ...recording, outlier: fix }, point: null };
  }

  const { track, lastPosition } = recording;
  const isJoined = lastPosition !== null && canJoin(lastPosition, fix);
  const legDistanceM = isJoined ? calculateDistanceM(lastPosition, fix) : 0;
  const segmentCount = recording.segmentCount + (isJoined ? 0 : 1);
  return {
    recording: {
      track: {
        ...track,
        durationSec: calculateElapsedSec(recording, fix.timeMs),
        distanceM: track.distanceM + legDistanceM,
        pointCount: track.pointCount + 1,
      },
      lastPosition: fix,
      segmentCount,
      outlier: null,
    },
    point: convertToPoint(fix, segmentCount - 1),
  };
}

/** An unknown accuracy fails: iOS reports an invalid position that way. */
export function isFixAccurate({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

/** After the clock is set back, every fix would be dropped as too old. */
export function isClockSetBack(recording: Recording, nowMs: number): boolean {
  return isInFuture(getLastActivityMs(recording) ?? nowMs, nowMs);
}

function isFixNew({ track, lastPosition }: Recording, fix: Fix): boolean {
  if (lastPosition !== null) return fix.timeMs > lastPosition.timeMs;
  return track.resumedAtMs !== null && fix.timeMs >= track.resumedAtMs;
}

/** A jump that the next fix confirms is real, and starts a new segment. */
function isSingleOutlier(
  { lastPosition, outlier }: Recording,
  fix: Fix
): boolean {
  if (lastPosition === null || isSpeedPlausible(lastPosition, fix))
    return false;
  return outlier === null || !isSpeedPlausible(outlier, fix);
}

function canJoin(from: TimedPosition, to: TimedPosition): boolean {
  return to.timeMs - from.timeMs < SEGMENT_GAP_MS && isSpeedPlausible(from, to);
}

function isSpeedPlausible(from: TimedPosition, to: TimedPosition): boolean {
  const intervalSec = (to.timeMs - from.timeMs) / 1000;
  return calculateDistanceM(from, to) <= MAX_SPEED_MPS * intervalSec;
}

function convertToPoint(fix: Fix, segmentIndex: number): TrackPoint {
  return {
    lat: fix.lat,
    lon: fix.lon,
    alt: fix.altitudeM,
    t: new Date(fix.timeMs).toISOString(),
    acc: fix.accuracyM,
    segmentIndex,
  };
}
