import type { TrackPoint } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { Recording } from './recording';
import { buildTrackLine, extendTrackLine, type TrackLine } from './track-line';
import type { TrackRepository } from './track-repository';

export interface RecorderState {
  readonly recording: Recording | null;
  /** `null` until the map asks for it, so a background launch reads no track. */
  readonly line: TrackLine | null;
  /** `true` if the recording is paused because the app was ended. */
  readonly isInterrupted: boolean;
}

export const IDLE_STATE: RecorderState = {
  recording: null,
  line: null,
  isInterrupted: false,
};

interface RecordingStore {
  readonly store: StoreApi<RecorderState>;
  /** Writes `recording` and its `newPoint` in one transaction. */
  readonly saveRecording: (
    recording: Recording,
    newPoint?: TrackPoint
  ) => AppResult;
  readonly loadLine: (recording: Recording) => AppResult;
}

export interface RecordingStoreDependencies {
  readonly repository: TrackRepository;
  readonly database: Database;
}

/** The state changes only after its write, so it shows what survives a kill. */
export function createRecordingStore(
  initialState: RecorderState,
  { repository, database }: RecordingStoreDependencies
): RecordingStore {
  const store = createStore(() => initialState);

  return {
    store,
    saveRecording: (recording, newPoint) =>
      catchAsError('error.saveFailed', async () => {
        await database.runTransaction((transaction) =>
          repository.saveTrack(transaction, {
            track: recording.track,
            newPoints: newPoint && [newPoint],
          })
        );
        store.setState(({ line }) => ({
          recording,
          line: line && newPoint ? extendTrackLine(line, newPoint) : line,
          isInterrupted: false,
        }));
      }),
    loadLine: ({ track }) =>
      catchAsError('tracks.error.loadFailed', async () => {
        const points = await repository.listPoints(track.id);
        store.setState({ line: buildTrackLine(points) });
      }),
  };
}
