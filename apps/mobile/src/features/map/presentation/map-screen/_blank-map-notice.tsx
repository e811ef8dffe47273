import { useNetworkState } from 'expo-network';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { findBlankMapCause } from '../../domain/blank-map';
import { useCameraState, useMapFeature } from '../map-context';

/** Says why there are no tiles to show, and offers the way to some. */
export function BlankMapNotice(): ReactNode {
  const { cameraController, setOverlay } = useMapFeature();
  const baseLayer = useSetting('baseLayer');
  const offlineMap = useActiveOfflineMap();
  const isOnline = useNetworkState().isInternetReachable !== false;
  const viewportSize = useCameraState((state) => state.viewportSize);
  const cause = useCameraState(({ idleCamera }) =>
    findBlankMapCause(idleCamera, { baseLayer, isOnline, offlineMap })
  );
  if (cause === null) return null;

  const action = offlineMap
    ? {
        label: t('map.blank.showOfflineMap'),
        onPress: () => cameraController.fitFocus(offlineMap, viewportSize),
      }
    : { label: t('map.blank.chooseMap'), onPress: () => setOverlay('layers') };
  return (
    <Panel>
      <Notice
        icon={MapIcon}
        color="warning"
        message={t(`map.blank.${cause}`)}
        action={action}
      />
    </Panel>
  );
}
