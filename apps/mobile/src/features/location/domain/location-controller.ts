import { ok } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/create-task-queue';
import { type AppResult, catchAsError } from '@/core/errors/app-error';

import { createBackgroundUpdates } from './background-updates';
import type { FixStream } from './fix-stream';
import { createForegroundWatcher } from './foreground-watcher';
import { canReceiveFixes, type LocationProvider } from './location-provider';
import type { BackgroundSubscriber, LocationState } from './location-state';

export interface LocationController {
  /** Watches the GPS and the compass while `isForeground` and access allow. */
  readonly setForeground: (isForeground: boolean) => AppResult;
  /** Reads the access again, and starts or stops updates accordingly. */
  readonly refreshAccess: () => AppResult;
  readonly requestAccess: () => AppResult;
  /**
   * Keeps fixes coming with the screen off until `subscriber` releases them.
   * Holds are not stored: a feature repeats its hold while it is created.
   * Holding and releasing are idempotent.
   */
  readonly holdBackgroundUpdates: (
    subscriber: BackgroundSubscriber
  ) => AppResult;
  readonly releaseBackgroundUpdates: (
    subscriber: BackgroundSubscriber
  ) => AppResult;
}

interface ControllerDependencies {
  readonly locationProvider: LocationProvider;
  readonly store: StoreApi<LocationState>;
  readonly fixStream: FixStream;
}

/** Decides when the foreground watcher and the background task run. */
export function createLocationController({
  locationProvider,
  store,
  fixStream,
}: ControllerDependencies): LocationController {
  const enqueue = createTaskQueue();
  const background = createBackgroundUpdates(locationProvider);
  const watcher = createForegroundWatcher({
    locationProvider,
    store,
    // A running task is the listeners' only source: on iOS the watcher uses
    // another altitude datum, and on Android it overtakes delayed batches.
    onFix: (fix) =>
      background.isRunning()
        ? fixStream.displayFix(fix)
        : void fixStream.publishFixes([fix]),
  });
  let isForeground = false;

  function hasSubscribers(): boolean {
    return store.getState().backgroundSubscribers.length > 0;
  }

  async function synchronizeUpdates(): Promise<void> {
    fixStream.expireFutureFix();
    const access = await locationProvider.getAccess();
    store.setState({ access });
    if (!hasSubscribers()) await background.stopUpdates();

    // Android refuses to start the task in the background, and the system can
    // end it there or while access is lost without telling the app.
    if (!isForeground || !canReceiveFixes(access)) {
      watcher.stopWatching();
      background.requireRestart();
      return;
    }
    try {
      if (hasSubscribers()) await background.startUpdates();
    } finally {
      store.setState({
        hasBackgroundFailure: hasSubscribers() && !background.isRunning(),
      });
      await watcher.startWatching();
    }
  }

  function runAndSynchronize(step?: () => Promise<void> | void): AppResult {
    return catchAsError('location.error.unavailable', () =>
      enqueue(async () => {
        await step?.();
        await synchronizeUpdates();
      })
    );
  }

  async function setHold(
    subscriber: BackgroundSubscriber,
    isHeld: boolean
  ): AppResult {
    const { backgroundSubscribers } = store.getState();
    if (backgroundSubscribers.includes(subscriber) === isHeld) return ok();

    store.setState({
      backgroundSubscribers: isHeld
        ? [...backgroundSubscribers, subscriber]
        : backgroundSubscribers.filter((other) => other !== subscriber),
    });
    return runAndSynchronize();
  }

  locationProvider.setBackgroundListener(async (fixes) => {
    await fixStream.publishFixes(fixes);
    if (!hasSubscribers()) await runAndSynchronize();
  });

  return {
    setForeground: (value) =>
      runAndSynchronize(() => {
        isForeground = value;
      }),
    refreshAccess: () => runAndSynchronize(),
    requestAccess: () =>
      runAndSynchronize(() => locationProvider.requestPermission()),
    holdBackgroundUpdates: (subscriber) => setHold(subscriber, true),
    releaseBackgroundUpdates: (subscriber) => setHold(subscriber, false),
  };
}
