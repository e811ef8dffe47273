import { err } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';

import type { DeviceIdentity, RangeFinderDriver } from './range-finder-driver';
import type { RangeFinderStore } from './range-finder-state';
import type { Measurement } from './reading';

export interface DeviceConnection {
  /** Replaces any connection or attempt. */
  readonly connect: (device: DeviceIdentity) => AppResult;
  readonly disconnect: () => void;
}

interface ConnectionDependencies {
  readonly store: RangeFinderStore;
  readonly driver: RangeFinderDriver;
  readonly onMeasurement: (measurement: Measurement) => void;
}

/** Holds the one connection, and keeps `connectionStatus` current. */
export function createDeviceConnection({
  store,
  driver,
  onMeasurement,
}: ConnectionDependencies): DeviceConnection {
  let abortController: AbortController | undefined;

  function disconnect(): void {
    abortController?.abort();
    store.setState({ connectionStatus: 'disconnected' });
  }

  async function connect(device: DeviceIdentity): AppResult {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState({ connectionStatus: 'connecting' });

    const result = await driver.connect(device, {
      signal,
      onMeasurement,
      // The previous reading would pass for the result of the failed shot.
      onMeasurementError: () =>
        store.setState({ reading: null, hasMeasurementError: true }),
      onDisconnect: () => {
        if (!signal.aborted) disconnect();
      },
    });
    if (signal.aborted)
      return err({ textKey: 'rangeFinder.error.unreachable' });

    if (result.isOk()) store.setState({ connectionStatus: 'connected' });
    else disconnect();
    return result;
  }

  return { connect, disconnect };
}
