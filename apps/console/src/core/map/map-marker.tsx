import type { LatLon } from '@northing/geo';
import { Marker } from 'maplibre-gl';
import {
  type ReactNode,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import { convertLngLat } from './convert-geometry';
import { useMap } from './map-context';
import styles from './map-marker.module.css';

/** From bottom to top. */
const MARKER_LEVELS = [
  'grid',
  'object',
  'team',
  'selection',
  'emergency',
] as const;

interface MapMarkerProps {
  readonly position: LatLon;
  readonly level: (typeof MARKER_LEVELS)[number];
  /** Makes the marker draggable. */
  readonly onDragEnd?: (position: LatLon) => void;
  readonly children: ReactNode;
}

/** Centres `children` on `position`. */
export function MapMarker({
  position: { lat, lon },
  level,
  onDragEnd,
  children,
}: MapMarkerProps): ReactNode {
  const map = useMap();
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        className: styles.marker,
      })
  );
  const isDraggable = onDragEnd !== undefined;
  const reportPosition = useEffectEvent(() =>
    onDragEnd?.(convertLngLat(marker.getLngLat()))
  );

  useLayoutEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);

  useLayoutEffect(() => {
    marker
      .getElement()
      .style.setProperty('z-index', String(MARKER_LEVELS.indexOf(level)));
    marker.setDraggable(isDraggable).addTo(map);
    const subscription = marker.on('dragend', () => reportPosition());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, level, isDraggable]);

  return createPortal(children, marker.getElement());
}

interface LabeledMarkerProps extends MapMarkerProps {
  readonly name: string;
  readonly detail?: string;
  readonly onClick?: () => void;
}

/** A badge above its name. The keyboard reaches the same item in a list. */
export function LabeledMarker({
  name,
  detail,
  onClick,
  children,
  ...props
}: LabeledMarkerProps): ReactNode {
  return (
    <MapMarker {...props}>
      <button
        type="button"
        tabIndex={-1}
        className={styles.button}
        data-level={props.level}
        title={name}
        onClick={onClick}
      >
        {children}
        <span className={styles.label}>
          <bdi className={styles.name}>{name}</bdi>{' '}
          {detail && <span className={styles.detail}>{detail}</span>}
        </span>
      </button>
    </MapMarker>
  );
}
