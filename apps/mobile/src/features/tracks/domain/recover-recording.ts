import { catchAsError } from '@/core/errors/app-error';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';

import { restoreRecording } from './recording';
import {
  IDLE_STATE,
  type RecorderState,
  type RecordingStoreDependencies,
} from './recording-store';
import type { TrackSummary } from './track';

interface RecoveryDependencies extends RecordingStoreDependencies {
  readonly location: LocationFeature;
  readonly toasts: Toasts;
}

/**
 * Returns the recorder's state for a `track` that an earlier process left
 * unfinished. A background launch shows that the system still delivers fixes,
 * so recording continues. Any other launch pauses it at its last point.
 */
export async function recoverRecording(
  track: TrackSummary,
  { repository, database, location, toasts }: RecoveryDependencies
): Promise<RecorderState> {
  const [lastPoint] = await repository.listPoints(
    track.id,
    track.pointCount - 1
  );
  if (track.state === 'paused' || location.isBackgroundLaunch) {
    return { ...IDLE_STATE, recording: restoreRecording(track, lastPoint) };
  }

  const pausedTrack: TrackSummary = {
    ...track,
    state: 'paused',
    resumedAtMs: null,
  };
  // A failed write must not keep the app from starting.
  toasts.reportFailure(
    catchAsError('error.saveFailed', () =>
      database.runTransaction((transaction) =>
        repository.saveTrack(transaction, { track: pausedTrack })
      )
    )
  );
  return {
    ...IDLE_STATE,
    recording: restoreRecording(pausedTrack, lastPoint),
    isInterrupted: true,
  };
}
