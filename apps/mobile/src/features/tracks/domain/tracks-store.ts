import type { TrackPoint } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { Database, Transaction } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import {
  summarizeFinishedTrack,
  type TrackContent,
  type TrackSummary,
} from './track';
import type { TrackRepository } from './track-repository';

export interface TracksState {
  /** The finished tracks. The recorder holds the unfinished one. */
  readonly tracksById: ReadonlyMap<string, TrackSummary>;
}

export interface TracksStore {
  readonly store: StoreApi<TracksState>;
  readonly loadPoints: (trackId: string) => AppResult<TrackPoint[]>;
  /** Stores finished tracks as part of `transaction`, and rejects on failure. */
  readonly writeTracks: (
    transaction: Transaction,
    contents: readonly TrackContent[]
  ) => Promise<TrackSummary[]>;
  /** Stores a finished track whose points, except `newPoints`, are stored. */
  readonly saveTrack: (
    track: TrackSummary,
    newPoints?: readonly TrackPoint[]
  ) => AppResult;
  readonly deleteTrack: (track: TrackSummary) => AppResult;
  /** Undoes `deleteTrack`, until the next start of the app. */
  readonly restoreTrack: (track: TrackSummary) => AppResult;
}

interface StoreDependencies {
  readonly repository: TrackRepository;
  readonly database: Database;
  readonly clock: Clock;
}

export function createTracksStore(
  finishedTracks: readonly TrackSummary[],
  { repository, database, clock }: StoreDependencies
): TracksStore {
  const store = createStore<TracksState>(() => ({
    tracksById: new Map(finishedTracks.map((track) => [track.id, track])),
  }));

  function updateTracks(
    update: (tracksById: Map<string, TrackSummary>) => void
  ): void {
    const tracksById = new Map(store.getState().tracksById);
    update(tracksById);
    store.setState({ tracksById });
  }

  function putTracks(tracks: readonly TrackSummary[]): void {
    updateTracks((tracksById) => {
      for (const track of tracks) tracksById.set(track.id, track);
    });
  }

  return {
    store,
    loadPoints: (trackId) =>
      catchAsError('tracks.error.loadFailed', () =>
        repository.listPoints(trackId)
      ),
    writeTracks: async (transaction, contents) => {
      const tracks: TrackSummary[] = [];
      for (const content of contents) {
        const track = summarizeFinishedTrack(content, clock.now());
        await repository.saveTrack(transaction, {
          track,
          newPoints: content.points,
        });
        tracks.push(track);
      }
      transaction.afterCommit(() => putTracks(tracks));
      return tracks;
    },
    saveTrack: (track, newPoints) =>
      catchAsError('error.saveFailed', async () => {
        await database.runTransaction((transaction) =>
          repository.saveTrack(transaction, { track, newPoints })
        );
        putTracks([track]);
      }),
    deleteTrack: ({ id }) =>
      catchAsError('error.saveFailed', async () => {
        await repository.setDeleted(id, true);
        updateTracks((tracksById) => tracksById.delete(id));
      }),
    restoreTrack: (track) =>
      catchAsError('error.saveFailed', async () => {
        await repository.setDeleted(track.id, false);
        putTracks([track]);
      }),
  };
}
