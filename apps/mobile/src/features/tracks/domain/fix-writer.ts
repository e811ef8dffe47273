import type { TrackPoint } from '@northing/protocol';
import { ok } from 'neverthrow';

import type { Clock } from '@/core/clock/clock';
import type { AppResult } from '@/core/errors/app-error';
import type { Fix } from '@/features/location/domain/fix';

import { appendFix, isClockSetBack } from './append-fix';
import type { ClosedInterval } from './closed-interval';
import { markResumed, type Recording } from './recording';
import type { RecordingStore } from './recording-store';
import type { TracksStore } from './tracks-store';

interface FixWriter {
  readonly saveFix: (recording: Recording, fix: Fix) => AppResult;
  /** Extends the track of `interval`, which is paused or finished by now. */
  readonly saveLateFix: (interval: ClosedInterval, fix: Fix) => AppResult;
}

export function createFixWriter(
  { store, saveRecording }: RecordingStore,
  { tracks, clock }: { readonly tracks: TracksStore; readonly clock: Clock }
): FixWriter {
  async function saveFix(previous: Recording, fix: Fix): AppResult {
    const nowMs = Math.max(clock.now(), fix.timeMs);
    const { recording, point } = appendFix(
      isClockSetBack(previous, nowMs) ? markResumed(previous, nowMs) : previous,
      fix
    );
    if (point !== null) return saveRecording(recording, point);

    store.setState({ recording });
    return ok();
  }

  async function saveLatePoint(
    { track: { id, distanceM, pointCount }, segmentCount }: Recording,
    point: TrackPoint
  ): AppResult {
    const { recording } = store.getState();
    if (recording?.track.id === id) {
      const track = { ...recording.track, distanceM, pointCount };
      return saveRecording({ ...recording, track, segmentCount }, point);
    }
    const track = tracks.store.getState().tracksById.get(id);
    if (track === undefined) return ok();
    return tracks.saveTrack({ ...track, distanceM, pointCount }, [point]);
  }

  async function saveLateFix(interval: ClosedInterval, fix: Fix): AppResult {
    const { recording, point } = appendFix(interval.recording, fix);
    const result = point ? await saveLatePoint(recording, point) : ok();
    return result.map(() =>
      store.setState({ closedInterval: { ...interval, recording } })
    );
  }

  return { saveFix, saveLateFix };
}
