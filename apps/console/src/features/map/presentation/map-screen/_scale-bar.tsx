import { calculateScaleBar } from '@northing/geo';
import type { ReactNode } from 'react';

import { useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useMapView } from '../../../../core/map/map-camera';
import styles from './map-screen.module.css';

const MAX_WIDTH_PX = 120;

export function ScaleBar(): ReactNode {
  const { units } = useSettings();
  const { widthDp, label } = calculateScaleBar(useMapView().camera, {
    maxWidthDp: MAX_WIDTH_PX,
    units,
  });

  return (
    <div
      role="img"
      aria-label={t('map.scale', { length: label })}
      className={styles.scale}
    >
      {label}
      <div style={{ width: widthDp }} />
    </div>
  );
}
