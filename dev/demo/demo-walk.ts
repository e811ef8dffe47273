import {
  calculateDestination,
  type LatLon,
  normalizeAngleDeg,
  toDegrees,
} from '@northing/geo';

/** A ridge on the demo map. */
const DEMO_CENTER: LatLon = { lat: 44.436, lon: -103.815 };
const WALKING_SPEED_MPS = 1.8;

interface CircularWalk {
  readonly center: LatLon;
  readonly radiusM: number;
  readonly speedMps?: number;
}

interface WalkSample extends LatLon {
  readonly courseDeg: number;
  readonly speedMps: number;
  readonly altitudeM: number;
}

export const OWN_WALK: CircularWalk = { center: DEMO_CENTER, radiusM: 120 };

export const VEHICLE_CIRCUIT: CircularWalk = {
  center: DEMO_CENTER,
  radiusM: 420,
  speedMps: 7,
};

export function createTeammateWalk(index: number): CircularWalk {
  return {
    center: calculateDestination(DEMO_CENTER, {
      bearingDeg: 25 + 90 * index,
      distanceM: index % 2 === 0 ? 480 : 280,
    }),
    radiusM: 70 + 10 * index,
  };
}

/** The position depends on `timeMs` only, so it is continuous across restarts. */
export function sampleWalk(
  { center, radiusM, speedMps = WALKING_SPEED_MPS }: CircularWalk,
  timeMs: number
): WalkSample {
  const angleRad = ((timeMs / 1000) * speedMps) / radiusM;
  const bearingDeg = normalizeAngleDeg(toDegrees(angleRad));
  return {
    ...calculateDestination(center, { bearingDeg, distanceM: radiusM }),
    courseDeg: normalizeAngleDeg(bearingDeg + 90),
    speedMps,
    altitudeM: 1350 + 25 * Math.sin(angleRad),
  };
}
