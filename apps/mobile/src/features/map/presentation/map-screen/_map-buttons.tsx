import { sizes } from '@northing/design';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { RangeFinderButton } from '@/features/range-finder/presentation/range-finder-button';
import { RecordButton } from '@/features/tracks/presentation/record-button';

import type { CameraState } from '../../domain/camera-controller';
import { useCameraState, useMapFeature } from '../map-context';
import { FollowButton } from './_follow-button';
import { LayersButton, useIsLayersButtonInTopBar } from './_layers-button';

interface MapButtonsProps {
  /** An open sheet leaves room for the layers button alone. */
  readonly hasSheet: boolean;
}

/** A column, a row where a column does not fit, or nothing where neither does. */
export function MapButtons({ hasSheet }: MapButtonsProps): ReactNode {
  const [areaHeight, setAreaHeight] = useState(Infinity);
  const isRotated = useCameraState((state) => selectHeadingDeg(state) !== 0);
  const isLayersButtonInTopBar = useIsLayersButtonInTopBar();
  const buttons = [
    !hasSheet && isRotated && <NorthButton key="north" />,
    !isLayersButtonInTopBar && <LayersButton key="layers" />,
    !hasSheet && <RangeFinderButton key="range-finder" />,
    !hasSheet && <RecordButton key="record" />,
    !hasSheet && <FollowButton key="follow" />,
  ].filter(Boolean);
  const rowCount = Math.floor(areaHeight / sizes.mapButton);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      {rowCount > 0 && buttons.length > 0 && (
        <Panel style={rowCount < buttons.length && styles.row}>{buttons}</Panel>
      )}
    </View>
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
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
