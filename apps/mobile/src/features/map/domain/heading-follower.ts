import { normalizeAngleDeg } from '@northing/geo';

/** Longer than a camera animation, so that the camera comes to rest between. */
const TURN_INTERVAL_MS = 500;

/** Smaller changes are compass noise. */
const MIN_TURN_DEG = 3;

interface HeadingFollowerOptions {
  /** Returns `null` while the camera must not turn. */
  readonly getTargetHeadingDeg: () => number | null;
  readonly getCameraHeadingDeg: () => number;
  readonly turnCamera: (headingDeg: number) => void;
}

/** Returns the smaller angle between two headings, in [0, 180]. */
export function calculateTurnDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(normalizeAngleDeg(toDeg - fromDeg + 180) - 180);
}

/**
 * Returns a throttled function that turns the camera to the target heading. A
 * change during the interval is applied when the interval ends.
 */
export function createHeadingFollower({
  getTargetHeadingDeg,
  getCameraHeadingDeg,
  turnCamera,
}: HeadingFollowerOptions): () => void {
  let isThrottled = false;

  return function updateHeading() {
    const headingDeg = getTargetHeadingDeg();
    if (isThrottled || headingDeg === null) return;
    if (calculateTurnDeg(getCameraHeadingDeg(), headingDeg) < MIN_TURN_DEG)
      return;

    isThrottled = true;
    turnCamera(headingDeg);
    setTimeout(() => {
      isThrottled = false;
      updateHeading();
    }, TURN_INTERVAL_MS);
  };
}
