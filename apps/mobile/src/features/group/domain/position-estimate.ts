import { calculateDistanceM, formatDistance, type LatLon } from '@northing/geo';
import { describePositionAge, type OwnPosition } from '@northing/protocol';

import { t } from '@/core/i18n/translate';
import { isInFuture } from '@/features/location/domain/fix';

import { joinNotes } from './emergency-note';

/** A first fix often comes from the mobile network, and is kilometres off. */
const MAX_PRECISE_ACCURACY_M = 50;

/** A position that this phone measured, as an emergency states it. */
export interface PositionEstimate {
  readonly position: LatLon;
  /** On the server's clock. */
  readonly timeMs: number;
  /** At least `MAX_PRECISE_ACCURACY_M`, so that jitter causes no update. */
  readonly accuracyM: number;
  /** `false` if the fix was already old when the emergency was raised. */
  readonly isCurrent: boolean;
  /** States the age and the accuracy. Empty for a final estimate. */
  readonly note: string;
}

/** Both times are on the server's clock. */
interface EstimateTimes {
  readonly raisedAtMs: number;
  readonly nowMs: number;
}

export function buildEstimate(
  report: OwnPosition,
  { raisedAtMs, nowMs }: EstimateTimes
): PositionEstimate {
  const timeMs = Date.parse(report.at);
  // After the clock is set back, `timeMs` and `raisedAtMs` can exceed `nowMs`.
  const ageNote = isInFuture(timeMs, nowMs)
    ? t('emergency.unknownAge')
    : describePositionAge(report, Math.min(raisedAtMs, nowMs));

  const accuracyM = Math.max(report.accuracyM ?? 0, MAX_PRECISE_ACCURACY_M);
  return {
    position: { lat: report.lat, lon: report.lon },
    timeMs,
    accuracyM,
    isCurrent: ageNote === '',
    note: joinNotes(ageNote, describeAccuracy(accuracyM)),
  };
}

export function isEstimateFinal(estimate: PositionEstimate): boolean {
  return estimate.isCurrent && estimate.accuracyM <= MAX_PRECISE_ACCURACY_M;
}

/** Every update is published, so a small gain does not count. */
export function isBetterEstimate(
  candidate: PositionEstimate,
  estimate: PositionEstimate
): boolean {
  if (isEstimateFinal(candidate)) return true;

  const distanceM = calculateDistanceM(candidate.position, estimate.position);
  if (!estimate.isCurrent) {
    const isLater = candidate.isCurrent || candidate.timeMs > estimate.timeMs;
    return isLater && distanceM > candidate.accuracyM;
  }
  const hasMoved = distanceM > candidate.accuracyM + estimate.accuracyM;
  const isErrorHalved = candidate.accuracyM <= estimate.accuracyM / 2;
  return candidate.isCurrent && (hasMoved || isErrorHalved);
}

/** Whoever placed an emergency by hand may know more than an approximate fix. */
export function isBetterThanManualPosition(
  candidate: PositionEstimate,
  manualPosition: LatLon
): boolean {
  if (isEstimateFinal(candidate)) return true;

  const distanceM = calculateDistanceM(candidate.position, manualPosition);
  return candidate.isCurrent && distanceM > candidate.accuracyM;
}

function describeAccuracy(accuracyM: number): string {
  if (accuracyM <= MAX_PRECISE_ACCURACY_M) return '';
  return t('emergency.approximate', {
    distance: formatDistance(accuracyM, 'metric'),
  });
}
