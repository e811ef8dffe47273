import { NORTH_REFERENCES } from '@northing/geo';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothStatus } from './ble-transport';
import type { DeviceIdentity } from './range-finder-driver';
import type { RawReading } from './reading';
import type { TypedReading } from './typed-reading';

export const rangeDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  lastSeen: z.iso.datetime(),
  northReference: z.enum(NORTH_REFERENCES),
});
export type RangeDevice = Readonly<z.infer<typeof rangeDeviceSchema>>;

export interface NearbyDevice extends DeviceIdentity {
  /** `false` also for a serial bridge that its owner has renamed. */
  readonly isRangeFinder: boolean;
}

interface MarkedTarget {
  readonly reading: RawReading;
  readonly objectId: string;
}

export interface RangeFinderState {
  /** `null` until Bluetooth is first needed. */
  readonly bluetoothStatus: BluetoothStatus | null;
  readonly scanStatus: 'idle' | 'scanning' | 'failed';
  readonly nearbyDevices: readonly NearbyDevice[];
  readonly pairedDevice: RangeDevice | null;
  readonly connectionStatus: 'disconnected' | 'connecting' | 'connected';
  readonly reading: RawReading | null;
  readonly hasMeasurementError: boolean;
  readonly lastMarkedTarget: MarkedTarget | null;
  readonly inputMode: 'device' | 'typed';
  /** The fields that the user has changed. They outlive the screen. */
  readonly typedFields: Partial<TypedReading>;
}

export type RangeFinderStore = StoreApi<RangeFinderState>;
