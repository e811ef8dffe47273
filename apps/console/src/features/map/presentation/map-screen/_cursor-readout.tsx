import { COORDINATE_FORMATS, formatCoordinate } from '@northing/geo';
import type { PointLike } from 'maplibre-gl';
import { type ReactNode, useRef, useState } from 'react';

import { useCore, useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { convertLngLat } from '../../../../core/map/convert-geometry';
import { useMap, useMapEvent } from '../../../../core/map/map-context';
import styles from './map-screen.module.css';

/** Shows the coordinate under the pointer, or else that of the map's centre. */
export function CursorReadout(): ReactNode {
  const map = useMap();
  const { settingsStore } = useCore();
  const { coordFormat } = useSettings();
  const [position, setPosition] = useState(() => map.getCenter());
  const pointerRef = useRef<PointLike>(null);

  function updatePosition(pointer: PointLike | null): void {
    pointerRef.current = pointer;
    setPosition(pointer ? map.unproject(pointer) : map.getCenter());
  }
  useMapEvent('mousemove', ({ point }) => updatePosition(point));
  useMapEvent('mouseout', () => updatePosition(null));
  useMapEvent('move', ({ originalEvent }) =>
    updatePosition(
      originalEvent instanceof MouseEvent ? pointerRef.current : null
    )
  );

  function selectNextFormat(): void {
    const nextFormat =
      COORDINATE_FORMATS[COORDINATE_FORMATS.indexOf(coordFormat) + 1];
    settingsStore.setState({
      coordFormat: nextFormat ?? COORDINATE_FORMATS[0],
    });
  }

  return (
    <button
      type="button"
      className={styles.readout}
      title={t('camera.changeFormat')}
      onClick={selectNextFormat}
    >
      {formatCoordinate(convertLngLat(position), coordFormat)}
    </button>
  );
}
