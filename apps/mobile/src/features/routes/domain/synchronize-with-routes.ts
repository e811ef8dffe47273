import { isSamePosition, type LatLon } from '@northing/geo';
import type { Route } from '@northing/protocol';

import {
  countPassedWaypoints,
  hasOppositeOrder,
  hasSamePositions,
} from './compare-waypoints';
import {
  getLegStart,
  getTarget,
  type Guidance,
  hasRoute,
  listRemainingWaypoints,
  reverseDirection,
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

  const alignedGuidance = hasOppositeOrder(waypoints, guidance.waypoints)
    ? reverseOrder(guidance)
    : guidance;
  const targetIndex = selectTargetIndex(alignedGuidance, waypoints);
  const editedGuidance = { ...alignedGuidance, name, waypoints, targetIndex };
  // `origin` keeps the leg if the edit removed every waypoint before it.
  return isSamePosition(getTarget(editedGuidance), getTarget(guidance))
    ? { ...editedGuidance, origin: getLegStart(guidance) }
    : { ...editedGuidance, origin: null, status: 'approaching' };
}

/** Reverses the waypoints, and travels the current leg in their new order. */
function reverseOrder(guidance: Guidance): Guidance {
  const { waypoints, targetIndex } =
    guidance.direction === 1 ? reverseDirection(guidance) : guidance;
  return {
    ...guidance,
    waypoints: [...waypoints].reverse(),
    targetIndex: waypoints.length - 1 - targetIndex,
    direction: 1,
  };
}

/** Selects the waypoint that follows those passed, or else the last one. */
function selectTargetIndex(
  guidance: Guidance,
  waypoints: readonly LatLon[]
): number {
  const isForward = guidance.direction === 1;
  const listInTravelOrder = (
    positions: readonly LatLon[]
  ): readonly LatLon[] => (isForward ? positions : [...positions].reverse());

  const remaining = listRemainingWaypoints(guidance);
  const passedCount = countPassedWaypoints(listInTravelOrder(waypoints), {
    passed: listInTravelOrder(guidance.waypoints).slice(0, -remaining.length),
    remaining,
  });
  const lastIndex = waypoints.length - 1;
  const travelIndex = Math.min(passedCount, lastIndex);
  return isForward ? travelIndex : lastIndex - travelIndex;
}
