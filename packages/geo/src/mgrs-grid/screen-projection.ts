import { normalizeLongitude, toRadians } from '../angles';
import type { LatLon } from '../lat-lon';
import {
  calculateWorldSizeDp,
  type CameraPosition,
  projectToMercator,
  unprojectFromMercator,
} from '../web-mercator';

/** Measured in dp from the camera's centre, rightward and downward. */
export type ScreenPoint = [x: number, y: number];

export interface ScreenProjection {
  readonly project: (position: LatLon) => ScreenPoint;
  readonly unproject: (point: ScreenPoint) => LatLon;
}

export function createScreenProjection(
  { center, zoom }: CameraPosition,
  headingDeg: number
): ScreenProjection {
  const worldSizeDp = calculateWorldSizeDp(zoom);
  const origin = projectToMercator(center);
  const cos = Math.cos(toRadians(headingDeg));
  const sin = Math.sin(toRadians(headingDeg));

  return {
    project: (position) => {
      const eastDp =
        (normalizeLongitude(position.lon - center.lon) / 360) * worldSizeDp;
      const southDp = (projectToMercator(position).y - origin.y) * worldSizeDp;
      return [eastDp * cos + southDp * sin, southDp * cos - eastDp * sin];
    },
    unproject: ([x, y]) => {
      const { lat, lon } = unprojectFromMercator({
        x: origin.x + (x * cos - y * sin) / worldSizeDp,
        y: origin.y + (x * sin + y * cos) / worldSizeDp,
      });
      return { lat, lon: normalizeLongitude(lon) };
    },
  };
}

export function calculateScreenDistanceDp(
  from: ScreenPoint,
  to: ScreenPoint
): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}
