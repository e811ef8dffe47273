import type { CharacteristicValue } from '@/features/range-finder/data/protocols/range-finder-protocol';
import type {
  BleCharacteristic,
  BleConnectOptions,
} from '@/features/range-finder/domain/ble-transport';

/** The payload of a notification at the default MTU. */
const MAX_NOTIFICATION_BYTES = 20;

interface GattService {
  readonly serviceUuid: string;
  readonly characteristicUuids: readonly string[];
}

/** A device with one service. It sends what its owner emits, and records writes. */
export class FakeBlePeripheral {
  readonly id: string;
  readonly writes: CharacteristicValue[] = [];
  isPoweredOn = true;
  private connection: BleConnectOptions | undefined;
  private readonly listeners = new Map<string, (bytes: Uint8Array) => void>();

  constructor(
    readonly name: string,
    private readonly service: GattService
  ) {
    this.id = `id-${name}`;
  }

  get isConnected(): boolean {
    return this.connection?.signal.aborted === false;
  }

  setPower(isPoweredOn: boolean): void {
    this.isPoweredOn = isPoweredOn;
    if (!isPoweredOn) this.connection?.onDisconnect();
  }

  acceptConnection(connection: BleConnectOptions): BleCharacteristic[] {
    this.connection = connection;
    connection.signal.addEventListener('abort', () => this.listeners.clear());

    return this.service.characteristicUuids.map((uuid) => ({
      serviceUuid: this.service.serviceUuid,
      uuid,
      isSubscribable: true,
      subscribe: (onValue) => this.listeners.set(uuid, onValue),
      write: async (bytes) => void this.writes.push({ uuid, bytes }),
    }));
  }

  emitValue({ uuid, bytes }: CharacteristicValue): void {
    for (let start = 0; start < bytes.length; start += MAX_NOTIFICATION_BYTES) {
      this.listeners.get(uuid)?.(
        bytes.slice(start, start + MAX_NOTIFICATION_BYTES)
      );
    }
  }
}
