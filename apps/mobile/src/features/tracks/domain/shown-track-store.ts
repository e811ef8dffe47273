import { type Bounds, calculateBounds } from '@northing/geo';
import { err, ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppResult } from '@/core/errors/app-error';

import { buildTrackLine, type TrackLine } from './track-line';
import type { TracksStore } from './tracks-store';

/** The finished track that the map draws. */
export interface ShownTrack {
  readonly id: string;
  readonly line: TrackLine;
}

interface ShownTrackState {
  readonly shownTrack: ShownTrack | null;
}

export interface ShownTrackStore {
  readonly shownTrackStore: StoreApi<ShownTrackState>;
  /** Loads a track for drawing, and returns its bounds. */
  readonly showTrack: (trackId: string) => AppResult<Bounds>;
  readonly hideTrack: () => void;
}

export function createShownTrackStore(tracks: TracksStore): ShownTrackStore {
  const store = createStore<ShownTrackState>(() => ({ shownTrack: null }));

  function hideTrack(): void {
    store.setState({ shownTrack: null });
  }

  async function showTrack(id: string): AppResult<Bounds> {
    const points = await tracks.loadPoints(id);
    if (points.isErr()) return err(points.error);
    const bounds = calculateBounds(points.value);
    if (bounds === null) return err({ textKey: 'tracks.error.noPoints' });

    store.setState({ shownTrack: { id, line: buildTrackLine(points.value) } });
    return ok(bounds);
  }

  tracks.store.subscribe(({ tracksById }) => {
    const { shownTrack } = store.getState();
    if (shownTrack && !tracksById.has(shownTrack.id)) hideTrack();
  });

  return { shownTrackStore: store, showTrack, hideTrack };
}
