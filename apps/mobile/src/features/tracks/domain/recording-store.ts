import type { TrackPoint } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { Database } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { ClosedInterval } from './closed-interval';
import { markPaused, type Recording } from './recording';
import { buildTrackLine, extendTrackLine, type TrackLine } from './track-line';
import type { TrackRepository, TrackUpdate } from './track-repository';
import type { TracksStore } from './tracks-store';

export interface RecorderState {
  readonly recording: Recording | null;
  /** `null` until the map asks for it, so a background launch reads no track. */
  readonly line: TrackLine | null;
  /** `true` if the recording is paused because the app was ended. */
  readonly isInterrupted: boolean;
  readonly closedInterval: ClosedInterval | null;
}

export const IDLE_STATE: RecorderState = {
  recording: null,
  line: null,
  isInterrupted: false,
  closedInterval: null,
};

export interface RecordingStore {
  readonly store: StoreApi<RecorderState>;
  /** Writes `recording` and its `newPoint` in one transaction. */
  readonly saveRecording: (
    recording: Recording,
    newPoint?: TrackPoint
  ) => AppResult;
  readonly savePause: (recording: Recording, timeMs: number) => AppResult;
  readonly saveFinish: (recording: Recording, durationSec: number) => AppResult;
  readonly loadLine: (recording: Recording) => AppResult;
}

export interface RecordingStoreDependencies {
  readonly repository: TrackRepository;
  readonly database: Database;
  readonly tracks: TracksStore;
  readonly clock: Clock;
}

/** The state changes only after its write, so it shows what survives a kill. */
export function createRecordingStore(
  initialState: RecorderState,
  { repository, database, tracks, clock }: RecordingStoreDependencies
): RecordingStore {
  const store = createStore(() => initialState);

  function writeTrack(update: TrackUpdate): AppResult {
    return catchAsError('error.saveFailed', () =>
      database.runTransaction((transaction) =>
        repository.saveTrack(transaction, update)
      )
    );
  }

  /** A paused `recording` keeps the interval that its pause closed. */
  function closeInterval(recording: Recording, durationSec: number): void {
    if (recording.track.state !== 'recording') return;
    store.setState({
      closedInterval: { recording, durationSec, closedAtMs: clock.now() },
    });
  }

  return {
    store,
    saveRecording: async (recording, newPoint) => {
      const newPoints = newPoint && [newPoint];
      const result = await writeTrack({ track: recording.track, newPoints });
      return result.map(() =>
        store.setState(({ line }) => ({
          recording,
          line: line && newPoint ? extendTrackLine(line, newPoint) : line,
          isInterrupted: false,
        }))
      );
    },
    savePause: async (recording, timeMs) => {
      const pausedRecording = markPaused(recording, timeMs);
      const result = await writeTrack({ track: pausedRecording.track });
      return result.map(() => {
        closeInterval(recording, pausedRecording.track.durationSec);
        store.setState({ recording: pausedRecording, isInterrupted: false });
      });
    },
    saveFinish: async (recording, durationSec) => {
      const result = await tracks.saveTrack({
        ...recording.track,
        state: 'finished',
        durationSec,
        resumedAtMs: null,
      });
      return result.map(() => {
        closeInterval(recording, durationSec);
        store.setState({ recording: null, line: null, isInterrupted: false });
      });
    },
    loadLine: ({ track }) =>
      catchAsError('tracks.error.loadFailed', async () => {
        const points = await repository.listPoints(track.id);
        store.setState({ line: buildTrackLine(points) });
      }),
  };
}
