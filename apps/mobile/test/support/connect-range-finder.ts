import { createBleDriver } from '@/features/range-finder/data/ble-driver';
import { expandShortUuid } from '@/features/range-finder/data/protocols/range-finder-protocol';

import { FakeBlePeripheral } from '../../../../dev/fakes/fake-ble-peripheral';
import { FakeBleTransport } from '../../../../dev/fakes/fake-ble-transport';

/** The first characteristic of each service carries the measurement. */
export const GATT_SERVICES = {
  pltit: {
    serviceUuid: expandShortUuid('ffe0'),
    characteristicUuids: [expandShortUuid('ffe1')],
  },
  sap6: {
    serviceUuid: '137c4435-8a64-4bcb-93f1-3792c6bdc965',
    characteristicUuids: [
      '137c4435-8a64-4bcb-93f1-3792c6bdc968',
      '137c4435-8a64-4bcb-93f1-3792c6bdc967',
    ],
  },
  bric: {
    serviceUuid: expandShortUuid('58d0'),
    characteristicUuids: ['58d1', '58d2', '58d3'].map(expandShortUuid),
  },
  distoxble: {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicUuids: [
      '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
      '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    ],
  },
};

/** Connects the driver to a device with the service of `protocol`. */
export async function connectRangeFinder(protocol, deviceName) {
  const service = GATT_SERVICES[protocol];
  const peripheral = new FakeBlePeripheral(deviceName, service);
  const transport = new FakeBleTransport();
  transport.peripherals.push(peripheral);

  const measurements = [];
  await createBleDriver(transport).connect(peripheral, {
    signal: new AbortController().signal,
    onMeasurement: (measurement) => measurements.push(measurement),
    onMeasurementError: () => {},
  });

  function emitValues(values) {
    for (const { uuid = service.characteristicUuids[0], bytes } of values) {
      peripheral.emitValue({ uuid, bytes });
    }
  }
  return { emitValues, measurements, writes: peripheral.writes };
}
