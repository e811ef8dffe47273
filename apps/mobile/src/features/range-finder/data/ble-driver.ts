import { err, ok } from 'neverthrow';

import { catchAsError } from '@/core/errors/app-error';

import type {
  BleAdvertisement,
  BleCharacteristic,
  BleTransport,
} from '../domain/ble-transport';
import type {
  DriverConnectOptions,
  RangeFinderDriver,
} from '../domain/range-finder-driver';
import { bricProtocol } from './protocols/bric';
import { distoxBleProtocol } from './protocols/distoxble';
import { pltitProtocol } from './protocols/pltit';
import type {
  CharacteristicValue,
  DecoderEvent,
  RangeFinderProtocol,
} from './protocols/range-finder-protocol';
import { sap6Protocol } from './protocols/sap6';

const PROTOCOLS = [
  sap6Protocol,
  bricProtocol,
  distoxBleProtocol,
  pltitProtocol,
];

export function createBleDriver(transport: BleTransport): RangeFinderDriver {
  return {
    isRangeFinder: (advertisement) => findProtocol(advertisement) !== undefined,

    connect: async (device, options) => {
      const result = await catchAsError('rangeFinder.error.unreachable', () =>
        transport.connect(device.id, options)
      );
      if (result.isErr()) return err(result.error);

      const characteristics = result.value;
      const serviceUuids = characteristics.map(
        ({ serviceUuid }) => serviceUuid
      );
      // An unknown device may be a serial bridge.
      const protocol =
        findProtocol({ ...device, serviceUuids }) ?? pltitProtocol;
      const sources = characteristics
        .filter(({ isSubscribable }) => isSubscribable)
        .filter(protocol.isDataCharacteristic);
      if (sources.length === 0) {
        return err({ textKey: 'rangeFinder.error.unsupportedDevice' });
      }

      const decodeNotification = protocol.createDecoder(device.name);
      const handleEvent = createEventHandler(characteristics, options);
      subscribeToSources(sources, {
        onValue: (value) => decodeNotification(value).forEach(handleEvent),
        onAllFailed: options.onDisconnect,
      });
      return ok();
    },
  };
}

/** The name decides first, because unrelated devices share the serial services. */
function findProtocol({
  name,
  serviceUuids,
}: BleAdvertisement): RangeFinderProtocol | undefined {
  return (
    PROTOCOLS.find(({ namePattern }) => namePattern.test(name ?? '')) ??
    PROTOCOLS.find((protocol) =>
      protocol.serviceUuids.some((uuid) => serviceUuids.includes(uuid))
    )
  );
}

interface SourceListener {
  readonly onValue: (value: CharacteristicValue) => void;
  readonly onAllFailed: () => void;
}

/** An unrelated source, such as a firmware update service, may refuse. */
function subscribeToSources(
  sources: readonly BleCharacteristic[],
  { onValue, onAllFailed }: SourceListener
): void {
  const activeSources = new Set(sources);
  for (const source of sources) {
    source.subscribe(
      (bytes) => onValue({ uuid: source.uuid, bytes }),
      () => {
        activeSources.delete(source);
        if (activeSources.size === 0) onAllFailed();
      }
    );
  }
}

function createEventHandler(
  characteristics: readonly BleCharacteristic[],
  { signal, onMeasurement, onMeasurementError }: DriverConnectOptions
): (event: DecoderEvent) => void {
  return (event) => {
    if (signal.aborted) return;

    if (event.type === 'measurement') {
      onMeasurement(event.measurement);
    } else if (event.type === 'measurement-error') {
      onMeasurementError();
    } else {
      const target = characteristics.find(
        ({ uuid }) => uuid === event.value.uuid
      );
      // After a failed write the device repeats the shot, which retries it.
      void Promise.allSettled([target?.write(event.value.bytes)]);
    }
  };
}
