import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { BleTransport, BluetoothStatus } from './ble-transport';
import type { DeviceConnection } from './device-connection';
import type { DevicePairing } from './device-pairing';
import type { RangeFinderStore } from './range-finder-state';

const RECONNECT_INTERVAL_MS = 3000;

export interface ConnectionSupervisor {
  /** Asks for the permission, then keeps `bluetoothStatus` current. */
  readonly checkBluetooth: () => AppResult;
  /**
   * Reconnects the paired device until the returned function is called. An open
   * connection stays open after that.
   */
  readonly startReconnecting: () => () => void;
}

interface SupervisorDependencies {
  readonly store: RangeFinderStore;
  readonly bleTransport: BleTransport;
  readonly connection: DeviceConnection;
  readonly pairing: DevicePairing;
}

export function createConnectionSupervisor({
  store,
  bleTransport,
  connection,
  pairing,
}: SupervisorDependencies): ConnectionSupervisor {
  let stopWatchingStatus: (() => void) | undefined;

  function reconnectIfPossible(): void {
    const { pairedDevice, bluetoothStatus, connectionStatus } =
      store.getState();
    if (pairedDevice === null || bluetoothStatus !== 'ready') return;

    // A failure shows in `connectionStatus`, and the next attempt follows.
    if (connectionStatus === 'disconnected')
      void pairing.pairDevice(pairedDevice);
  }

  function applyStatus(bluetoothStatus: BluetoothStatus): void {
    store.setState({ bluetoothStatus });
    if (bluetoothStatus === 'ready') reconnectIfPossible();
    else connection.disconnect();
  }

  async function watchStatus(): Promise<void> {
    const isPermitted = await bleTransport.requestPermission();
    stopWatchingStatus?.();
    if (isPermitted) stopWatchingStatus = bleTransport.watchStatus(applyStatus);
    else applyStatus('denied');
  }

  return {
    checkBluetooth: () => catchAsError('error.unexpected', watchStatus),
    startReconnecting: () => {
      const timer = setInterval(reconnectIfPossible, RECONNECT_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
