import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import { createDeviceAdapters } from '@/create-device-adapters';
import { createServiceLoader } from '@/create-service-loader';

const loadServices = createServiceLoader(createDeviceAdapters);

void preventAutoHideAsync();
registerRootComponent(() => <AppRoot loadServices={loadServices} />);
