import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, Suspense } from 'react';

// Each platform bundles one of the two imports, and so one map library.
const DevApp = lazy(() =>
  process.env.EXPO_OS === 'web'
    ? import('./browser/browser-preview')
    : import('./phone/development-build')
);

void preventAutoHideAsync();
registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
