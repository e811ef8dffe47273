import { isInsideBounds, type LatLon, toRadians } from '@northing/geo';

import type { MapView } from './map-camera';

const MAX_MARKER_COUNT = 60;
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
  const { xPx, yPx } = getMarkerSpacing(visibleItems.length);
  const degPerPx = 360 / (TILE_SIZE_PX * 2 ** camera.zoom);
  const lonSpacingDeg = xPx * degPerPx;
  const latSpacingDeg = yPx * degPerPx * Math.cos(toRadians(camera.center.lat));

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

function getMarkerSpacing(itemCount: number): { xPx: number; yPx: number } {
  // A few markers stay legible where they overlap.
  if (itemCount <= 20) return { xPx: 12, yPx: 12 };
  // The size of a badge with its label.
  if (itemCount <= 100) return { xPx: 110, yPx: 58 };
  // Distributes `MAX_MARKER_COUNT` markers over the whole screen.
  return { xPx: 190, yPx: 190 };
}
