import { createPacketAssembler } from './packet-assembler';
import {
  createMeasurementEvent,
  type DecoderEvent,
  expandShortUuid,
  type NotificationDecoder,
  type RangeFinderProtocol,
} from './range-finder-protocol';

const SERVICE_UUID = expandShortUuid('58d0');
const MEASUREMENT_UUID = expandShortUuid('58d1');
const ERRORS_UUID = expandShortUuid('58d3');

const MEASUREMENT_LAYOUT = { byteCount: 20 };
const SECOND_ERROR_OFFSET = 9;

/** A shot arrives as a measurement, metadata and error codes, in that order. */
export const bricProtocol: RangeFinderProtocol = {
  namePattern: /^BRIC[45]_/,
  serviceUuids: [SERVICE_UUID],
  isDataCharacteristic: ({ serviceUuid }) => serviceUuid === SERVICE_UUID,
  createDecoder,
};

function createDecoder(): NotificationDecoder {
  const assemblePackets = createPacketAssembler(MEASUREMENT_LAYOUT);
  let pendingShot: Uint8Array | undefined;
  let errorBytes: number[] = [];

  return ({ uuid, bytes }) => {
    if (uuid === MEASUREMENT_UUID) {
      pendingShot = assemblePackets(bytes).pop();
      errorBytes = [];
    }
    if (uuid !== ERRORS_UUID || pendingShot === undefined) return [];

    errorBytes.push(...bytes);
    if (errorBytes.length <= SECOND_ERROR_OFFSET) return [];

    const shot = new DataView(pendingShot.buffer);
    pendingShot = undefined;
    return errorBytes[0] === 0 && errorBytes[SECOND_ERROR_OFFSET] === 0
      ? [decodeShot(shot)]
      : [{ type: 'measurement-error' }];
  };
}

function decodeShot(packet: DataView): DecoderEvent {
  return createMeasurementEvent({
    distanceM: packet.getFloat32(8, true),
    azimuthDeg: packet.getFloat32(12, true),
    inclinationDeg: packet.getFloat32(16, true),
  });
}
