import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFixStream, type FixStream } from './domain/fix-stream';
import {
  createForegroundWatcher,
  type ForegroundWatcher,
} from './domain/foreground-watcher';
import type { LocationProvider } from './domain/location-provider';
import type { LocationState } from './domain/location-state';

export interface LocationFeature extends ForegroundWatcher {
  readonly store: StoreApi<LocationState>;
  readonly fixStream: FixStream;
}

interface LocationDependencies {
  readonly locationProvider: LocationProvider;
}

export function createLocationFeature({
  locationProvider,
}: LocationDependencies): LocationFeature {
  const store = createStore<LocationState>(() => ({
    access: null,
    fix: null,
    headingDeg: null,
  }));
  const fixStream = createFixStream();
  fixStream.subscribe((fix) => store.setState({ fix }));

  return {
    store,
    fixStream,
    ...createForegroundWatcher({ locationProvider, store, fixStream }),
  };
}
