import { Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MarkerProps } from '@/features/map/map-engine';

import { convertFromLngLat } from './bind-map-events';
import { useMapLibreMap } from './maplibre-context';

export function MapLibreMarker({
  position: { lat, lon },
  label,
  width,
  height,
  anchorY,
  zIndex,
  rotationDeg,
  onPress,
  onDragEnd,
  children,
}: MarkerProps): ReactNode {
  const map = useMapLibreMap();
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      anchor: 'top',
    }).setLngLat([lon, lat])
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lat, lon]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    const subscription = marker.on('dragend', () =>
      onDragEnd?.(convertFromLngLat(marker.getLngLat()))
    );
    return subscription.unsubscribe;
  }, [marker, onDragEnd]);

  useEffect(() => {
    marker
      .setOffset([0, -anchorY])
      .setRotation(rotationDeg ?? 0)
      .setRotationAlignment(rotationDeg === undefined ? 'viewport' : 'map');

    const element = marker.getElement();
    element.style.zIndex = String(zIndex);
    element.role = onPress ? 'button' : 'img';
    element.ariaLabel = label;
    element.onclick = (event) => {
      if (onPress === undefined) return;
      event.stopPropagation();
      onPress();
    };
  });

  return createPortal(
    <div style={{ width, height }}>{children}</div>,
    marker.getElement()
  );
}
