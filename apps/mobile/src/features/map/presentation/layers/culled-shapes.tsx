import {
  calculateLineBounds,
  isOverlappingBounds,
  type LatLon,
} from '@northing/geo';
import { type ReactNode, useMemo } from 'react';

import { createLineSimplifier } from '../../domain/line-simplifier';
import type { AreaProps, LineProps } from '../../map-engine';
import { useMapFeature } from '../map-context';
import { useViewport } from './use-viewport';

/**
 * A line that is mounted only in the viewport, and simplified for the zoom.
 * The work is cached for as long as `positions` keeps its identity.
 */
export function CulledLine({
  positions,
  color,
  width,
  onPress,
}: LineProps): ReactNode {
  const { Line } = useMapFeature().engine;
  const vertices = useVisibleVertices(positions);

  // A new element would send every vertex to the native map again.
  return useMemo(
    () =>
      vertices && (
        <Line
          positions={vertices}
          color={color}
          width={width}
          onPress={onPress}
        />
      ),
    [Line, vertices, color, width, onPress]
  );
}

/** The counterpart of {@link CulledLine} for an area. */
export function CulledArea({
  positions,
  color,
  fillColor,
  width,
  onPress,
}: AreaProps): ReactNode {
  const { Area } = useMapFeature().engine;
  const vertices = useVisibleVertices(positions);

  return useMemo(
    () =>
      vertices && (
        <Area
          positions={vertices}
          color={color}
          fillColor={fillColor}
          width={width}
          onPress={onPress}
        />
      ),
    [Area, vertices, color, fillColor, width, onPress]
  );
}

/** Returns `null` if the whole shape is outside the viewport. */
function useVisibleVertices(
  positions: readonly LatLon[]
): readonly LatLon[] | null {
  const viewport = useViewport();
  const bounds = useMemo(() => calculateLineBounds(positions), [positions]);
  const simplify = useMemo(() => createLineSimplifier(positions), [positions]);

  return bounds && isOverlappingBounds(bounds, viewport.bounds)
    ? simplify(viewport)
    : null;
}
