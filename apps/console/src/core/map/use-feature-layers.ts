import type { Feature } from 'geojson';
import type { GeoJSONSource, SourceSpecification } from 'maplibre-gl';
import { useEffect, useRef } from 'react';

import { findClickedId } from './find-clicked-id';
import { useMap, useMapEvent } from './map-context';
import { type LayerOptions, useMapLayers } from './use-map-layers';

const EMPTY_SOURCE: SourceSpecification = {
  type: 'geojson',
  promoteId: 'id',
  data: { type: 'FeatureCollection', features: [] },
};

interface ItemLayerOptions<T> extends LayerOptions {
  readonly convertItem: (item: T) => Pick<Feature, 'geometry' | 'properties'>;
  readonly onClick: (item: T) => void;
}

/** Draws a few `features`, and replaces all of them on each change. */
export function useFeatureLayers(
  features: Feature[],
  options: LayerOptions
): void {
  const map = useMap();
  const sourceId = useMapLayers(EMPTY_SOURCE, options);

  useEffect(() => {
    void map
      .getSource<GeoJSONSource>(sourceId)
      ?.setData({ type: 'FeatureCollection', features });
  }, [map, sourceId, features]);
}

/** Draws thousands of `items`, and sends only changed ones to the worker. */
export function useItemLayers<T>(
  items: ReadonlyMap<string, T>,
  { convertItem, onClick, ...options }: ItemLayerOptions<T>
): void {
  const map = useMap();
  const sourceId = useMapLayers(EMPTY_SOURCE, options);
  const drawnRef = useRef<{ source?: GeoJSONSource; items: typeof items }>(
    null
  );

  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(sourceId);
    const drawn = drawnRef.current;
    const drawnItems =
      drawn && drawn.source === source ? drawn.items : new Map<string, T>();
    const { remove, changedItems } = diffItems(drawnItems, items);
    const add = Array.from(changedItems, ([id, item]): Feature => {
      const { geometry, properties } = convertItem(item);
      return { type: 'Feature', geometry, properties: { ...properties, id } };
    });
    if (remove.length + add.length > 0)
      void source?.updateData({ remove, add });
    drawnRef.current = { source, items };
  }, [map, sourceId, items, convertItem]);

  useMapEvent('click', (event) => {
    const item = items.get(findClickedId(event) ?? '');
    if (item !== undefined) onClick(item);
  });
}

/** `remove` holds the ids of replaced items as well as of deleted ones. */
function diffItems<T>(
  previous: ReadonlyMap<string, T>,
  next: ReadonlyMap<string, T>
): { remove: string[]; changedItems: Map<string, T> } {
  const changedItems = new Map<string, T>();
  next.forEach((item, id) => {
    if (previous.get(id) !== item) changedItems.set(id, item);
  });
  const replacedIds = [...changedItems.keys()].filter((id) => previous.has(id));

  // Most updates delete nothing, which the sizes show without a second pass.
  const keptCount = next.size - changedItems.size + replacedIds.length;
  const deletedIds =
    keptCount < previous.size
      ? [...previous.keys()].filter((id) => !next.has(id))
      : [];
  return { remove: [...replacedIds, ...deletedIds], changedItems };
}
