import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type { MapFeature, MapScreenState } from '../create-map-feature';
import type { CameraState } from '../domain/camera-controller';

export const MapContext = createContext<MapFeature | null>(null);

export function useMapFeature(): MapFeature {
  return useRequiredContext(MapContext);
}

export function useCameraState<T>(selector: (state: CameraState) => T): T {
  return useStore(useMapFeature().cameraController.store, selector);
}

export function useMapScreenState<T>(
  selector: (state: MapScreenState) => T
): T {
  return useStore(useMapFeature().screenStore, selector);
}
