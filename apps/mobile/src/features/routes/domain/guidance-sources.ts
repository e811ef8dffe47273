import type { LatLon } from '@northing/geo';
import type { Route, Waypoint } from '@northing/protocol';

import { getTarget, type Guidance, hasRoute } from './guidance';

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

/** A target that was moved or removed is replaced by the one at its index. */
function findTargetIndex(
  guidance: Guidance,
  waypoints: readonly Waypoint[]
): number {
  const { targetIndex } = guidance;
  const target = getTarget(guidance);
  // A route can visit one position twice, so the nearest index wins.
  const [matchingIndex] = waypoints
    .flatMap(({ lat, lon }, index) =>
      lat === target.lat && lon === target.lon ? [index] : []
    )
    .sort((a, b) => Math.abs(a - targetIndex) - Math.abs(b - targetIndex));

  return matchingIndex ?? Math.min(targetIndex, waypoints.length - 1);
}
