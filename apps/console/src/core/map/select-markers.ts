import {
  isInsideBounds,
  type LatLon,
  type MercatorPoint,
  projectToMercator,
} from '@northing/geo';

import type { MapView } from './map-camera';

const MAX_MARKER_COUNT = 60;
const MIN_SPACING_PX = 12;
const CROWDED_SPACING_PX = 190;
const TILE_SIZE_PX = 256;

/**
 * Selects the `items` that get a labelled DOM marker; the map draws all of them
 * as dots. This bounds the script time of an update at any item count.
 */
export function selectMarkers<T extends LatLon>(
  items: readonly T[],
  { camera, bounds }: MapView
): T[] {
  const visibleItems = items.filter((item) => isInsideBounds(item, bounds));
  const spacingPx =
    visibleItems.length > MAX_MARKER_COUNT
      ? CROWDED_SPACING_PX
      : MIN_SPACING_PX;
  const minDistance = spacingPx / (TILE_SIZE_PX * 2 ** camera.zoom);

  const markers: (MercatorPoint & { item: T })[] = [];
  for (const item of visibleItems) {
    const { x, y } = projectToMercator(item);
    const isCovered = markers.some(
      (marker) =>
        Math.abs(marker.x - x) < minDistance &&
        Math.abs(marker.y - y) < minDistance
    );
    if (!isCovered) markers.push({ x, y, item });
    if (markers.length === MAX_MARKER_COUNT) break;
  }
  return markers.map(({ item }) => item);
}
