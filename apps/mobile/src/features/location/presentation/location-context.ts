import { createContext } from 'react';
import { useStore } from 'zustand';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { useRequiredContext } from '@/core/use-required-context';

import type { LocationFeature } from '../create-location-feature';
import { type Fix, isFixFresh } from '../domain/fix';
import type { LocationState } from '../domain/location-state';

export const LocationContext = createContext<LocationFeature | null>(null);

export function useLocationFeature(): LocationFeature {
  return useRequiredContext(LocationContext);
}

export function useLocationState<T>(selector: (state: LocationState) => T): T {
  return useStore(useLocationFeature().store, selector);
}

/** Returns the latest fix while it is fresh, and `null` otherwise. */
export function useFreshFix(): Fix | null {
  const fix = useLocationState((state) => state.fix);
  const isFresh = useTimeSelector(
    (nowMs) => fix !== null && isFixFresh(fix, nowMs)
  );
  return isFresh ? fix : null;
}
