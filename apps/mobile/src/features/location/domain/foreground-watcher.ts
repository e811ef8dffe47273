import type { StoreApi } from 'zustand/vanilla';

import type { Fix } from './fix';
import type { LocationProvider, Subscription } from './location-provider';
import { convertToTrueHeadingDeg, type LocationState } from './location-state';

interface ForegroundWatcher {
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
  const subscriptions: Subscription[] = [];

  async function startWatching(): Promise<void> {
    if (subscriptions.length > 0) return;

    subscriptions.push(await locationProvider.watchFixes(onFix));
    // A device without a compass still shows its position.
    const [compass] = await Promise.allSettled([
      locationProvider.watchCompass((reading) =>
        store.setState(({ fix }) => ({
          headingDeg: reading && convertToTrueHeadingDeg(reading, fix),
        }))
      ),
    ]);
    if (compass.status === 'fulfilled') subscriptions.push(compass.value);
  }

  function stopWatching(): void {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    store.setState({ headingDeg: null });
  }

  return { startWatching, stopWatching };
}
