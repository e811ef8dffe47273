import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { Toasts } from '@/core/toasts/toasts';

import { type AccessGuard, createAccessGuard } from './domain/access-guard';
import { createFixStream, type FixStream } from './domain/fix-stream';
import {
  createLocationController,
  type LocationController,
} from './domain/location-controller';
import type { LocationProvider } from './domain/location-provider';
import type { LocationState } from './domain/location-state';

export interface LocationFeature extends LocationController, AccessGuard {
  readonly store: StoreApi<LocationState>;
  readonly fixStream: FixStream;
  /** `true` if the system started the process to deliver fixes. */
  readonly isBackgroundLaunch: boolean;
}

interface LocationDependencies {
  readonly locationProvider: LocationProvider;
  readonly clock: Clock;
  readonly toasts: Toasts;
}

export function createLocationFeature({
  locationProvider,
  clock,
  toasts,
}: LocationDependencies): LocationFeature {
  const store = createStore<LocationState>(() => ({
    access: null,
    fix: null,
    headingDeg: null,
    backgroundSubscribers: [],
    hasBackgroundFailure: false,
    accessPrompt: null,
  }));
  const fixStream = createFixStream(store, clock);
  const controller = createLocationController({
    locationProvider,
    store,
    fixStream,
  });

  return {
    store,
    fixStream,
    isBackgroundLaunch: locationProvider.isAppInBackground(),
    ...controller,
    ...createAccessGuard({ store, controller, toasts }),
  };
}
