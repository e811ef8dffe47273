import { getReportFreshness } from '@northing/client';
import { MinusIcon, PlusIcon, ScanIcon } from 'lucide-react';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { IconButton } from '../../../../core/components/button';
import { t } from '../../../../core/i18n/translate';
import { showBounds, showPositions } from '../../../../core/map/map-camera';
import { useMap } from '../../../../core/map/map-context';
import { useShortcut } from '../../../../core/use-shortcut';
import { useGroupMapsQuery } from '../../../base-maps/presentation/base-map-queries';
import {
  useGroupSession,
  useSessionStatus,
} from '../../../group/presentation/group-context';
import styles from './map-screen.module.css';

export function CameraButtons(): ReactNode {
  const map = useMap();
  const session = useGroupSession();
  const { data: groupMaps, isPending } = useGroupMapsQuery();
  const isReady = useSessionStatus('isSynced') && !isPending;

  function showEverything(): void {
    const reports = [...session.reports.store.getState().values()].flatMap(
      (recent) => recent.slice(-1)
    );
    const positions = [
      ...reports.filter(
        (report) =>
          getReportFreshness(report, session.clock.getNowMs()) !== 'expired'
      ),
      ...[...session.objects.store.getState().values()].flatMap(
        ({ coords }) => coords
      ),
    ];
    const [newestMap] = groupMaps ?? [];
    if (positions.length > 0) showPositions(map, positions);
    else if (newestMap) showBounds(map, newestMap);
    else showPositions(map, reports);
  }
  useShortcut('f', { run: showEverything });

  const showInitialView = useEffectEvent(showEverything);
  useEffect(() => {
    if (isReady) showInitialView();
  }, [isReady]);

  return (
    <div className={styles.cameraButtons}>
      <IconButton
        icon={PlusIcon}
        label={t('camera.zoomIn')}
        onClick={() => map.zoomIn()}
      />
      <IconButton
        icon={MinusIcon}
        label={t('camera.zoomOut')}
        onClick={() => map.zoomOut()}
      />
      <IconButton
        icon={ScanIcon}
        label={t('camera.showEverything')}
        onClick={showEverything}
      />
    </div>
  );
}
