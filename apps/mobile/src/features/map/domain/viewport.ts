import type { Bounds } from '@northing/geo';

export interface Viewport {
  /** Contains the screen at every heading of the camera. */
  readonly bounds: Bounds;
  /** The zoom of the camera, rounded to a whole level. */
  readonly zoom: number;
}
