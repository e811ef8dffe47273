import AsyncStorage from '@react-native-async-storage/async-storage';

import { readBuildConfig } from '@/core/build-config';
import type { CrashReporter } from '@/core/crash-reports/crash-reporter';
import { openSqliteConnection } from '@/core/database/open-sqlite-connection';
import { expoQrCamera } from '@/core/qr-scanner/expo-qr-camera';
import { secureTokenStorage } from '@/features/account/data/secure-token-storage';
import { deviceEmergencyNotifier } from '@/features/group/data/device-emergency-notifier';
import { openNativeSocket } from '@/features/group/data/open-native-socket';
import { readDeviceBatteryPercent } from '@/features/group/data/read-device-battery-percent';
import { subscribeToDeviceNetwork } from '@/features/group/data/subscribe-to-device-network';
import { SignedLicenceStore } from '@/features/licence/data/signed-licence-store';
import { createExpoLocationProvider } from '@/features/location/data/expo-location-provider';
import { createGoogleMapEngine } from '@/features/map/data/google-map-engine';
import { expoNotificationPermission } from '@/features/notifications/data/expo-notification-permission';
import { deviceMapArchiveStorage } from '@/features/offline-maps/data/device-map-archive-storage';
import { BlePlxTransport } from '@/features/range-finder/data/ble-plx-transport';
import { devicePowerMonitor } from '@/features/readiness/data/device-power-monitor';
import { deviceGuidanceHaptics } from '@/features/routes/data/device-guidance-haptics';
import { deviceImportReader } from '@/features/sharing/data/device-import-reader';
import { deviceMessageComposer } from '@/features/sharing/data/device-message-composer';
import { deviceRecordingNotifier } from '@/features/tracks/data/device-recording-notifier';

import type { Adapters } from './adapters';

export async function createDeviceAdapters(
  crashReporter: CrashReporter
): Promise<Adapters> {
  const buildConfig = readBuildConfig();
  return {
    bleTransport: new BlePlxTransport(),
    clock: Date,
    crashReporter,
    defaultServerUrl: buildConfig.defaultServerUrl,
    emergencyNotifier: deviceEmergencyNotifier,
    fetch,
    guidanceHaptics: deviceGuidanceHaptics,
    importReader: deviceImportReader,
    keyValueStorage: AsyncStorage,
    licenceStore: new SignedLicenceStore({
      ...buildConfig,
      fetch,
      keyValueStorage: AsyncStorage,
    }),
    locationProvider: await createExpoLocationProvider(Date, AsyncStorage),
    mapArchiveStorage: deviceMapArchiveStorage,
    mapEngine: createGoogleMapEngine(buildConfig),
    messageComposer: deviceMessageComposer,
    notificationPermission: expoNotificationPermission,
    openSocket: openNativeSocket,
    powerMonitor: devicePowerMonitor,
    qrCamera: expoQrCamera,
    readBatteryPercent: readDeviceBatteryPercent,
    recordingNotifier: deviceRecordingNotifier,
    sqlConnection: await openSqliteConnection(),
    subscribeToNetwork: subscribeToDeviceNetwork,
    tokenStorage: secureTokenStorage,
  };
}
