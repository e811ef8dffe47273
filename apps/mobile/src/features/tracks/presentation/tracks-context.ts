import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { TracksFeature } from '../create-tracks-feature';
import type { TracksState } from '../domain/tracks-store';

export const TracksContext = createContext<TracksFeature | null>(null);

export function useTracksFeature(): TracksFeature {
  return useRequiredContext(TracksContext);
}

export function useTracksState<T>(selector: (state: TracksState) => T): T {
  return useStore(useTracksFeature().store, selector);
}
