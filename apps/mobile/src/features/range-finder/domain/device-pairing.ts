import type { NorthReference } from '@northing/geo';
import { ok } from 'neverthrow';

import type { Clock } from '@/core/clock/clock';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';

import type { DeviceConnection } from './device-connection';
import type { DeviceIdentity } from './range-finder-driver';
import type { RangeDevice, RangeFinderStore } from './range-finder-state';

export interface DevicePairing {
  /** Connects to `device`, and remembers it if that succeeds. */
  readonly pairDevice: (device: DeviceIdentity) => AppResult;
  readonly forgetDevice: () => AppResult;
  /** Also applies to the device's current reading. */
  readonly setNorthReference: (northReference: NorthReference) => AppResult;
}

interface PairingDependencies {
  readonly store: RangeFinderStore;
  readonly connection: DeviceConnection;
  readonly storedDevice: StoredValue<RangeDevice | null>;
  readonly clock: Clock;
}

export function createDevicePairing({
  store,
  connection,
  storedDevice,
  clock,
}: PairingDependencies): DevicePairing {
  function saveDevice(pairedDevice: RangeDevice | null): AppResult {
    store.setState({ pairedDevice });
    return catchAsError('error.saveFailed', () =>
      storedDevice.write(pairedDevice)
    );
  }

  async function pairDevice({ id, name }: DeviceIdentity): AppResult {
    const result = await connection.connect({ id, name });
    if (result.isErr()) return result;

    const { pairedDevice } = store.getState();
    return saveDevice({
      id,
      name,
      lastSeen: new Date(clock.now()).toISOString(),
      northReference:
        pairedDevice?.id === id ? pairedDevice.northReference : 'magnetic',
    });
  }

  function forgetDevice(): AppResult {
    connection.disconnect();
    store.setState({ reading: null, hasMeasurementError: false });
    return saveDevice(null);
  }

  async function setNorthReference(northReference: NorthReference): AppResult {
    const { pairedDevice, reading } = store.getState();
    if (pairedDevice === null) return ok();

    if (reading !== null && !reading.isAzimuthFromPhone) {
      store.setState({ reading: { ...reading, northReference } });
    }
    return saveDevice({ ...pairedDevice, northReference });
  }

  return { pairDevice, forgetDevice, setNorthReference };
}
