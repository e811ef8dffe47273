import { type ColorName, sizes, spacing } from '@northing/design';
import { calculateBounds, type LatLon } from '@northing/geo';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { usePalette } from '@/core/theme/theme-context';

import type { PointCluster } from '../../domain/cluster-points';
import { useMapFeature } from '../map-context';
import { CenteredMarker } from './centered-marker';

interface ClusterMarkerProps {
  readonly cluster: PointCluster<{ readonly position: LatLon }>;
  readonly label: string;
  readonly color: ColorName;
  readonly zIndex: number;
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster: { position, points },
  label,
  color,
  zIndex,
}: ClusterMarkerProps): ReactNode {
  const { cameraController } = useMapFeature();
  const palette = usePalette();

  function zoomToCluster(): void {
    const { camera, viewportSize } = cameraController.store.getState();
    const bounds = calculateBounds(points.map((point) => point.position));
    if (bounds === null) return;
    cameraController.fitFocus(
      { bounds, minZoom: camera.zoom + 1 },
      { width: viewportSize.width * 0.8, height: viewportSize.height / 2 }
    );
  }

  return (
    <CenteredMarker
      position={position}
      label={label}
      zIndex={zIndex}
      onPress={zoomToCluster}
    >
      <View
        style={[
          styles.badge,
          { backgroundColor: palette.card, borderColor: palette[color] },
        ]}
      >
        <Text variant="secondaryStrong" allowFontScaling={false} isTabular>
          {abbreviateCount(points.length)}
        </Text>
      </View>
    </CenteredMarker>
  );
});

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

const styles = StyleSheet.create({
  // A number in a circle is a waypoint.
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.badge,
    height: sizes.marker,
    borderWidth: sizes.outline,
    borderRadius: spacing.sm,
  },
});
