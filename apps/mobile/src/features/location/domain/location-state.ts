import { calculateDeclinationDeg, normalizeAngleDeg } from '@northing/geo';

import type { Fix } from './fix';
import type { CompassReading, LocationAccess } from './location-provider';

/** What a user cannot do without a precise position. */
export type LocationAction =
  'recording' | 'guidance' | 'marking' | 'position-sharing';

/** What keeps the GPS on with the screen off. */
export type BackgroundSubscriber =
  'recording' | 'guidance' | 'position-sharing' | 'emergency';

interface AccessPrompt {
  /** `reason` precedes the system's dialog; `refusal` offers the settings. */
  readonly type: 'reason' | 'refusal';
  readonly action: LocationAction;
}

export interface LocationState {
  /** `null` until the first check. */
  readonly access: LocationAccess | null;
  /** The latest fix, of any age. */
  readonly fix: Fix | null;
  /** The direction of the phone's top edge, in whole degrees from true north. */
  readonly headingDeg: number | null;
  readonly backgroundSubscribers: readonly BackgroundSubscriber[];
  /** `true` while background updates are needed and their start has failed. */
  readonly hasBackgroundFailure: boolean;
  readonly accessPrompt: AccessPrompt | null;
}

/** Returns `null` for a magnetic `reading` while no `fix` gives a declination. */
export function convertToTrueHeadingDeg(
  { headingDeg, northReference }: CompassReading,
  fix: Fix | null
): number | null {
  if (northReference === 'true')
    return normalizeAngleDeg(Math.round(headingDeg));
  if (fix === null) return null;

  const declinationDeg = calculateDeclinationDeg({
    position: fix,
    timeMs: fix.timeMs,
  });
  return normalizeAngleDeg(Math.round(headingDeg + declinationDeg));
}
