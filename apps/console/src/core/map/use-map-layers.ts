import type { Palette } from '@northing/design';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  MapLibreMap,
  RasterLayerSpecification,
  SourceSpecification,
} from 'maplibre-gl';
import { useEffect, useId } from 'react';

import { useMapPalette } from '../theme/use-theme';
import { useMap } from './map-context';
import type { LayerSlot } from './map-style';

type WithoutSource<Layer> = Layer extends unknown
  ? Omit<Layer, 'id' | 'source'>
  : never;

export type LayerStyle = WithoutSource<
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
>;

export interface LayerOptions {
  readonly slot: LayerSlot;
  /** A new function identity rebuilds the layers. */
  readonly buildLayers: (palette: Palette) => readonly LayerStyle[];
}

/** Keeps `source` and its layers on the map, and returns the source's id. */
export function useMapLayers(
  source: SourceSpecification,
  { slot, buildLayers }: LayerOptions
): string {
  const map = useMap();
  const palette = useMapPalette();
  const sourceId = useId();

  useEffect(() => {
    map.addSource(sourceId, source);
    return () => {
      removeLayers(map, sourceId);
      map.removeSource(sourceId);
    };
  }, [map, sourceId, source]);

  useEffect(() => {
    for (const [index, layer] of buildLayers(palette).entries()) {
      map.addLayer(
        { ...layer, id: `${sourceId}-${index}`, source: sourceId },
        slot
      );
    }
    return () => removeLayers(map, sourceId);
  }, [map, sourceId, source, slot, buildLayers, palette]);

  return sourceId;
}

/** Covers everything below `slot` with `color`. */
export function useColorLayer(slot: LayerSlot, color: string | null): void {
  const map = useMap();
  const id = useId();

  useEffect(() => {
    if (color === null) return;
    map.addLayer(
      { id, type: 'background', paint: { 'background-color': color } },
      slot
    );
    return () => void map.removeLayer(id);
  }, [map, id, slot, color]);
}

function removeLayers(map: MapLibreMap, sourceId: string): void {
  for (const layerId of map.getLayersOrder()) {
    if (map.getLayer(layerId)?.source === sourceId) map.removeLayer(layerId);
  }
}
