import type { StoreApi } from 'zustand/vanilla';

import type { Fix } from './fix';
import type {
  CompassReading,
  LocationProvider,
  Subscription,
} from './location-provider';
import { convertToTrueHeadingDeg, type LocationState } from './location-state';

interface ForegroundWatcher {
  /** Starts each subscription that is missing or that the system has ended. */
  readonly startWatching: () => Promise<void>;
  readonly stopWatching: () => void;
}

interface WatcherDependencies {
  readonly locationProvider: LocationProvider;
  readonly store: StoreApi<LocationState>;
  readonly onFix: (fix: Fix) => void;
}

/** Holds the GPS and compass subscriptions of the visible app. */
export function createForegroundWatcher({
  locationProvider,
  store,
  onFix,
}: WatcherDependencies): ForegroundWatcher {
  let fixSubscription: Subscription | null = null;
  let compassSubscription: Subscription | null = null;

  function stopFixes(): void {
    fixSubscription?.remove();
    fixSubscription = null;
  }

  function stopCompass(): void {
    compassSubscription?.remove();
    compassSubscription = null;
    applyCompassReading(null);
  }

  function applyCompassReading(reading: CompassReading | null): void {
    store.setState(({ fix }) => ({
      headingDeg: reading && convertToTrueHeadingDeg(reading, fix),
    }));
  }

  return {
    startWatching: async () => {
      fixSubscription ??= await locationProvider.watchFixes(onFix, stopFixes);
      // A device without a compass still shows its position.
      compassSubscription ??= await locationProvider
        .watchCompass(applyCompassReading, stopCompass)
        .catch(() => null);
    },
    stopWatching: () => {
      stopFixes();
      stopCompass();
    },
  };
}
