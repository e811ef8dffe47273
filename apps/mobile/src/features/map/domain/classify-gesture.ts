import {
  calculateDistanceM,
  calculateMetersPerDp,
  type LatLon,
} from '@northing/geo';

import type { Camera } from '../map-engine';
import { calculateTurnDeg } from './heading-follower';

/** A pinch shifts the centre by less than this, and keeps following. */
const PAN_THRESHOLD_DP = 40;

/** A pinch turns the map by less than this, and keeps heading-up. */
const ROTATION_THRESHOLD_DEG = 15;

interface Gesture {
  readonly startCamera: Camera;
  readonly camera: Camera;
  readonly ownPosition: LatLon | null;
}

export function classifyGesture({
  startCamera,
  camera,
  ownPosition,
}: Gesture): { isPan: boolean; isRotation: boolean } {
  // Measured from `ownPosition`, so that short pans add up.
  const panOrigin = ownPosition ?? startCamera.center;
  const panDistanceDp =
    calculateDistanceM(panOrigin, camera.center) / calculateMetersPerDp(camera);
  const rotationDeg = calculateTurnDeg(
    startCamera.headingDeg,
    camera.headingDeg
  );
  return {
    isPan: panDistanceDp > PAN_THRESHOLD_DP,
    isRotation: rotationDeg > ROTATION_THRESHOLD_DEG,
  };
}
