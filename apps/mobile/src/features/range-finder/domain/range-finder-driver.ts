import type { AppResult } from '@/core/errors/app-error';

import type { BleAdvertisement, BleConnectOptions } from './ble-transport';
import type { Measurement } from './reading';

export interface DeviceIdentity {
  readonly id: string;
  readonly name: string;
}

export interface DriverConnectOptions extends BleConnectOptions {
  readonly onMeasurement: (measurement: Measurement) => void;
  /** The device reported a sensor error in place of a measurement. */
  readonly onMeasurementError: () => void;
}

/** Speaks the protocols of the supported range finders. */
export interface RangeFinderDriver {
  readonly isRangeFinder: (advertisement: BleAdvertisement) => boolean;
  readonly connect: (
    device: DeviceIdentity,
    options: DriverConnectOptions
  ) => AppResult;
}
