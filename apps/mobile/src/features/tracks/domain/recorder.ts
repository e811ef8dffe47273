import { err, ok } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/create-task-queue';
import type { AppResult } from '@/core/errors/app-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import { createLimitError } from '@/features/licence/domain/tier-limits';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { Fix } from '@/features/location/domain/fix';

import { isFixInInterval, isIntervalExpired } from './closed-interval';
import { createFixWriter } from './fix-writer';
import {
  buildRecording,
  calculateElapsedSec,
  markResumed,
  type Recording,
} from './recording';
import {
  createRecordingStore,
  type RecorderState,
  type RecordingStoreDependencies,
} from './recording-store';

/** An operation past the tier's limit finishes the track and returns an error. */
export interface Recorder {
  readonly store: StoreApi<RecorderState>;
  /** Starts a track or resumes the paused one; `false` without location access. */
  readonly startRecording: () => AppResult<boolean>;
  readonly pauseRecording: () => AppResult;
  readonly stopRecording: () => AppResult;
  /** Requires fixes in time order. */
  readonly recordFix: (fix: Fix) => AppResult;
  /** Applies the tier's limit, and the timeout for late fixes. */
  readonly handleTick: () => AppResult;
  readonly loadLine: () => AppResult;
}

interface RecorderDependencies extends RecordingStoreDependencies {
  readonly licence: Pick<LicenceFeature, 'getLimits'>;
  readonly location: LocationFeature;
}

type RecordingOperation = (recording: Recording, timeMs: number) => AppResult;

export function createRecorder(
  initialState: RecorderState,
  dependencies: RecorderDependencies
): Recorder {
  const { licence, location, clock } = dependencies;
  const recordingStore = createRecordingStore(initialState, dependencies);
  const { store, saveRecording, saveFinish } = recordingStore;
  const { saveFix, saveLateFix } = createFixWriter(
    recordingStore,
    dependencies
  );
  const enqueue = createTaskQueue();

  function finishTrack(recording: Recording, timeMs: number): AppResult {
    const maxDurationSec = Math.max(
      licence.getLimits().trackDurationSec,
      recording.track.durationSec
    );
    const elapsedSec = calculateElapsedSec(recording, timeMs);
    return saveFinish(recording, Math.min(elapsedSec, maxDurationSec));
  }

  /** Runs `operation` unless the limit is passed at `timeMs`. */
  async function runWithinLimit(
    operation: RecordingOperation,
    timeMs: number
  ): AppResult {
    const { recording } = store.getState();
    if (recording === null) return ok();

    const { trackDurationSec } = licence.getLimits();
    if (calculateElapsedSec(recording, timeMs) < trackDurationSec) {
      return operation(recording, timeMs);
    }
    const result = await finishTrack(recording, timeMs);
    return result.andThen(() => err(createLimitError('trackDurationSec')));
  }

  function enqueueOperation(operation: RecordingOperation): AppResult {
    const timeMs = clock.now();
    return enqueue(() => runWithinLimit(operation, timeMs));
  }

  async function recordFix(fix: Fix): AppResult {
    const { closedInterval } = store.getState();
    if (closedInterval && isFixInInterval(fix, closedInterval)) {
      return saveLateFix(closedInterval, fix);
    }
    const result = await runWithinLimit(
      (recording) => saveFix(recording, fix),
      fix.timeMs
    );
    if (store.getState().closedInterval)
      store.setState({ closedInterval: null });
    return result;
  }

  function handleTick(): AppResult {
    const { closedInterval } = store.getState();
    if (closedInterval && isIntervalExpired(closedInterval, clock.now())) {
      store.setState({ closedInterval: null });
    }
    return runWithinLimit(async () => ok(), clock.now());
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
    pauseRecording: () => enqueueOperation(recordingStore.savePause),
    stopRecording: () => enqueueOperation(finishTrack),
    loadLine: () => enqueueOperation(recordingStore.loadLine),
    recordFix: (fix) => enqueue(() => recordFix(fix)),
    handleTick: () => enqueue(handleTick),
  };
}
