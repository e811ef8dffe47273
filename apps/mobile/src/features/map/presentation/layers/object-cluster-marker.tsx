import { radius, sizes } from '@northing/design';
import { calculateBounds } from '@northing/geo';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { formatCount } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/theme-context';

import type { PointCluster } from '../../domain/cluster-points';
import type { IndexedObject } from '../../domain/object-index';
import { useMapFeature } from '../map-context';
import { MARKER_Z_INDEX } from './marker-order';

export const ObjectClusterMarker = memo(function ObjectClusterMarker({
  cluster: { position, points },
}: {
  readonly cluster: PointCluster<IndexedObject>;
}): ReactNode {
  const { engine, cameraController } = useMapFeature();
  const { card, primary } = usePalette();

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
    <engine.Marker
      position={position}
      label={formatCount('objects.count', points.length)}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      anchorY={sizes.touchTarget / 2}
      zIndex={MARKER_Z_INDEX.object}
      onPress={zoomToCluster}
    >
      <View
        style={[styles.circle, { backgroundColor: card, borderColor: primary }]}
      >
        <Text variant="secondaryStrong" allowFontScaling={false} isTabular>
          {abbreviateCount(points.length)}
        </Text>
      </View>
    </engine.Marker>
  );
});

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.badge,
    height: sizes.badge,
    margin: (sizes.touchTarget - sizes.badge) / 2,
    borderWidth: sizes.outline,
    borderRadius: radius.round,
  },
});
