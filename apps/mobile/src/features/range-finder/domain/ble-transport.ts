export type BluetoothStatus = 'ready' | 'denied' | 'off' | 'unsupported';

export interface BleAdvertisement {
  readonly id: string;
  readonly name: string | null;
  readonly serviceUuids: readonly string[];
}

/** UUIDs have the lower-case 128-bit form. */
export interface BleCharacteristic {
  readonly serviceUuid: string;
  readonly uuid: string;
  /** `true` if it sends notifications or indications. */
  readonly isSubscribable: boolean;
  /** Delivers values until the connection ends or `onError` is called. */
  readonly subscribe: (
    onValue: (bytes: Uint8Array) => void,
    onError: () => void
  ) => void;
  readonly write: (bytes: Uint8Array) => Promise<void>;
}

export interface BleScanListener {
  readonly onAdvertisement: (advertisement: BleAdvertisement) => void;
  readonly onError: () => void;
}

export interface BleConnectOptions {
  /** Cancels the attempt, or closes the connection. */
  readonly signal: AbortSignal;
  /** May be called more than once. */
  readonly onDisconnect: () => void;
}

/** The phone's Bluetooth Low Energy radio. */
export interface BleTransport {
  readonly isLocationRequiredForScan: boolean;
  /** Resolves to `false` if the user refuses. */
  requestPermission(): Promise<boolean>;
  /** Reports the status and each change. Returns a function that stops it. */
  watchStatus(onStatus: (status: BluetoothStatus) => void): () => void;
  /** Returns a function that stops the scan. */
  startScan(listener: BleScanListener): () => void;
  /** Resolves with the characteristics of all services. */
  connect(
    deviceId: string,
    options: BleConnectOptions
  ): Promise<BleCharacteristic[]>;
}
