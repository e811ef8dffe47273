import type { NorthReference } from '@northing/geo';

import type { Fix } from '@/features/location/domain/fix';

/** Beyond the range of any hand-held instrument. */
export const MAX_DISTANCE_M = 50_000;

export const UNIT_LENGTHS_M = { m: 1, yd: 0.9144, ft: 0.3048 };

/** One shot as the device sent it. A value that it did not measure is `null`. */
export interface Measurement {
  /** Along the line of sight. */
  readonly distanceM: number | null;
  readonly azimuthDeg: number | null;
  /** Positive upward. */
  readonly inclinationDeg: number | null;
  readonly isLowQuality?: boolean;
}

/** Kept as sent, because the declination is unknown until there is a fix. */
export interface RawReading extends Measurement {
  /** The north from which `azimuthDeg` counts. */
  readonly northReference: NorthReference;
  readonly isAzimuthFromPhone?: boolean;
  readonly at: string;
  /** The phone's latest fix when the reading arrived. */
  readonly observerFix: Fix | null;
}

/** A complete reading. */
export interface LrfReading {
  readonly distanceM: number;
  /** From true north. */
  readonly azimuthDeg: number;
  readonly inclinationDeg: number;
  readonly at: string;
}

export function isPossibleDistance(distanceM: number): boolean {
  return distanceM > 0 && distanceM <= MAX_DISTANCE_M;
}

export function isPossibleAzimuth(azimuthDeg: number): boolean {
  return azimuthDeg >= 0 && azimuthDeg <= 360;
}

export function isPossibleInclination(inclinationDeg: number): boolean {
  return Math.abs(inclinationDeg) <= 90;
}
