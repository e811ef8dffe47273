import {
  calculateDistanceM,
  calculateLegOffset,
  type LatLon,
} from '@northing/geo';
import { latLonSchema, type Waypoint } from '@northing/protocol';
import { z } from 'zod';

export const guidanceSchema = z.object({
  name: z.string(),
  /** The id of the route, or the `targetId` of a moving target. */
  sourceId: z.string().nullable(),
  /** In the route's order, so that reversing keeps their numbers. */
  waypoints: z.array(latLonSchema.extend({ name: z.string() })).readonly(),
  targetIndex: z.int(),
  /** The difference between the indexes of consecutive targets. */
  direction: z.literal([1, -1]),
  /** The start of the first leg, or `null` until the next fix supplies it. */
  origin: latLonSchema.nullable(),
  /** When a moving target was at its position. */
  targetTimeMs: z.number().nullable(),
  status: z.enum([
    'approaching',
    /** Suspends advancing until a fix lies outside the arrival radius. */
    'returning',
    'overshot',
    'overshoot-dismissed',
    'arrived',
  ]),
});
export type Guidance = Readonly<z.infer<typeof guidanceSchema>>;

export function isGuiding(guidance: Guidance | null): boolean {
  return guidance !== null && guidance.status !== 'arrived';
}

/** Returns `true` while `guidance` follows the route or target `sourceId`. */
export function isActiveSource(
  guidance: Guidance | null,
  sourceId: string
): boolean {
  return guidance?.sourceId === sourceId && isGuiding(guidance);
}

/** Returns `false` for guidance to a single position. */
export function hasRoute({ waypoints }: Guidance): boolean {
  return waypoints.length > 1;
}

export function getTarget({ waypoints, targetIndex }: Guidance): Waypoint {
  const target = waypoints[targetIndex];
  if (target === undefined) {
    throw new RangeError(
      `targetIndex must be below ${waypoints.length}, received ${targetIndex}`
    );
  }
  return target;
}

export function getNextWaypoint(guidance: Guidance): Waypoint | null {
  return guidance.waypoints[guidance.targetIndex + guidance.direction] ?? null;
}

export function getPreviousWaypoint(guidance: Guidance): Waypoint | null {
  return guidance.waypoints[guidance.targetIndex - guidance.direction] ?? null;
}

export function getLegStart(guidance: Guidance): LatLon | null {
  return getPreviousWaypoint(guidance) ?? guidance.origin;
}

/** Positive to the right of the leg. `null` while the leg has no direction. */
export function calculateCrossTrackM(
  guidance: Guidance,
  position: LatLon
): number | null {
  const from = getLegStart(guidance);
  const to = getTarget(guidance);
  if (from === null || calculateDistanceM(from, to) === 0) return null;
  return calculateLegOffset(position, { from, to }).crossTrackM;
}

export interface NumberedWaypoint extends Waypoint {
  readonly number: number;
}

/** Returns the target and the waypoints after it, in the order of travel. */
export function listRemainingWaypoints({
  waypoints,
  targetIndex,
  direction,
}: Guidance): NumberedWaypoint[] {
  const numberedWaypoints = waypoints.map(({ lat, lon, name }, index) => ({
    lat,
    lon,
    name,
    number: index + 1,
  }));
  return direction === 1
    ? numberedWaypoints.slice(targetIndex)
    : numberedWaypoints.slice(0, targetIndex + 1).reverse();
}

export function targetNextWaypoint(guidance: Guidance): Guidance {
  if (getNextWaypoint(guidance) === null) return guidance;
  const targetIndex = guidance.targetIndex + guidance.direction;
  return { ...guidance, targetIndex, status: 'approaching' };
}

export function targetPreviousWaypoint(guidance: Guidance): Guidance {
  if (getPreviousWaypoint(guidance) === null) return guidance;
  const targetIndex = guidance.targetIndex - guidance.direction;
  return { ...guidance, targetIndex, origin: null, status: 'returning' };
}

export function dismissOvershoot(guidance: Guidance): Guidance {
  return { ...guidance, status: 'overshoot-dismissed' };
}

/** Targets the waypoint last passed or, before the first, the far end. */
export function reverseDirection(guidance: Guidance): Guidance {
  const { waypoints, targetIndex, direction } = guidance;
  return {
    ...guidance,
    targetIndex:
      getPreviousWaypoint(guidance) === null
        ? waypoints.length - 1 - targetIndex
        : targetIndex - direction,
    direction: direction === 1 ? -1 : 1,
    origin: null,
    status: 'approaching',
  };
}
