import { isInsideBounds, type LatLon, toRadians } from '@northing/geo';

import type { MapView } from './map-camera';

const MAX_MARKER_COUNT = 60;
const MIN_SPACING_PX = 12;
const CROWDED_SPACING_PX = 190;
const TILE_SIZE_PX = 256;

/**
 * Selects the `items` that get a labelled DOM marker; the map draws all of them
 * as dots. This bounds the number of DOM nodes at any item count.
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
  const lonSpacingDeg = (360 * spacingPx) / (TILE_SIZE_PX * 2 ** camera.zoom);
  const latSpacingDeg = lonSpacingDeg * Math.cos(toRadians(camera.center.lat));

  const markers: T[] = [];
  for (const item of visibleItems) {
    const isCovered = markers.some(
      ({ lat, lon }) =>
        Math.abs(lat - item.lat) < latSpacingDeg &&
        Math.abs(lon - item.lon) < lonSpacingDeg
    );
    if (!isCovered) markers.push(item);
    if (markers.length === MAX_MARKER_COUNT) break;
  }
  return markers;
}
