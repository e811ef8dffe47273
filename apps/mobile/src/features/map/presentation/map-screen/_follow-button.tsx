import Compass from 'lucide-react-native/icons/compass';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';

import { useCameraState, useMapFeature } from '../map-context';
import { useDisplayedFix } from './_use-displayed-fix';

/** Centres the map, and then alternates between north-up and heading-up. */
export function FollowButton(): ReactNode {
  const { followPosition, followHeading, resetHeading } =
    useMapFeature().cameraController;
  const isCentered = useDisplayedFix() !== null;
  const isHeadingUp = useCameraState((state) => state.isHeadingUp);

  if (!isCentered) {
    return (
      <IconButton
        variant="map"
        icon={Locate}
        label={t('map.center')}
        onPress={followPosition}
      />
    );
  }
  return (
    <IconButton
      variant="map"
      color="team"
      icon={isHeadingUp ? Compass : LocateFixed}
      label={t(isHeadingUp ? 'map.stopHeadingUp' : 'map.startHeadingUp')}
      onPress={isHeadingUp ? resetHeading : followHeading}
    />
  );
}
