import { base64 } from '@scure/base';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleManager,
  type Characteristic,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import type {
  BleCharacteristic,
  BleConnectOptions,
  BleScanListener,
  BleTransport,
  BluetoothStatus,
} from '../domain/ble-transport';

const CONNECT_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;

/** `Unknown` is absent: it lasts until the user answers the iOS prompt. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export class BlePlxTransport implements BleTransport {
  readonly isLocationRequiredForScan = Platform.OS === 'android';
  private cachedManager: BleManager | undefined;

  /** Created on first use, because the constructor opens the iOS prompt. */
  private get manager(): BleManager {
    this.cachedManager ??= new BleManager();
    return this.cachedManager;
  }

  async requestPermission(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) {
      return true;
    }
    const results = await PermissionsAndroid.requestMultiple([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
    return Object.values(results).every((result) => result === 'granted');
  }

  watchStatus(onStatus: (status: BluetoothStatus) => void): () => void {
    const subscription = this.manager.onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (status !== undefined) onStatus(status);
    }, true);
    return () => subscription.remove();
  }

  startScan({ onAdvertisement, onError }: BleScanListener): () => void {
    // A device need not advertise its services, so the scan has no filter.
    this.manager
      .startDeviceScan(
        null,
        { scanMode: ScanMode.LowLatency },
        (_error, device) => {
          if (device === null) return onError();
          onAdvertisement({
            id: device.id,
            name: device.localName ?? device.name,
            serviceUuids: device.serviceUUIDs ?? [],
          });
        }
      )
      .catch(onError);

    // Stopping fails only if the scan has ended already.
    return () => void Promise.allSettled([this.manager.stopDeviceScan()]);
  }

  async connect(
    deviceId: string,
    { signal, onDisconnect }: BleConnectOptions
  ): Promise<BleCharacteristic[]> {
    signal.addEventListener('abort', () => this.cancelConnection(deviceId));
    const device = await this.manager.connectToDevice(deviceId, {
      timeout: CONNECT_TIMEOUT_MS,
    });
    // Android starts to connect only after a query, and misses an earlier abort.
    if (signal.aborted) {
      this.cancelConnection(deviceId);
      throw new Error('signal was aborted while connecting');
    }

    // An earlier listener would receive the end of the previous connection.
    const subscription = device.onDisconnected(onDisconnect);
    signal.addEventListener('abort', () => subscription.remove());

    await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = await Promise.all(
      services.map((service) => service.characteristics())
    );
    return characteristics.flat().map(convertCharacteristic);
  }

  private cancelConnection(deviceId: string): void {
    // Cancelling fails only if the device is disconnected already.
    void Promise.allSettled([this.manager.cancelDeviceConnection(deviceId)]);
  }
}

function convertCharacteristic(
  characteristic: Characteristic
): BleCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    isSubscribable: characteristic.isNotifiable || characteristic.isIndicatable,
    // The library removes the monitor when the connection ends.
    subscribe: (onValue, onError) =>
      characteristic.monitor((error, update) => {
        if (error) onError();
        else if (update?.value) onValue(base64.decode(update.value));
      }),
    write: async (bytes) => {
      const value = base64.encode(bytes);
      await (characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(value)
        : characteristic.writeWithoutResponse(value));
    },
  };
}
