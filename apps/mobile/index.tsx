import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import { startCrashlytics } from '@/core/crash-reports/start-crashlytics';
import { createDeviceAdapters } from '@/create-device-adapters';
import { createServiceLoader } from '@/create-service-loader';
import { defineLocationTask } from '@/features/location/data/location-task';

const crashReporter = startCrashlytics();
const loadServices = createServiceLoader(() =>
  createDeviceAdapters(crashReporter)
);

defineLocationTask(loadServices);
void preventAutoHideAsync();
registerRootComponent(() => (
  <AppRoot crashReporter={crashReporter} loadServices={loadServices} />
));
