import type { LocationProvider } from './location-provider';

interface BackgroundUpdates {
  readonly isRunning: () => boolean;
  readonly startUpdates: () => Promise<void>;
  readonly stopUpdates: () => Promise<void>;
  /** Makes the next `startUpdates` register a running task again. */
  readonly requireRestart: () => void;
}

/** Tracks the location task, so that repeated calls do not reach the system. */
export function createBackgroundUpdates(
  locationProvider: LocationProvider
): BackgroundUpdates {
  // The system keeps a task registered across process restarts.
  let status: 'unknown' | 'running' | 'stopped' = 'unknown';

  return {
    isRunning: () => status === 'running',
    requireRestart: () => {
      if (status === 'running') status = 'unknown';
    },
    startUpdates: async () => {
      if (status === 'running') return;
      await locationProvider.startBackgroundUpdates();
      status = 'running';
    },
    stopUpdates: async () => {
      if (status === 'stopped') return;
      // Android can throw here. The next batch of fixes repeats the attempt.
      const [result] = await Promise.allSettled([
        locationProvider.stopBackgroundUpdates(),
      ]);
      status = result.status === 'fulfilled' ? 'stopped' : 'unknown';
    },
  };
}
