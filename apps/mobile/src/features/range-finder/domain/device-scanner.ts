import type { BleAdvertisement, BleTransport } from './ble-transport';
import type { RangeFinderDriver } from './range-finder-driver';
import type { RangeFinderStore } from './range-finder-state';

const SCAN_DURATION_MS = 20_000;

export interface DeviceScanner {
  readonly startScan: () => void;
  readonly stopScan: () => void;
}

interface ScannerDependencies {
  readonly store: RangeFinderStore;
  readonly bleTransport: BleTransport;
  readonly driver: RangeFinderDriver;
}

export function createDeviceScanner({
  store,
  bleTransport,
  driver,
}: ScannerDependencies): DeviceScanner {
  let stopRadioScan: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function addDevice(advertisement: BleAdvertisement): void {
    const { id, name } = advertisement;
    const { nearbyDevices } = store.getState();
    if (!name || nearbyDevices.some((device) => device.id === id)) return;

    const isRangeFinder = driver.isRangeFinder(advertisement);
    store.setState({
      nearbyDevices: [...nearbyDevices, { id, name, isRangeFinder }],
    });
  }

  function stopScan(): void {
    clearTimeout(timer);
    stopRadioScan?.();
    stopRadioScan = undefined;
    store.setState({ scanStatus: 'idle' });
  }

  function startScan(): void {
    stopScan();
    store.setState({ scanStatus: 'scanning', nearbyDevices: [] });
    timer = setTimeout(stopScan, SCAN_DURATION_MS);
    stopRadioScan = bleTransport.startScan({
      onAdvertisement: addDevice,
      onError: () => {
        stopScan();
        store.setState({ scanStatus: 'failed' });
      },
    });
  }

  return { startScan, stopScan };
}
