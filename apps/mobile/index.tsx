import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import { createDeviceAdapters } from '@/create-device-adapters';
import { createServiceLoader } from '@/create-service-loader';
import { defineLocationTask } from '@/features/location/data/location-task';

const loadServices = createServiceLoader(createDeviceAdapters);

defineLocationTask(loadServices);
void preventAutoHideAsync();
registerRootComponent(() => <AppRoot loadServices={loadServices} />);
