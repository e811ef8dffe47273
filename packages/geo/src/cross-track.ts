import { toRadians } from './angles';
import type { LatLon } from './lat-lon';
import {
  calculateBearingDeg,
  calculateDistanceM,
  EARTH_RADIUS_M,
} from './sphere';

interface Leg {
  readonly from: LatLon;
  readonly to: LatLon;
}

interface LegOffset {
  /** Positive to the right of the leg, negative to its left. */
  readonly crossTrackM: number;
  /** Measured from `from` towards `to`, and negative behind `from`. */
  readonly alongTrackM: number;
}

/** Locates `position` relative to the great circle through `from` and `to`. */
export function calculateLegOffset(
  position: LatLon,
  { from, to }: Leg
): LegOffset {
  const arcRad = calculateDistanceM(from, position) / EARTH_RADIUS_M;
  const angleRad = toRadians(
    calculateBearingDeg(from, position) - calculateBearingDeg(from, to)
  );

  return {
    crossTrackM:
      EARTH_RADIUS_M * Math.asin(Math.sin(arcRad) * Math.sin(angleRad)),
    alongTrackM:
      EARTH_RADIUS_M *
      Math.atan2(Math.sin(arcRad) * Math.cos(angleRad), Math.cos(arcRad)),
  };
}
