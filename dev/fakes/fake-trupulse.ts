import { toRadians } from '@northing/geo';

import { calculateNmeaChecksum } from '@/features/range-finder/data/protocols/pltit';

import { FakeBlePeripheral } from './fake-ble-peripheral';

const SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const NOTIFY_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

export interface SimulatedShot {
  /** `null` if the laser gets no reflection. */
  readonly distanceM: number | null;
  readonly azimuthDeg: number;
  readonly inclinationDeg: number;
}

/** A range finder that sends `$PLTIT` sentences over the Nordic UART service. */
export class FakeTruPulse extends FakeBlePeripheral {
  constructor(name = 'TP360i-0417') {
    super(name, {
      serviceUuid: SERVICE_UUID,
      characteristicUuids: [NOTIFY_UUID],
    });
  }

  emitText(text: string): void {
    this.emitValue({
      uuid: NOTIFY_UUID,
      bytes: new TextEncoder().encode(text),
    });
  }

  emitShot({ distanceM, azimuthDeg, inclinationDeg }: SimulatedShot): void {
    const horizontalM =
      distanceM && distanceM * Math.cos(toRadians(inclinationDeg));
    const body = [
      'PLTIT,HV',
      formatField(horizontalM, 'M'),
      formatField(azimuthDeg, 'D'),
      formatField(inclinationDeg, 'D'),
      formatField(distanceM, 'M'),
    ].join(',');
    const checksum = calculateNmeaChecksum(body).toString(16).padStart(2, '0');
    this.emitText(`$${body}*${checksum.toUpperCase()}\r\n`);
  }
}

function formatField(value: number | null, unit: string): string {
  return value === null ? ',' : `${value.toFixed(2)},${unit}`;
}
