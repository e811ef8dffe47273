import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, Suspense } from 'react';

import { defineLocationTask } from '@/features/location/data/location-task';

// Each platform bundles one of the two imports, and so one map library.
const DevApp = lazy(() =>
  process.env.EXPO_OS === 'web'
    ? import('./browser/browser-preview')
    : import('./phone/development-build')
);

// A background launch renders nothing, so `DevApp` cannot define the task.
if (process.env.EXPO_OS !== 'web') {
  defineLocationTask(async () => {
    const { loadServices } = await import('./phone/development-build');
    return loadServices();
  });
}

void preventAutoHideAsync();
registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
