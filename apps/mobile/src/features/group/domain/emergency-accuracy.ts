import { calculateDistanceM, formatDistance, type LatLon } from '@northing/geo';

import { t } from '@/core/i18n/translate';
import type { Fix } from '@/features/location/domain/fix';

/** A first fix often comes from the mobile network, and is kilometres off. */
const MAX_PRECISE_ACCURACY_M = 50;

interface EmergencyPosition {
  readonly position: LatLon | undefined;
  /** `null` unless `position` is from a fix that was fresh. */
  readonly accuracyM: number | null;
}

export function isFixApproximate(fix: Fix): fix is Fix & { accuracyM: number } {
  return fix.accuracyM !== null && fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** Returns an empty note for a precise `fix`. */
export function buildAccuracyNote(fix: Fix): string {
  if (!isFixApproximate(fix)) return '';
  return t('emergency.approximate', {
    distance: formatDistance(fix.accuracyM, 'metric'),
  });
}

/** An approximate `fix` must halve the error, or contradict an old position. */
export function isFixImprovement(
  fix: Fix,
  { position, accuracyM }: EmergencyPosition
): boolean {
  if (position === undefined || !isFixApproximate(fix)) return true;
  return accuracyM === null
    ? calculateDistanceM(fix, position) > fix.accuracyM
    : fix.accuracyM <= accuracyM / 2;
}
