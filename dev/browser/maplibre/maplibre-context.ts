import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

import { useRequiredContext } from '@/core/use-required-context';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

export function useMapLibreMap(): MapLibreMap {
  return useRequiredContext(MapLibreContext);
}
