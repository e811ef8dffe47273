import { createAcknowledgingDecoder } from './acknowledging-decoder';
import {
  type CharacteristicValue,
  createMeasurementEvent,
  type DecoderEvent,
  type RangeFinderProtocol,
} from './range-finder-protocol';

const SERVICE_UUID = '137c4435-8a64-4bcb-93f1-3792c6bdc965';
const COMMAND_UUID = '137c4435-8a64-4bcb-93f1-3792c6bdc967';
const SHOT_UUID = '137c4435-8a64-4bcb-93f1-3792c6bdc968';

/** A shot starts with its sequence bit. */
const SHOT_LAYOUT = { byteCount: 17, startBytes: [0, 1] };
const ACKNOWLEDGEMENT_CODE = 0x55;

export const sap6Protocol: RangeFinderProtocol = {
  namePattern: /^(SAP6|DiscoX)/,
  serviceUuids: [SERVICE_UUID],
  isDataCharacteristic: ({ uuid }) => uuid === SHOT_UUID,
  createDecoder: () =>
    createAcknowledgingDecoder({
      layout: SHOT_LAYOUT,
      decodePacket: (packet) => [decodeShot(packet)],
      encodeAcknowledgement,
    }),
};

function decodeShot(packet: DataView): DecoderEvent {
  return createMeasurementEvent({
    azimuthDeg: packet.getFloat32(1, true),
    inclinationDeg: packet.getFloat32(5, true),
    distanceM: packet.getFloat32(13, true),
  });
}

function encodeAcknowledgement(packet: DataView): CharacteristicValue {
  const bytes = Uint8Array.of(ACKNOWLEDGEMENT_CODE + packet.getUint8(0));
  return { uuid: COMMAND_UUID, bytes };
}
