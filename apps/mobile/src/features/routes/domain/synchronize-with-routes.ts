import { isSamePosition, type LatLon } from '@northing/geo';
import type { Route } from '@northing/protocol';

import {
  getPreviousWaypoint,
  getTarget,
  type Guidance,
  hasRoute,
} from './guidance';

/**
 * Applies an edit of the guided route. Returns `null` if the route was deleted,
 * or if its positions changed after the arrival.
 */
export function synchronizeWithRoutes(
  guidance: Guidance,
  routesById: ReadonlyMap<string, Route>
): Guidance | null {
  if (guidance.sourceId === null || !hasRoute(guidance)) return guidance;

  const route = routesById.get(guidance.sourceId);
  if (route === undefined) return null;

  const { name, waypoints } = route;
  if (waypoints === guidance.waypoints) return guidance;
  if (hasSamePositions(waypoints, guidance.waypoints)) {
    return { ...guidance, name, waypoints };
  }
  if (guidance.status === 'arrived') return null;

  const index = selectTargetIndex(guidance, waypoints);
  const targetIndex = Math.max(0, Math.min(index, waypoints.length - 1));
  const editedGuidance = { ...guidance, name, waypoints, targetIndex };
  return isSamePosition(getTarget(editedGuidance), getTarget(guidance))
    ? editedGuidance
    : { ...editedGuidance, origin: null, status: 'approaching' };
}

/** Selects the waypoint that now follows the last one passed. */
function selectTargetIndex(
  guidance: Guidance,
  waypoints: readonly LatLon[]
): number {
  const { targetIndex: oldTargetIndex, direction } = guidance;
  const lastIndex = waypoints.length - 1;
  const previous = getPreviousWaypoint(guidance);
  if (previous === null) return direction === 1 ? 0 : lastIndex;

  // The user stays on the current leg, which now runs the other way.
  const oldPreviousIndex = oldTargetIndex - direction;
  if (hasSamePositions(waypoints, [...guidance.waypoints].reverse())) {
    return lastIndex - oldPreviousIndex;
  }

  const previousIndex = findNearestIndex(waypoints, {
    position: previous,
    oldIndex: oldPreviousIndex,
  });
  const targetIndex = findNearestIndex(waypoints, {
    position: getTarget(guidance),
    oldIndex: oldTargetIndex,
  });
  if (previousIndex === undefined) return targetIndex ?? oldTargetIndex;

  const isTargetBeforePrevious =
    targetIndex !== undefined && (targetIndex - previousIndex) * direction < 0;
  return isTargetBeforePrevious ? targetIndex : previousIndex + direction;
}

/** A route can visit `position` twice, so the index nearest `oldIndex` wins. */
function findNearestIndex(
  waypoints: readonly LatLon[],
  { position, oldIndex }: { position: LatLon; oldIndex: number }
): number | undefined {
  return waypoints
    .flatMap((waypoint, index) =>
      isSamePosition(waypoint, position) ? [index] : []
    )
    .sort((a, b) => Math.abs(a - oldIndex) - Math.abs(b - oldIndex))[0];
}

function hasSamePositions(
  first: readonly LatLon[],
  second: readonly LatLon[]
): boolean {
  return (
    first.length === second.length &&
    first.every((position, index) => isSamePosition(position, second[index]))
  );
}
