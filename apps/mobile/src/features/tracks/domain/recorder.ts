import { err, ok } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { createTaskQueue } from '@/core/create-task-queue';
import type { AppResult } from '@/core/errors/app-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import { createLimitError } from '@/features/licence/domain/tier-limits';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { Fix } from '@/features/location/domain/fix';

import { appendFix, isClockSetBack } from './append-fix';
import {
  buildRecording,
  calculateElapsedSec,
  markPaused,
  markResumed,
  type Recording,
} from './recording';
import {
  createRecordingStore,
  IDLE_STATE,
  type RecorderState,
  type RecordingStoreDependencies,
} from './recording-store';
import type { TracksStore } from './tracks-store';

/** An operation past the tier's limit finishes the track and returns an error. */
export interface Recorder {
  readonly store: StoreApi<RecorderState>;
  /** Starts a track or resumes the paused one; `false` without location access. */
  readonly startRecording: () => AppResult<boolean>;
  readonly pauseRecording: () => AppResult;
  readonly stopRecording: () => AppResult;
  readonly recordFix: (fix: Fix) => AppResult;
  readonly enforceLimit: () => AppResult;
  readonly loadLine: () => AppResult;
}

interface RecorderDependencies extends RecordingStoreDependencies {
  readonly tracks: TracksStore;
  readonly licence: Pick<LicenceFeature, 'getLimits'>;
  readonly location: LocationFeature;
  readonly clock: Clock;
}

type RecordingOperation = (recording: Recording, timeMs: number) => AppResult;

export function createRecorder(
  initialState: RecorderState,
  dependencies: RecorderDependencies
): Recorder {
  const { tracks, licence, location, clock } = dependencies;
  const { store, saveRecording, loadLine } = createRecordingStore(
    initialState,
    dependencies
  );
  const enqueue = createTaskQueue();

  async function finishTrack(recording: Recording, timeMs: number): AppResult {
    const durationSec = Math.min(
      calculateElapsedSec(recording, timeMs),
      Math.max(
        licence.getLimits().trackDurationSec,
        recording.track.durationSec
      )
    );
    const result = await tracks.saveSummary({
      ...recording.track,
      state: 'finished',
      durationSec,
      resumedAtMs: null,
    });
    return result.map(() => store.setState(IDLE_STATE));
  }

  /** Queues `operation`, which runs if the limit is not passed at `timeMs`. */
  function runWithinLimit(
    operation: RecordingOperation,
    timeMs = clock.now()
  ): AppResult {
    return enqueue(async () => {
      const { recording } = store.getState();
      if (recording === null) return ok();

      const { trackDurationSec } = licence.getLimits();
      if (calculateElapsedSec(recording, timeMs) < trackDurationSec) {
        return operation(recording, timeMs);
      }
      const result = await finishTrack(recording, timeMs);
      return result.andThen(() => err(createLimitError('trackDurationSec')));
    });
  }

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

  async function saveStart(): AppResult {
    const { recording } = store.getState();
    if (recording === null) return saveRecording(buildRecording(clock.now()));
    if (recording.track.state === 'recording') return ok();
    return saveRecording(markResumed(recording, clock.now()));
  }

  /** Refuses a recording that would end when the screen turns off. */
  async function startRecording(): AppResult<boolean> {
    if (!(await location.ensureAccess('recording'))) return ok(false);

    const hold = await location.holdBackgroundUpdates('recording');
    const result = hold.isOk() ? await enqueue(saveStart) : hold;
    if (result.isErr()) await location.releaseBackgroundUpdates('recording');
    return result.map(() => true);
  }

  return {
    store,
    startRecording,
    pauseRecording: () =>
      runWithinLimit((recording, timeMs) =>
        saveRecording(markPaused(recording, timeMs))
      ),
    stopRecording: () => runWithinLimit(finishTrack),
    recordFix: (fix) =>
      runWithinLimit((recording) => saveFix(recording, fix), fix.timeMs),
    enforceLimit: () => runWithinLimit(async () => ok()),
    loadLine: () => runWithinLimit(loadLine),
  };
}
