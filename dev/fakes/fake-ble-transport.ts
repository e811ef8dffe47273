import type {
  BleCharacteristic,
  BleConnectOptions,
  BleScanListener,
  BleTransport,
  BluetoothStatus,
} from '@/features/range-finder/domain/ble-transport';

import type { FakeBlePeripheral } from './fake-ble-peripheral';

/** A radio that reaches the `peripherals` that its owner adds. */
export class FakeBleTransport implements BleTransport {
  isLocationRequiredForScan = false;
  isScanning = false;
  readonly peripherals: FakeBlePeripheral[] = [];
  private status: BluetoothStatus = 'ready';
  private readonly statusListeners = new Set<
    (status: BluetoothStatus) => void
  >();

  setStatus(status: BluetoothStatus): void {
    this.status = status;
    for (const listener of this.statusListeners) listener(status);
  }

  async requestPermission(): Promise<boolean> {
    return this.status !== 'denied';
  }

  watchStatus(onStatus: (status: BluetoothStatus) => void): () => void {
    this.statusListeners.add(onStatus);
    onStatus(this.status);
    return () => this.statusListeners.delete(onStatus);
  }

  startScan({ onAdvertisement }: BleScanListener): () => void {
    this.isScanning = true;
    for (const { id, name, isPoweredOn } of this.peripherals) {
      if (isPoweredOn) onAdvertisement({ id, name, serviceUuids: [] });
    }
    return () => (this.isScanning = false);
  }

  async connect(
    deviceId: string,
    options: BleConnectOptions
  ): Promise<BleCharacteristic[]> {
    const peripheral = this.peripherals.find(({ id }) => id === deviceId);
    if (!peripheral?.isPoweredOn) throw new Error(`${deviceId} is unreachable`);
    return peripheral.acceptConnection(options);
  }
}
