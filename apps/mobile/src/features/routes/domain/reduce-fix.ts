import {
  calculateDistanceM,
  calculateLegOffset,
  type LatLon,
} from '@northing/geo';

import type { Fix } from '@/features/location/domain/fix';

import {
  getLegStart,
  getNextWaypoint,
  getTarget,
  type Guidance,
  targetNextWaypoint,
} from './guidance';

const ARRIVAL_RADIUS_M = 25;

/** A coarser fix cannot show that the user is inside the arrival radius. */
const MAX_ACCURACY_M = 50;

/** Applies a fresh `fix`. Returns `guidance` itself if nothing changes. */
export function reduceFix(guidance: Guidance, fix: Fix): Guidance {
  const { status } = guidance;
  const isCoarse = fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M;
  if (status === 'arrived' || isCoarse) return guidance;

  if (calculateDistanceM(fix, getTarget(guidance)) <= ARRIVAL_RADIUS_M) {
    if (status === 'returning') return guidance;
    return getNextWaypoint(guidance) === null
      ? { ...guidance, status: 'arrived' }
      : targetNextWaypoint(guidance);
  }
  if (status === 'returning') {
    // The user chose to go back, so being beyond the target raises no question.
    return { ...guidance, status: 'overshoot-dismissed' };
  }
  if (getLegStart(guidance) === null) {
    return { ...guidance, origin: { lat: fix.lat, lon: fix.lon } };
  }
  if (status === 'approaching' && isWaypointOvershot(guidance, fix)) {
    return { ...guidance, status: 'overshot' };
  }
  return guidance;
}

function isWaypointOvershot(guidance: Guidance, position: LatLon): boolean {
  const start = getLegStart(guidance);
  const target = getTarget(guidance);
  const next = getNextWaypoint(guidance);
  if (start === null || next === null) return false;

  const legLengthM = calculateDistanceM(start, target);
  const offset = calculateLegOffset(position, { from: start, to: target });
  if (offset.alongTrackM > legLengthM + ARRIVAL_RADIUS_M) return true;

  // On the inside of a turn, the user joins the next leg before this one ends.
  const nextOffset = calculateLegOffset(position, { from: target, to: next });
  return (
    offset.alongTrackM > legLengthM / 2 &&
    nextOffset.alongTrackM > ARRIVAL_RADIUS_M &&
    Math.abs(nextOffset.crossTrackM) + ARRIVAL_RADIUS_M <
      Math.abs(offset.crossTrackM)
  );
}
