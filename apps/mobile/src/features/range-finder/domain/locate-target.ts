import {
  calculateDeclinationDeg,
  calculateDestination,
  type LatLon,
  toRadians,
} from '@northing/geo';
import { err, ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';

import type { LrfReading } from './reading';

const MAX_ACCURACY_M = 50;

/** For this long after a shot, the observer is assumed not to have moved. */
const MAX_FIX_DELAY_MS = 30_000;

interface CurrentLocation {
  readonly fix: Fix | null;
  readonly nowMs: number;
}

/** Returns the position that `reading` points at, or why it is unknown. */
export function locateTarget(
  reading: LrfReading,
  location: CurrentLocation
): Result<LatLon, AppError> {
  const { distanceM, azimuthDeg, inclinationDeg } = reading;
  if (distanceM === null)
    return err({ textKey: 'rangeFinder.error.noDistance' });
  if (azimuthDeg === null)
    return err({ textKey: 'rangeFinder.error.noAzimuth' });
  if (inclinationDeg === null) {
    return err({ textKey: 'rangeFinder.error.noInclination' });
  }

  return selectStartFix(reading, location).map((start) => {
    const declinationDeg =
      reading.northReference === 'magnetic'
        ? calculateDeclinationDeg({ position: start, timeMs: start.timeMs })
        : 0;
    return calculateDestination(start, {
      bearingDeg: azimuthDeg + declinationDeg,
      distanceM: distanceM * Math.cos(toRadians(inclinationDeg)),
    });
  });
}

/** Prefers the fix at the time of the shot: the observer may have moved since. */
function selectStartFix(
  reading: LrfReading,
  { fix, nowMs }: CurrentLocation
): Result<Fix, AppError> {
  const currentFix = validateFix(fix, nowMs);
  if (currentFix.isErr()) return currentFix;

  const readingTimeMs = Date.parse(reading.at);
  const observerFix = validateFix(reading.observerFix, readingTimeMs);
  if (observerFix.isOk()) return observerFix;

  return nowMs - readingTimeMs <= MAX_FIX_DELAY_MS
    ? currentFix
    : err({ textKey: 'rangeFinder.error.readingBeforeFix' });
}

function validateFix(fix: Fix | null, timeMs: number): Result<Fix, AppError> {
  if (fix === null || !isFixFresh(fix, timeMs)) {
    return err({ textKey: 'rangeFinder.error.noFix' });
  }
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
    return err({ textKey: 'rangeFinder.error.inaccurateFix' });
  }
  return ok(fix);
}
