import type { MapEventType, MapLibreMap } from 'maplibre-gl';
import { createContext, useEffect, useEffectEvent } from 'react';

import { useRequiredContext } from '../use-required-context';

export const MapContext = createContext<MapLibreMap | null>(null);

export function useMap(): MapLibreMap {
  return useRequiredContext(MapContext);
}

export function useMapEvent<Type extends keyof MapEventType>(
  type: Type,
  listener: (event: MapEventType[Type]) => void
): void {
  const map = useMap();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => map.on(type, (event) => handleEvent(event)).unsubscribe,
    [map, type]
  );
}
