import type { LatLon } from '@northing/geo';
import type {
  LngLat,
  Map as MapLibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';

import type { Camera, MapCanvasProps } from '@/features/map/map-engine';

const LONG_PRESS_DELAY_MS = 500;

/** MapLibre's zoom refers to 512 px tiles, and the contract's to 256 px. */
export const ZOOM_OFFSET = 1;

export function convertFromLngLat(lngLat: LngLat): LatLon {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

export function bindMapEvents(
  map: MapLibreMap,
  getProps: () => MapCanvasProps
): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  const readCamera = (): Camera => ({
    center: convertFromLngLat(map.getCenter()),
    zoom: map.getZoom() + ZOOM_OFFSET,
    headingDeg: map.getBearing(),
  });
  const cancelLongPress = (): void => clearTimeout(longPressTimer);
  const startLongPress = ({
    lngLat,
    originalEvent,
  }: MapMouseEvent | MapTouchEvent): void => {
    cancelLongPress();
    wasLongPress = false;
    if (originalEvent.target !== map.getCanvas()) return;
    longPressTimer = setTimeout(() => {
      wasLongPress = true;
      getProps().onLongPress(convertFromLngLat(lngLat));
    }, LONG_PRESS_DELAY_MS);
  };

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  map.on('mouseup', cancelLongPress);
  map.on('touchend', cancelLongPress);
  map.on('click', (event) =>
    // The listener of a pressed shape runs after this one.
    queueMicrotask(() => {
      if (wasLongPress || event.defaultPrevented) return;
      getProps().onPress(convertFromLngLat(event.lngLat));
    })
  );
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent === undefined) return;
    cancelLongPress();
    getProps().onGestureStart();
  });
  map.on('move', () => getProps().onCameraMove(readCamera()));
  map.on('moveend', () => getProps().onCameraIdle(readCamera()));
}
