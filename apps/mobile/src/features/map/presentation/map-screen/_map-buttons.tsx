import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { RangeFinderButton } from '@/features/range-finder/presentation/range-finder-button';
import { RecordButton } from '@/features/tracks/presentation/record-button';

import { useCameraState, useMapFeature } from '../map-context';
import { FollowButton } from './_follow-button';

export function MapButtons(): ReactNode {
  return (
    <Panel>
      <NorthButton />
      <RangeFinderButton />
      <RecordButton />
      <FollowButton />
    </Panel>
  );
}

/** Points north while the map is rotated. */
function NorthButton(): ReactNode {
  const { resetHeading } = useMapFeature().cameraController;
  const headingDeg = useCameraState(
    ({ camera }) => Math.round(camera.headingDeg) % 360
  );
  if (headingDeg === 0) return null;

  return (
    <View style={{ transform: [{ rotate: `${-headingDeg}deg` }] }}>
      <IconButton
        variant="map"
        icon={Navigation2}
        color="danger"
        label={t('map.northUp')}
        onPress={resetHeading}
      />
    </View>
  );
}
