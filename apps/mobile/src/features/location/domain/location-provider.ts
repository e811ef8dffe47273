import type { NorthReference } from '@northing/geo';

import type { Fix } from './fix';

export type LocationAccess =
  'undetermined' | 'denied' | 'services-off' | 'approximate' | 'granted';

export interface CompassReading {
  readonly headingDeg: number;
  readonly northReference: NorthReference;
}

export interface Subscription {
  remove(): void;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows it. */
  requestPermission(): Promise<void>;
  /** Delivers fixes while the app is in the foreground. */
  watchFixes(onFix: (fix: Fix) => void): Promise<Subscription>;
  watchCompass(
    onReading: (reading: CompassReading) => void
  ): Promise<Subscription>;
}

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}
