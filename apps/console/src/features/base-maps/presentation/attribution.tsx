import { isOverlappingBounds } from '@northing/geo';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { t } from '../../../core/i18n/translate';
import { useMapView } from '../../../core/map/map-camera';
import { fetchGoogleCopyright } from '../data/google-map-tiles';
import { useGoogleSessionQuery, useShownGroupMaps } from './base-map-queries';
import styles from './base-maps.module.css';

export function Attribution(): ReactNode {
  const view = useMapView();
  const groupMaps = useShownGroupMaps().filter(({ bounds }) =>
    isOverlappingBounds(bounds, view.bounds)
  );
  const { data: session } = useGoogleSessionQuery();
  const { data: copyright } = useQuery({
    queryKey: ['google-copyright', session, view],
    queryFn: session ? () => fetchGoogleCopyright(session, view) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const credits = new Set([
    !session && groupMaps.length === 0 && t('layers.noMapInView'),
    ...groupMaps.map(({ attribution }) => attribution),
    session ? copyright : t('layers.naturalEarth'),
  ]);
  return (
    <p className={styles.attribution}>
      {session && (
        <span translate="no" className={styles.google}>
          Google Maps{' '}
        </span>
      )}
      {[...credits].filter(Boolean).join(' · ')}
    </p>
  );
}
