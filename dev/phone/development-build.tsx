import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceAdapters } from '@/create-device-adapters';
import { createServiceLoader } from '@/create-service-loader';

import { consoleCrashReporter } from '../fakes/console-crash-reporter';
import { FakeLicenceStore } from '../fakes/fake-licence-store';

export const loadServices = createServiceLoader(async () => {
  const adapters = await createDeviceAdapters(consoleCrashReporter);
  const licenceStore = new FakeLicenceStore(adapters.keyValueStorage);
  return { ...adapters, licenceStore };
});

export default function DevelopmentBuild(): ReactNode {
  return (
    <AppRoot crashReporter={consoleCrashReporter} loadServices={loadServices} />
  );
}
