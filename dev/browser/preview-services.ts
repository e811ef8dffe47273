import AsyncStorage from '@react-native-async-storage/async-storage';

import { openSqliteConnection } from '@/core/database/open-sqlite-connection';
import { createServiceLoader } from '@/create-service-loader';
import { SignedLicenceStore } from '@/features/licence/data/signed-licence-store';
import { deviceGuidanceHaptics } from '@/features/routes/data/device-guidance-haptics';

import { DEMO_SIGNING_KEYS } from '../demo/demo-sales';
import { consoleCrashReporter } from '../fakes/console-crash-reporter';
import { FakeEmergencyNotifier } from '../fakes/fake-emergency-notifier';
import { FakeNotificationPermission } from '../fakes/fake-notification-permission';
import { FakePowerMonitor } from '../fakes/fake-power-monitor';
import { FakeQrCamera } from '../fakes/fake-qr-camera';
import { silentRecordingNotifier } from '../fakes/silent-recording-notifier';
import { createBrowserMapStorage } from './browser-map-storage';
import { browserImportReader, browserMessageComposer } from './browser-sharing';
import { mapLibreEngine } from './maplibre/maplibre-engine';
import { applyPendingReset } from './reset-preview';
import { startSimulatedGps } from './simulated-gps';
import {
  openSimulatedSocket,
  simulatedFetch,
  subscribeToSimulatedNetwork,
} from './simulated-network';
import { startSimulatedBluetooth } from './simulated-range-finder';

const TOKEN_KEY = 'sessionToken';

// On the web, Metro's cache would keep an outdated app config.
const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? null;

export const loadServices = createServiceLoader(async () => {
  await applyPendingReset();
  return {
    bleTransport: startSimulatedBluetooth(),
    clock: Date,
    crashReporter: consoleCrashReporter,
    defaultServerUrl,
    emergencyNotifier: new FakeEmergencyNotifier(),
    fetch: simulatedFetch,
    guidanceHaptics: deviceGuidanceHaptics,
    importReader: browserImportReader,
    keyValueStorage: AsyncStorage,
    licenceStore: new SignedLicenceStore({
      defaultServerUrl,
      fetch: simulatedFetch,
      keyValueStorage: AsyncStorage,
      licencePublicKey: DEMO_SIGNING_KEYS.publicKey,
    }),
    locationProvider: startSimulatedGps(),
    mapArchiveStorage: createBrowserMapStorage(),
    mapEngine: mapLibreEngine,
    messageComposer: browserMessageComposer,
    notificationPermission: new FakeNotificationPermission(),
    openSocket: openSimulatedSocket,
    // The state of a new Android installation.
    powerMonitor: new FakePowerMonitor({
      isBatteryOptimized: true,
      isPowerSaving: false,
    }),
    qrCamera: new FakeQrCamera(),
    readBatteryPercent: async () => 76,
    recordingNotifier: silentRecordingNotifier,
    sqlConnection: await openSqliteConnection(),
    subscribeToNetwork: subscribeToSimulatedNetwork,
    tokenStorage: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
});
