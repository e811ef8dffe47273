import { createStore } from 'zustand/vanilla';

import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import { createBleDriver } from './data/ble-driver';
import type { BleTransport } from './domain/ble-transport';
import {
  type ConnectionSupervisor,
  createConnectionSupervisor,
} from './domain/connection-supervisor';
import { createDeviceConnection } from './domain/device-connection';
import {
  createDevicePairing,
  type DevicePairing,
} from './domain/device-pairing';
import {
  createDeviceScanner,
  type DeviceScanner,
} from './domain/device-scanner';
import {
  rangeDeviceSchema,
  type RangeFinderState,
  type RangeFinderStore,
} from './domain/range-finder-state';
import {
  createReadingOperations,
  type ReadingDependencies,
  type ReadingOperations,
} from './domain/reading-operations';
import type { TypedReading } from './domain/typed-reading';

export interface RangeFinderFeature
  extends
    ConnectionSupervisor,
    DevicePairing,
    DeviceScanner,
    ReadingOperations {
  readonly store: RangeFinderStore;
  readonly isLocationRequiredForScan: boolean;
  readonly setInputMode: (inputMode: RangeFinderState['inputMode']) => void;
  readonly updateTypedFields: (changes: Partial<TypedReading>) => void;
}

interface RangeFinderDependencies extends ReadingDependencies {
  readonly bleTransport: BleTransport;
  readonly keyValueStorage: KeyValueStorage;
}

export async function createRangeFinderFeature(
  dependencies: RangeFinderDependencies
): Promise<RangeFinderFeature> {
  const { bleTransport, keyValueStorage, clock } = dependencies;
  const storedDevice = createStoredValue(keyValueStorage, {
    key: 'rangeDevice',
    schema: rangeDeviceSchema.nullable(),
    defaultValue: null,
  });
  const pairedDevice = await storedDevice.read();
  const store = createStore<RangeFinderState>(() => ({
    bluetoothStatus: null,
    scanStatus: 'idle',
    nearbyDevices: [],
    pairedDevice,
    connectionStatus: 'disconnected',
    reading: null,
    hasMeasurementError: false,
    lastMarkedTarget: null,
    inputMode: 'device',
    typedFields: {},
  }));

  const driver = createBleDriver(bleTransport);
  const readings = createReadingOperations(store, dependencies);
  const connection = createDeviceConnection({
    store,
    driver,
    onMeasurement: readings.receiveMeasurement,
  });
  const pairing = createDevicePairing({
    store,
    connection,
    storedDevice,
    clock,
  });

  return {
    store,
    isLocationRequiredForScan: bleTransport.isLocationRequiredForScan,
    ...readings,
    ...pairing,
    ...createDeviceScanner({ store, bleTransport, driver }),
    ...createConnectionSupervisor({ store, bleTransport, connection, pairing }),
    setInputMode: (inputMode) => store.setState({ inputMode }),
    updateTypedFields: (changes) =>
      store.setState(({ typedFields }) => ({
        typedFields: { ...typedFields, ...changes },
      })),
  };
}
