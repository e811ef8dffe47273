import type { NorthReference } from '@northing/geo';

import type { Fix } from './fix';

/** `undetermined` means that the system's dialog can be shown. */
export type LocationAccess =
  'undetermined' | 'denied' | 'services-off' | 'approximate' | 'granted';

export interface CompassReading {
  readonly headingDeg: number;
  readonly northReference: NorthReference;
}

export interface Subscription {
  remove(): void;
}

/** `fixes` may be empty, unsorted, repeated or minutes old. */
export type BackgroundListener = (fixes: readonly Fix[]) => Promise<void>;

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows it. */
  requestPermission(): Promise<void>;
  /** Delivers fixes in the foreground, until an error calls `onEnd`. */
  watchFixes(
    onFix: (fix: Fix) => void,
    onEnd: () => void
  ): Promise<Subscription>;
  /** `reading` is `null` while the compass gives no usable direction. */
  watchCompass(
    onReading: (reading: CompassReading | null) => void,
    onEnd: () => void
  ): Promise<Subscription>;
  setBackgroundListener(listener: BackgroundListener): void;
  /** Starts or restarts delivery to the listener. The app must be visible. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
  isAppInBackground(): boolean;
}

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}
