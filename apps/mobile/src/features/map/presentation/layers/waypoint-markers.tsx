import type { LatLon } from '@northing/geo';
import { type ReactNode, useMemo } from 'react';

import type { NumberedWaypoint } from '@/features/routes/domain/guidance';
import { selectMarkerIndexes } from '@/features/routes/domain/select-marker-indexes';
import { formatWaypointName } from '@/features/routes/presentation/route-text';
import { WaypointBadge } from '@/features/routes/presentation/waypoint-badge';

import type { MarkerProps } from '../../map-engine';
import { CenteredMarker } from './centered-marker';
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
  const { name, number } = waypoint;
  // A new element would redraw the native marker.
  const badge = useMemo(
    () => <WaypointBadge number={number} isHighlighted={isHighlighted} />,
    [number, isHighlighted]
  );

  return (
    <CenteredMarker
      {...handlers}
      position={waypoint}
      label={formatWaypointName(name, number)}
      zIndex={MARKER_Z_INDEX[handlers.onDragEnd ? 'draft' : 'waypoint']}
    >
      {badge}
    </CenteredMarker>
  );
}
