import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/core/core-context';
import { useRequiredContext } from '@/core/use-required-context';

import type { TracksFeature } from '../create-tracks-feature';
import type { RecorderState } from '../domain/recording-store';
import type { ShownTrack } from '../domain/shown-track-store';
import type { TrackLine } from '../domain/track-line';
import type { TracksState } from '../domain/tracks-store';

export const TracksContext = createContext<TracksFeature | null>(null);

export function useTracksFeature(): TracksFeature {
  return useRequiredContext(TracksContext);
}

export function useTracksState<T>(selector: (state: TracksState) => T): T {
  return useStore(useTracksFeature().store, selector);
}

export function useRecorderState<T>(selector: (state: RecorderState) => T): T {
  return useStore(useTracksFeature().recorder.store, selector);
}

export function useShownTrack(): ShownTrack | null {
  return useStore(useTracksFeature().shownTrackStore).shownTrack;
}

/** Returns the line of the recording, and loads its stored points once. */
export function useRecordingLine(): TrackLine | null {
  const { toasts } = useCore();
  const { loadLine } = useTracksFeature().recorder;
  const isLineMissing = useRecorderState(
    ({ recording, line }) => recording !== null && line === null
  );

  useEffect(() => {
    if (isLineMissing) toasts.reportFailure(loadLine());
  }, [isLineMissing, loadLine, toasts]);

  return useRecorderState((state) => state.line);
}
