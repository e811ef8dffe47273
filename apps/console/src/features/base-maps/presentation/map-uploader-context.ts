import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../core/use-required-context';
import type { MapUploader } from '../domain/map-uploader';

export const MapUploaderContext = createContext<MapUploader | null>(null);

export function useMapUploader(): MapUploader {
  return useRequiredContext(MapUploaderContext);
}

export function useIsUploading(): boolean {
  return useStore(useMapUploader().store, ({ upload }) => upload !== null);
}
