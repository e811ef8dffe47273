import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { BackgroundListener } from '../domain/location-provider';
import { convertToFix, hasValidPosition } from './convert-location';

export const LOCATION_TASK_NAME = 'northing-location';

/** An event that reports an error has no locations. */
type LocationTaskData = { readonly locations?: LocationObject[] } | null;

// The system has one task of a name per process, so its listener is global.
let backgroundListener: BackgroundListener | null = null;

export function setBackgroundListener(listener: BackgroundListener): void {
  backgroundListener = listener;
}

/**
 * Must run while the entry module is evaluated: a background launch mounts no
 * component, and an event for an undefined task unregisters that task.
 * `loadServices` sets the listener.
 */
export function defineLocationTask(loadServices: () => Promise<unknown>): void {
  defineTask<LocationTaskData>(LOCATION_TASK_NAME, async ({ data }) => {
    await loadServices();
    const locations = data?.locations ?? [];
    await backgroundListener?.(
      locations.filter(hasValidPosition).map(convertToFix)
    );
  });
}
