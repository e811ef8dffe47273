import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { OfflineMapsFeature } from '../create-offline-maps-feature';
import type { OfflineMap } from '../domain/offline-map';
import type { OfflineMapsState } from '../domain/offline-maps-store';

export const OfflineMapsContext = createContext<OfflineMapsFeature | null>(
  null
);

export function useOfflineMapsFeature(): OfflineMapsFeature {
  return useRequiredContext(OfflineMapsContext);
}

export function useOfflineMapsState<T>(
  selector: (state: OfflineMapsState) => T
): T {
  return useStore(useOfflineMapsFeature().store, selector);
}

export function useActiveOfflineMap(): OfflineMap | null {
  return useOfflineMapsState(
    ({ maps }) => maps.find((map) => map.active) ?? null
  );
}
