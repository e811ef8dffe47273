import { createAcknowledgingDecoder } from './acknowledging-decoder';
import {
  type CharacteristicValue,
  createMeasurementEvent,
  type DecoderEvent,
  type RangeFinderProtocol,
} from './range-finder-protocol';

const WRITE_UUID = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
const NOTIFY_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

const SHOT_TYPE = 1;
const CALIBRATION_TYPE = 2;
const PACKET_LAYOUT = {
  byteCount: 17,
  startBytes: [SHOT_TYPE, CALIBRATION_TYPE],
};
const SEQUENCE_FLAG = 0x80;
const DISTANCE_BIT_16_FLAG = 0x40;
const ACKNOWLEDGEMENT_CODE = 0x55;
const DEGREES_PER_UNIT = 360 / 65_536;

/** The raw distance counts millimetres up to here, and centimetres beyond. */
const MAX_MILLIMETRE_COUNT = 100_000;

export const distoxBleProtocol: RangeFinderProtocol = {
  namePattern: /^DistoXBLE/,
  // Serial bridges have the same service, so only the name identifies it.
  serviceUuids: [],
  isDataCharacteristic: ({ uuid }) => uuid === NOTIFY_UUID,
  createDecoder: () =>
    createAcknowledgingDecoder({
      layout: PACKET_LAYOUT,
      decodePacket: (packet) =>
        packet.getUint8(0) === SHOT_TYPE ? [decodeShot(packet)] : [],
      encodeAcknowledgement,
    }),
};

function decodeShot(packet: DataView): DecoderEvent {
  const highBit = packet.getUint8(1) & DISTANCE_BIT_16_FLAG ? 0x1_0000 : 0;
  const rawDistance = highBit + packet.getUint16(2, true);
  const millimetreCount = Math.min(rawDistance, MAX_MILLIMETRE_COUNT);

  return createMeasurementEvent({
    distanceM: millimetreCount / 1000 + (rawDistance - millimetreCount) / 100,
    azimuthDeg: packet.getUint16(4, true) * DEGREES_PER_UNIT,
    inclinationDeg: packet.getInt16(6, true) * DEGREES_PER_UNIT,
  });
}

function encodeAcknowledgement(packet: DataView): CharacteristicValue {
  const payload = [ACKNOWLEDGEMENT_CODE | (packet.getUint8(1) & SEQUENCE_FLAG)];
  const bytes = Uint8Array.of(
    ...new TextEncoder().encode('data:'),
    payload.length,
    ...payload,
    ...new TextEncoder().encode('\r\n')
  );
  return { uuid: WRITE_UUID, bytes };
}
