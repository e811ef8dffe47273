import {
  calculateDeclinationDeg,
  calculateDestination,
  formatShortLength,
  type LatLon,
  toRadians,
  type UnitSystem,
} from '@northing/geo';
import { err, ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';

import type { LrfReading, RawReading } from './reading';

const MAX_ACCURACY_M = 50;

/** For this long after a shot, the observer is assumed not to have moved. */
const MAX_FIX_DELAY_MS = 30_000;

interface ObserverState {
  readonly fix: Fix | null;
  readonly timeMs: number;
  /** The units of a length in an error message. */
  readonly units: UnitSystem;
}

/** Returns the position that `reading` points at, or why it is unknown. */
export function locateTarget(
  reading: RawReading,
  observer: ObserverState
): Result<LatLon, AppError> {
  const { distanceM, azimuthDeg, inclinationDeg, at } = reading;
  if (distanceM === null)
    return err({ textKey: 'rangeFinder.error.noDistance' });
  if (azimuthDeg === null)
    return err({ textKey: 'rangeFinder.error.noAzimuth' });
  if (inclinationDeg === null) {
    return err({ textKey: 'rangeFinder.error.noInclination' });
  }

  return selectStartFix(reading, observer).map((start) => {
    const declinationDeg =
      reading.northReference === 'magnetic'
        ? calculateDeclinationDeg({ position: start, timeMs: start.timeMs })
        : 0;
    return calculateTargetPosition(start, {
      distanceM,
      azimuthDeg: azimuthDeg + declinationDeg,
      inclinationDeg,
      at,
    });
  });
}

function calculateTargetPosition(start: LatLon, reading: LrfReading): LatLon {
  return calculateDestination(start, {
    bearingDeg: reading.azimuthDeg,
    distanceM: reading.distanceM * Math.cos(toRadians(reading.inclinationDeg)),
  });
}

/** Prefers the fix at the time of the shot: the observer may have moved since. */
function selectStartFix(
  reading: RawReading,
  observer: ObserverState
): Result<Fix, AppError> {
  const currentFix = validateFix(observer);
  if (currentFix.isErr()) return currentFix;

  const readingTimeMs = Date.parse(reading.at);
  const observerFix = validateFix({
    ...observer,
    fix: reading.observerFix,
    timeMs: readingTimeMs,
  });
  if (observerFix.isOk()) return observerFix;

  return observer.timeMs - readingTimeMs <= MAX_FIX_DELAY_MS
    ? currentFix
    : err({ textKey: 'rangeFinder.error.readingBeforeFix' });
}

function validateFix({
  fix,
  timeMs,
  units,
}: ObserverState): Result<Fix, AppError> {
  if (fix === null || !isFixFresh(fix, timeMs)) {
    return err({ textKey: 'rangeFinder.error.noFix' });
  }
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
    const limit = formatShortLength(MAX_ACCURACY_M, units);
    return err({
      textKey: 'rangeFinder.error.inaccurateFix',
      values: { limit },
    });
  }
  return ok(fix);
}
