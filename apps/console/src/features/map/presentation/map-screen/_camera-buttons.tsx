import type { GroupMap } from '@northing/protocol';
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
import { useEditor } from '../../../objects/presentation/editor-context';
import { useTeam } from '../../../team/presentation/team-context';
import styles from './map-screen.module.css';

/** Up to this zoom, the user has not chosen a view yet. */
const MAX_WORLD_ZOOM = 3;

export function CameraButtons(): ReactNode {
  const map = useMap();
  const { data: groupMaps, isPending } = useGroupMapsQuery();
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
      <ShowEverythingButton
        newestMap={groupMaps?.[0]}
        areMapsLoading={isPending}
      />
    </div>
  );
}

interface ShowEverythingButtonProps {
  readonly newestMap: GroupMap | undefined;
  readonly areMapsLoading: boolean;
}

/** Also sets the initial view, and follows the first position of a new group. */
function ShowEverythingButton({
  newestMap,
  areMapsLoading,
}: ShowEverythingButtonProps): ReactNode {
  const map = useMap();
  const { objects } = useGroupSession();
  const editor = useEditor();
  const { entities, findReport, visibleReports } = useTeam();
  const isLoaded =
    useSessionStatus('isSynced') && !areMapsLoading && entities.length > 0;
  const hasReports = entities.some(({ id }) => findReport(id));

  function showEverything(): void {
    const reports = entities.flatMap(({ id }) => findReport(id) ?? []);
    const positions = [
      ...visibleReports.fresh,
      ...visibleReports.stale,
      ...[...objects.store.getState().values()].flatMap(({ coords }) => coords),
      ...(editor.store.getState().draft?.object.coords ?? []),
    ];
    if (positions.length > 0) showPositions(map, positions);
    else if (newestMap) showBounds(map, newestMap);
    else showPositions(map, reports);
  }
  useShortcut('f', { run: showEverything });

  const showInitialView = useEffectEvent(showEverything);
  useEffect(() => {
    if (isLoaded && map.getZoom() <= MAX_WORLD_ZOOM) showInitialView();
  }, [map, isLoaded, hasReports]);

  return (
    <IconButton
      icon={ScanIcon}
      label={t('camera.showEverything')}
      onClick={showEverything}
    />
  );
}
