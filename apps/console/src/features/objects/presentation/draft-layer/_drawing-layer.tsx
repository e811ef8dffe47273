import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import type { LngLat } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { convertLngLat } from '../../../../core/map/convert-geometry';
import { useMap, useMapEvent } from '../../../../core/map/map-context';
import { useFeatureLayers } from '../../../../core/map/use-feature-layers';
import type { LayerOptions } from '../../../../core/map/use-map-layers';
import { appendVertex, finishDrawing } from '../../domain/draft';
import { useEditor } from '../editor-context';
import { convertObject } from '../shape-layers';

/** A click this near the last vertex, as in a double click, ends the drawing. */
const FINISH_TOLERANCE_PX = 10;

interface DrawingLayerProps {
  readonly object: MapObject;
  readonly layerOptions: LayerOptions;
}

/** Appends a vertex at each click, or at the map's centre on the space bar. */
export function DrawingLayer({
  object,
  layerOptions,
}: DrawingLayerProps): null {
  const map = useMap();
  const editor = useEditor();
  const [pointer, setPointer] = useState<LatLon | null>(null);
  useMapEvent('mousemove', ({ lngLat }) => setPointer(convertLngLat(lngLat)));
  useMapEvent('mouseout', () => setPointer(null));

  function handleVertexInput(lngLat: LngLat): void {
    const { kind, coords } = object;
    const endVertices = [coords.at(-1), kind === 'area' && coords[0]];
    const position = convertLngLat(lngLat);
    const isAtEnd = endVertices.some(
      (vertex) =>
        vertex &&
        map.project(vertex).dist(map.project(position)) < FINISH_TOLERANCE_PX
    );
    editor.updateDraft((draft) =>
      isAtEnd ? finishDrawing(draft) : appendVertex(draft, position)
    );
  }
  useMapEvent('click', ({ lngLat }) => handleVertexInput(lngLat));

  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === ' ') handleVertexInput(map.getCenter());
    if (key === 'Enter') editor.updateDraft(finishDrawing);
  });
  useEffect(() => {
    const canvas = map.getCanvas();
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    canvas.addEventListener('keydown', listener);
    return () => canvas.removeEventListener('keydown', listener);
  }, [map]);

  const features = useMemo(
    () => [
      convertObject({
        ...object,
        coords: pointer ? [...object.coords, pointer] : object.coords,
      }),
      convertObject({ ...object, kind: 'point' }),
    ],
    [object, pointer]
  );
  useFeatureLayers(features, layerOptions);
  return null;
}
