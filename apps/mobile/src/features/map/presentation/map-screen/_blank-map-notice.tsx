import { useNetworkState } from 'expo-network';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Notice } from '@/core/components/notice';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { useActiveOfflineMap } from '@/features/offline-maps/presentation/offline-maps-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { type BlankMapCause, findBlankMapCause } from '../../domain/blank-map';
import { useCameraState, useMapFeature } from '../map-context';

/** Says why there are no tiles to show, and offers the way to some. */
export function BlankMapNotice({
  isHidden,
}: {
  readonly isHidden: boolean;
}): ReactNode {
  const { cameraController, setOverlay } = useMapFeature();
  const baseLayer = useSetting('baseLayer');
  const offlineMap = useActiveOfflineMap();
  const isOnline = useNetworkState().isInternetReachable !== false;
  const viewportSize = useCameraState((state) => state.viewportSize);
  const cause = useCameraState(({ idleCamera }) =>
    findBlankMapCause(idleCamera, { baseLayer, isOnline, offlineMap })
  );
  // The online map may still draw cached tiles, which the app cannot detect.
  const [dismissedCause, setDismissedCause] = useState<BlankMapCause>();
  if (isHidden || cause === null || cause === dismissedCause) return null;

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
      >
        <IconButton
          icon={X}
          variant="plain"
          label={t('map.blank.dismiss')}
          onPress={() => setDismissedCause(cause)}
        />
      </Notice>
    </Panel>
  );
}
