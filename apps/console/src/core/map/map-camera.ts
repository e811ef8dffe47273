import { durationsMs, spacing } from '@northing/design';
import {
  type Bounds,
  calculateBounds,
  calculateBoundsCenter,
  calculateLongitudeSpanDeg,
  type CameraPosition,
  type LatLon,
  normalizeLongitude,
} from '@northing/geo';
import type { MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';

import { convertLngLat } from './convert-geometry';
import { useMap, useMapEvent } from './map-context';

/** MapLibre counts zoom in 512 px tiles, and `@northing/geo` in 256 px tiles. */
const ZOOM_OFFSET = 1;
const DETAIL_ZOOM = 14;

export interface MapView {
  readonly camera: CameraPosition;
  readonly bounds: Bounds;
}

/** Returns the view in which the camera last came to rest. */
export function useMapView(): MapView {
  const map = useMap();
  const [view, setView] = useState(() => readMapView(map));
  useMapEvent('moveend', () => setView(readMapView(map)));
  return view;
}

/** Fits `positions`. A single one keeps a zoom that already shows detail. */
export function showPositions(
  map: MapLibreMap,
  positions: readonly LatLon[]
): void {
  const bounds = calculateBounds(positions);
  if (bounds !== null) showBounds(map, { bounds });
}

export function showBounds(
  map: MapLibreMap,
  { bounds, minZoom = 0 }: { bounds: Bounds; minZoom?: number }
): void {
  const { n, s, w } = bounds;
  const camera = map.cameraForBounds(
    [w, s, w + calculateLongitudeSpanDeg(bounds), n],
    {
      padding: spacing.xxl,
      maxZoom: Math.max(DETAIL_ZOOM, map.getZoom()),
    }
  );
  const zoom = Math.max(camera?.zoom ?? 0, minZoom - ZOOM_OFFSET);
  map.easeTo({
    center: camera?.center ?? calculateBoundsCenter(bounds),
    zoom,
    // A long animation would load the tiles of every zoom on its way.
    animate: Math.abs(zoom - map.getZoom()) < 3,
    duration: durationsMs.camera,
  });
}

function readMapView(map: MapLibreMap): MapView {
  const [[west, s], [east, n]] = map.getBounds().toArray();
  const spansWorld = east - west >= 360;
  return {
    camera: {
      center: convertLngLat(map.getCenter()),
      zoom: map.getZoom() + ZOOM_OFFSET,
    },
    bounds: {
      n,
      s,
      e: spansWorld ? 180 : normalizeLongitude(east),
      w: spansWorld ? -180 : normalizeLongitude(west),
    },
  };
}
