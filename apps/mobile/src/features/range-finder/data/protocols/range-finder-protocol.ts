import type { BleCharacteristic } from '../../domain/ble-transport';
import {
  isPossibleAzimuth,
  isPossibleDistance,
  isPossibleInclination,
  type Measurement,
} from '../../domain/reading';

export interface CharacteristicValue {
  readonly uuid: string;
  readonly bytes: Uint8Array;
}

export type DecoderEvent =
  | { readonly type: 'measurement'; readonly measurement: Measurement }
  | { readonly type: 'measurement-error' }
  | { readonly type: 'acknowledgement'; readonly value: CharacteristicValue };

/** Decodes the notifications of one connection, however they are split. */
export type NotificationDecoder = (
  notification: CharacteristicValue
) => DecoderEvent[];

export interface RangeFinderProtocol {
  readonly namePattern: RegExp;
  readonly serviceUuids: readonly string[];
  readonly isDataCharacteristic: (characteristic: BleCharacteristic) => boolean;
  readonly createDecoder: (deviceName: string) => NotificationDecoder;
}

export function expandShortUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** A measurement in which `NaN` stands for each missing value. */
interface RawMeasurement extends Measurement {
  readonly distanceM: number;
  readonly azimuthDeg: number;
  readonly inclinationDeg: number;
}

/** Replaces each missing or impossible value of `raw` by `null`. */
export function createMeasurementEvent(raw: RawMeasurement): DecoderEvent {
  const { distanceM, azimuthDeg, inclinationDeg } = raw;
  return {
    type: 'measurement',
    measurement: {
      ...raw,
      distanceM: isPossibleDistance(distanceM) ? distanceM : null,
      azimuthDeg: isPossibleAzimuth(azimuthDeg) ? azimuthDeg : null,
      inclinationDeg: isPossibleInclination(inclinationDeg)
        ? inclinationDeg
        : null,
    },
  };
}
