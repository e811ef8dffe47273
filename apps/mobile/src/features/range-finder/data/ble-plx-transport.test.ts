import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

const DEVICE = {
  id: 'AA:BB',
  name: 'Cached name',
  localName: 'TP360i',
  serviceUUIDs: null,
};
const CHARACTERISTIC = {
  id: 2,
  deviceID: DEVICE.id,
  serviceUUID: 'service-uuid',
  uuid: 'characteristic-uuid',
  isNotifiable: false,
  isIndicatable: true,
  isWritableWithResponse: true,
};

// Only the native module is replaced, so the library's JavaScript runs.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => 'Unknown',
  startDeviceScan: async () => {},
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: async () => false,
  connectToDevice: async () => DEVICE,
  cancelDeviceConnection: jest.fn(async () => DEVICE),
  discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
  servicesForDevice: async () => [{ id: 1, uuid: 'service-uuid' }],
  characteristicsForService: async () => [CHARACTERISTIC],
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
  writeCharacteristic: jest.fn(async () => CHARACTERISTIC),
};
NativeModules.BlePlx = nativeModule;
const { BlePlxTransport } = jest.requireActual('./ble-plx-transport');

afterEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

async function connectDevice(abortController = new AbortController()) {
  const onDisconnect = jest.fn();
  const [characteristic] = await new BlePlxTransport().connect(DEVICE.id, {
    signal: abortController.signal,
    onDisconnect,
  });
  return { abortController, onDisconnect, characteristic };
}

it('creates no native client before the first use', () => {
  new BlePlxTransport();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

it.each([
  [30, { android: true, ios: true }],
  [31, { android: false, ios: true }],
])(
  'with a refused permission on version %d, permits %o',
  async (version, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.BLUETOOTH_SCAN': 'granted',
      'android.permission.BLUETOOTH_CONNECT': 'never_ask_again',
    });

    expect(await new BlePlxTransport().requestPermission()).toBe(
      expected[Platform.OS]
    );
  }
);

it.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('reports the state %s as %s', (state, expected) => {
  const onStatus = jest.fn();
  new BlePlxTransport().watchStatus(onStatus);

  DeviceEventEmitter.emit('StateChangeEvent', state);

  expect(onStatus.mock.calls).toEqual([[expected]]);
});

it('reports a scanned device by its advertised name', () => {
  const onAdvertisement = jest.fn();
  new BlePlxTransport().startScan({ onAdvertisement });

  DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);

  expect(onAdvertisement).toHaveBeenCalledWith({
    id: 'AA:BB',
    name: 'TP360i',
    serviceUuids: [],
  });
});

it('reports a scan error', () => {
  const onError = jest.fn();
  new BlePlxTransport().startScan({ onError });

  DeviceEventEmitter.emit('ScanEvent', ['{"errorCode":600}', null]);

  expect(onError).toHaveBeenCalled();
});

it('decodes an indication from Base64', async () => {
  const { characteristic } = await connectDevice();
  const onValue = jest.fn();
  characteristic.subscribe(onValue);
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;

  DeviceEventEmitter.emit('ReadEvent', [
    null,
    { value: 'Af8=' },
    transactionId,
  ]);

  expect([...onValue.mock.lastCall[0]]).toEqual([1, 255]);
});

it('writes Base64 with a response', async () => {
  const { characteristic } = await connectDevice();

  await characteristic.write(Uint8Array.of(0x55));

  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    2,
    'VQ==',
    true,
    expect.any(String)
  );
});

it('reports a lost connection', async () => {
  const { onDisconnect } = await connectDevice();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

  expect(onDisconnect).toHaveBeenCalled();
});

it('ignores the end of the previous connection while connecting', async () => {
  const pendingConnection = connectDevice();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

  expect((await pendingConnection).onDisconnect).not.toHaveBeenCalled();
});

it('cancels a connection again if it opens after the abort', async () => {
  const abortController = new AbortController();
  const pendingConnection = connectDevice(abortController);

  abortController.abort();

  await expect(pendingConnection).rejects.toThrow('aborted');
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(2);
});

it('cancels the connection on abort', async () => {
  const { abortController } = await connectDevice();

  abortController.abort();

  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
});
