import type { LatLon } from '@northing/geo';
import type { Route } from '@northing/protocol';

import type { Guidance } from './guidance';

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
