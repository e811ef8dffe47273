import type { LatLon } from '@northing/geo';
import type { TrackPoint } from '@northing/protocol';
import { format } from 'date-fns/format';

import { createId } from '@/core/create-id';
import { t } from '@/core/i18n/translate';

import type { TrackSummary } from './track';

export interface TimedPosition extends LatLon {
  readonly timeMs: number;
}

/** The unfinished track, with what is needed to judge the next fix. */
export interface Recording {
  /** Its `durationSec` is counted up to {@link getLastActivityMs}. */
  readonly track: TrackSummary;
  /** The latest point since the start or the resume. */
  readonly lastPosition: TimedPosition | null;
  readonly segmentCount: number;
  /** The previous fix, if it was dropped for the speed that it implied. */
  readonly outlier: TimedPosition | null;
}

export function buildRecording(nowMs: number): Recording {
  return {
    track: {
      id: createId(),
      name: t('tracks.defaultName', { time: format(nowMs, 'd MMM HH:mm') }),
      state: 'recording',
      startedAt: new Date(nowMs).toISOString(),
      durationSec: 0,
      distanceM: 0,
      pointCount: 0,
      resumedAtMs: nowMs,
    },
    lastPosition: null,
    segmentCount: 0,
    outlier: null,
  };
}

/** Rebuilds the recording of a stored `track` from its `lastPoint` alone. */
export function restoreRecording(
  track: TrackSummary,
  lastPoint: TrackPoint | undefined
): Recording {
  if (!lastPoint?.t) {
    return { track, lastPosition: null, segmentCount: 0, outlier: null };
  }

  const timeMs = Date.parse(lastPoint.t);
  const isSinceResume =
    track.resumedAtMs !== null && timeMs >= track.resumedAtMs;
  return {
    track,
    lastPosition: isSinceResume ? { ...lastPoint, timeMs } : null,
    segmentCount: lastPoint.segmentIndex + 1,
    outlier: null,
  };
}

/** Returns the time of the latest point or resume, or `null` during a pause. */
export function getLastActivityMs(recording: Recording): number | null {
  return recording.lastPosition?.timeMs ?? recording.track.resumedAtMs;
}

/** Returns the recording time at `timeMs`, without pauses. */
export function calculateElapsedSec(
  recording: Recording,
  timeMs: number
): number {
  const uncountedMs = timeMs - (getLastActivityMs(recording) ?? timeMs);
  // Adding whole milliseconds keeps rounding errors from accumulating.
  const countedMs = Math.round(recording.track.durationSec * 1000);
  return (countedMs + Math.max(0, uncountedMs)) / 1000;
}

export function markPaused(recording: Recording, timeMs: number): Recording {
  return {
    ...recording,
    track: {
      ...recording.track,
      state: 'paused',
      durationSec: calculateElapsedSec(recording, timeMs),
      resumedAtMs: null,
    },
    lastPosition: null,
  };
}

/** The next point starts a new segment. */
export function markResumed(recording: Recording, timeMs: number): Recording {
  return {
    ...recording,
    track: { ...recording.track, state: 'recording', resumedAtMs: timeMs },
    lastPosition: null,
  };
}
