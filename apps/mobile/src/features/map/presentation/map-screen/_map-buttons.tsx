import { sizes, spacing } from '@northing/design';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { RangeFinderButton } from '@/features/range-finder/presentation/range-finder-button';
import { RecordButton } from '@/features/tracks/presentation/record-button';

import type { CameraState } from '../../domain/camera-controller';
import { useCameraState, useMapFeature } from '../map-context';
import { FollowButton } from './_follow-button';

interface MapButtonsProps {
  /** The height between the top controls and the bottom bar. */
  readonly availableHeight: number;
}

/** A column, or a row where a column would cover the top controls. */
export function MapButtons({ availableHeight }: MapButtonsProps): ReactNode {
  const isRotated = useCameraState((state) => selectHeadingDeg(state) !== 0);
  const buttonCount = isRotated ? 4 : 3;
  const columnHeight = buttonCount * sizes.mapButton + spacing.md + spacing.sm;

  return (
    <Panel style={columnHeight > availableHeight && styles.row}>
      {isRotated && <NorthButton />}
      <RangeFinderButton />
      <RecordButton />
      <FollowButton />
    </Panel>
  );
}

function selectHeadingDeg({ camera }: CameraState): number {
  return Math.round(camera.headingDeg) % 360;
}

function NorthButton(): ReactNode {
  const { resetHeading } = useMapFeature().cameraController;
  const headingDeg = useCameraState(selectHeadingDeg);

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
