import { FakeBleTransport } from '../../../../dev/fakes/fake-ble-transport';
import { FakeEmergencyNotifier } from '../../../../dev/fakes/fake-emergency-notifier';
import { FakeLicenceStore } from '../../../../dev/fakes/fake-licence-store';
import { FakeLocationProvider } from '../../../../dev/fakes/fake-location-provider';
import { FakeMapArchiveStorage } from '../../../../dev/fakes/fake-map-archive-storage';
import { createFakeMessageComposer } from '../../../../dev/fakes/fake-message-composer';
import { FakeNotificationPermission } from '../../../../dev/fakes/fake-notification-permission';
import { FakePowerMonitor } from '../../../../dev/fakes/fake-power-monitor';
import { FakeQrCamera } from '../../../../dev/fakes/fake-qr-camera';
import { silentRecordingNotifier } from '../../../../dev/fakes/silent-recording-notifier';
import { FakeSocketServer } from '../../../../packages/client/test/fake-socket-server';
import { FakeHttpServer } from './fake-http-server';
import { FakeImportReader } from './fake-import-reader';
import { openSqlJsConnection } from './sql-js-connection';

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

function createFileTable(files) {
  return {
    getMany: async (paths) => paths.map((path) => files.get(path)),
    setMany: async (entries) => entries.forEach((entry) => files.set(...entry)),
    deleteMany: async (paths) => paths.forEach((path) => files.delete(path)),
    listPaths: async () => [...files.keys()],
  };
}

/**
 * Returns the adapters of one phone, with handles for a test. Its storage
 * outlives the services, so creating them again is a restart. It needs neither
 * Jest nor React.
 */
export async function createTestDevice({
  isLicensed = true,
  ...overrides
} = {}) {
  const keyValueStorage = createMemoryStorage();
  const keychain = createMemoryStorage();
  const licenceStore = new FakeLicenceStore(keyValueStorage);
  await licenceStore.setFull(isLicensed);
  const httpServer = new FakeHttpServer();
  const socketServer = new FakeSocketServer();
  const files = new Map();

  const device = {
    httpServer,
    socketServer,
    files,
    /** The `{ name, bytes }` that the document picker returns. */
    pickedFile: null,
    guidanceSignals: [],
    composedMessages: [],
    crashReports: [],
    hasMessagingApps: true,

    bleTransport: new FakeBleTransport(),
    clock: { now: () => Date.now() },
    crashReporter: { recordError: (error) => device.crashReports.push(error) },
    defaultServerUrl: 'https://default.northing.test',
    emergencyNotifier: new FakeEmergencyNotifier(),
    fetch: httpServer.fetch,
    guidanceHaptics: {
      playSignal: async (signal) => void device.guidanceSignals.push(signal),
    },
    importReader: new FakeImportReader(),
    keyValueStorage,
    licenceStore,
    locationProvider: new FakeLocationProvider(),
    mapArchiveStorage: new FakeMapArchiveStorage(createFileTable(files), {
      pickArchive: async () =>
        device.pickedFile && {
          ...device.pickedFile,
          sizeBytes: device.pickedFile.bytes.length,
        },
      readArchive: async ({ bytes }) => bytes,
    }),
    messageComposer: createFakeMessageComposer({
      hasMessagingApps: () => device.hasMessagingApps,
      onMessage: (message) => device.composedMessages.push(message),
    }),
    notificationPermission: new FakeNotificationPermission(),
    openSocket: socketServer.openSocket,
    powerMonitor: new FakePowerMonitor(),
    qrCamera: new FakeQrCamera(),
    readBatteryPercent: async () => 76,
    recordingNotifier: silentRecordingNotifier,
    sqlConnection: await openSqlJsConnection(),
    subscribeToNetwork: () => {},
    tokenStorage: {
      readToken: () => keychain.getItem('token'),
      writeToken: (token) => keychain.setItem('token', token),
      deleteToken: () => keychain.setItem('token', null),
    },
    ...overrides,
  };
  return device;
}
