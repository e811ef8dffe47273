import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/create-task-queue';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { FixStream } from './fix-stream';
import {
  canReceiveFixes,
  type LocationProvider,
  type Subscription,
} from './location-provider';
import { convertToTrueHeadingDeg, type LocationState } from './location-state';

export interface ForegroundWatcher {
  /** Watches the GPS and the compass while `isForeground` and access allow. */
  readonly setForeground: (isForeground: boolean) => AppResult;
  /** Reads the access again, and starts or stops watching accordingly. */
  readonly refreshAccess: () => AppResult;
  readonly requestAccess: () => AppResult;
}

interface WatcherDependencies {
  readonly locationProvider: LocationProvider;
  readonly store: StoreApi<LocationState>;
  readonly fixStream: FixStream;
}

export function createForegroundWatcher({
  locationProvider,
  store,
  fixStream,
}: WatcherDependencies): ForegroundWatcher {
  const enqueue = createTaskQueue();
  const subscriptions: Subscription[] = [];
  let isForeground = false;

  async function startWatching(): Promise<void> {
    subscriptions.push(await locationProvider.watchFixes(fixStream.publishFix));
    // A device without a compass still shows its position.
    const [compass] = await Promise.allSettled([
      locationProvider.watchCompass((reading) =>
        store.setState(({ fix }) => ({
          headingDeg: convertToTrueHeadingDeg(reading, fix),
        }))
      ),
    ]);
    if (compass.status === 'fulfilled') subscriptions.push(compass.value);
  }

  function stopWatching(): void {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    store.setState({ headingDeg: null });
  }

  async function synchronizeSubscriptions(): Promise<void> {
    const access = await locationProvider.getAccess();
    store.setState({ access });

    if (!isForeground || !canReceiveFixes(access)) stopWatching();
    else if (subscriptions.length === 0) await startWatching();
  }

  function runAndSynchronize(step?: () => Promise<void> | void): AppResult {
    return catchAsError('location.error.unavailable', () =>
      enqueue(async () => {
        await step?.();
        await synchronizeSubscriptions();
      })
    );
  }

  return {
    setForeground: (value) =>
      runAndSynchronize(() => {
        isForeground = value;
      }),
    refreshAccess: () => runAndSynchronize(),
    requestAccess: () =>
      runAndSynchronize(() => locationProvider.requestPermission()),
  };
}
