import { sizes } from '@northing/design';
import type { LatLon } from '@northing/geo';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumberedWaypoint } from '@/features/routes/domain/guidance';
import { selectMarkerIndexes } from '@/features/routes/domain/select-marker-indexes';
import { formatWaypointName } from '@/features/routes/presentation/route-text';
import { WaypointBadge } from '@/features/routes/presentation/waypoint-badge';

import type { MarkerProps } from '../../map-engine';
import { useMapFeature } from '../map-context';
import { MARKER_Z_INDEX } from './marker-order';
import { useViewport } from './use-viewport';

interface WaypointMarkersProps {
  readonly waypoints: readonly (NumberedWaypoint & { readonly key: string })[];
  readonly maxCount: number;
  readonly highlightedIndex: number | null;
  readonly onPress?: (key: string) => void;
  readonly onDragEnd?: (key: string, position: LatLon) => void;
}

export function WaypointMarkers({
  waypoints,
  maxCount,
  highlightedIndex,
  onPress,
  onDragEnd,
}: WaypointMarkersProps): ReactNode {
  const { bounds } = useViewport();
  const indexes = selectMarkerIndexes(waypoints, {
    bounds,
    maxCount,
    preferredIndex: highlightedIndex,
  });

  return indexes.map((index) => {
    const waypoint = waypoints[index];
    if (waypoint === undefined) return null;
    return (
      <WaypointMarker
        key={waypoint.key}
        waypoint={waypoint}
        isHighlighted={index === highlightedIndex}
        onPress={onPress && (() => onPress(waypoint.key))}
        onDragEnd={onDragEnd && ((to) => onDragEnd(waypoint.key, to))}
      />
    );
  });
}

interface WaypointMarkerProps extends Pick<
  MarkerProps,
  'onPress' | 'onDragEnd'
> {
  readonly waypoint: NumberedWaypoint;
  readonly isHighlighted: boolean;
}

function WaypointMarker({
  waypoint,
  isHighlighted,
  ...handlers
}: WaypointMarkerProps): ReactNode {
  const { Marker } = useMapFeature().engine;
  const { name, number } = waypoint;
  // A new element would redraw the native marker.
  const badge = useMemo(
    () => (
      <View style={styles.touchTarget}>
        <WaypointBadge number={number} isHighlighted={isHighlighted} />
      </View>
    ),
    [number, isHighlighted]
  );

  return (
    <Marker
      {...handlers}
      position={waypoint}
      label={formatWaypointName(name, number)}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      anchorY={sizes.touchTarget / 2}
      zIndex={MARKER_Z_INDEX[handlers.onDragEnd ? 'draft' : 'waypoint']}
    >
      {badge}
    </Marker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
