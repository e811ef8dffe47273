import AsyncStorage from '@react-native-async-storage/async-storage';

import { openSqliteConnection } from '@/core/database/open-sqlite-connection';
import { createServiceLoader } from '@/create-service-loader';
import { deviceGuidanceHaptics } from '@/features/routes/data/device-guidance-haptics';

import { FakeEmergencyNotifier } from '../fakes/fake-emergency-notifier';
import { FakeLicenceStore } from '../fakes/fake-licence-store';
import { FakeQrCamera } from '../fakes/fake-qr-camera';
import { createBrowserMapStorage } from './browser-map-storage';
import { browserImportReader, browserMessageComposer } from './browser-sharing';
import { mapLibreEngine } from './maplibre/maplibre-engine';
import { applyPendingReset } from './reset-preview';
import { startSimulatedGps } from './simulated-gps';
import { openSimulatedSocket, simulatedFetch } from './simulated-network';

const TOKEN_KEY = 'sessionToken';

export const licenceStore = new FakeLicenceStore(AsyncStorage);

export const loadServices = createServiceLoader(async () => {
  await applyPendingReset();
  return {
    clock: Date,
    // On the web, Metro's cache would keep an outdated app config.
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
    emergencyNotifier: new FakeEmergencyNotifier(),
    fetch: simulatedFetch,
    guidanceHaptics: deviceGuidanceHaptics,
    importReader: browserImportReader,
    keyValueStorage: AsyncStorage,
    licenceStore,
    locationProvider: startSimulatedGps(),
    mapArchiveStorage: createBrowserMapStorage(),
    mapEngine: mapLibreEngine,
    messageComposer: browserMessageComposer,
    openSocket: openSimulatedSocket,
    qrCamera: new FakeQrCamera(),
    readBatteryPercent: async () => 76,
    sqlConnection: await openSqliteConnection(),
    tokenStorage: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
});
