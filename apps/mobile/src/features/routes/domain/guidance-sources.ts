import type { LatLon } from '@northing/geo';
import type { Route, Waypoint } from '@northing/protocol';

import {
  getPreviousWaypoint,
  getTarget,
  type Guidance,
  hasRoute,
} from './guidance';

export interface GuidanceTarget {
  readonly name: string;
  readonly position: LatLon;
  /** Lets `moveTarget` address a target that can move. */
  readonly targetId?: string;
  /** When the target was at `position`. The panel then shows its age. */
  readonly timeMs?: number;
}

const INITIAL_PROGRESS = {
  targetIndex: 0,
  direction: 1,
  origin: null,
  status: 'approaching',
} as const;

export function buildRouteGuidance({ id, name, waypoints }: Route): Guidance {
  return {
    ...INITIAL_PROGRESS,
    name,
    sourceId: id,
    waypoints,
    targetTimeMs: null,
  };
}

export function buildTargetGuidance({
  name,
  position: { lat, lon },
  targetId,
  timeMs,
}: GuidanceTarget): Guidance {
  return {
    ...INITIAL_PROGRESS,
    name,
    sourceId: targetId ?? null,
    waypoints: [{ lat, lon, name }],
    targetTimeMs: timeMs ?? null,
  };
}

/** Applies an edit of the guided route. Returns `null` if it was deleted. */
export function synchronizeWithRoutes(
  guidance: Guidance,
  routesById: ReadonlyMap<string, Route>
): Guidance | null {
  if (guidance.sourceId === null || !hasRoute(guidance)) return guidance;

  const route = routesById.get(guidance.sourceId);
  if (route === undefined) return null;

  const { name, waypoints } = route;
  if (waypoints === guidance.waypoints) return guidance;
  const targetIndex = findTargetIndex(guidance, waypoints);
  return { ...guidance, name, waypoints, targetIndex };
}

function findTargetIndex(
  guidance: Guidance,
  waypoints: readonly Waypoint[]
): number {
  const { targetIndex, direction } = guidance;

  // A route can visit one position twice, so the nearest index wins.
  function findIndex(position: LatLon | null): number | undefined {
    return waypoints
      .flatMap(({ lat, lon }, index) =>
        lat === position?.lat && lon === position.lon ? [index] : []
      )
      .sort((a, b) => Math.abs(a - targetIndex) - Math.abs(b - targetIndex))[0];
  }

  // A moved or removed target gives way to what follows the last one passed.
  const previousIndex = findIndex(getPreviousWaypoint(guidance));
  const index =
    findIndex(getTarget(guidance)) ??
    (previousIndex === undefined ? targetIndex : previousIndex + direction);
  return Math.max(0, Math.min(index, waypoints.length - 1));
}
