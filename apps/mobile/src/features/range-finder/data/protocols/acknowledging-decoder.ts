import { createPacketAssembler, type PacketLayout } from './packet-assembler';
import type {
  CharacteristicValue,
  DecoderEvent,
  NotificationDecoder,
} from './range-finder-protocol';

interface AcknowledgedFormat {
  readonly layout: PacketLayout;
  readonly decodePacket: (packet: DataView) => DecoderEvent[];
  readonly encodeAcknowledgement: (packet: DataView) => CharacteristicValue;
}

/** Acknowledges every packet, and decodes those that are not retransmissions. */
export function createAcknowledgingDecoder({
  layout,
  decodePacket,
  encodeAcknowledgement,
}: AcknowledgedFormat): NotificationDecoder {
  const assemblePackets = createPacketAssembler(layout);
  let previousPacket = '';

  return ({ bytes }) =>
    assemblePackets(bytes).flatMap((packet): DecoderEvent[] => {
      const view = new DataView(packet.buffer);
      const isRetransmission = packet.join() === previousPacket;
      previousPacket = packet.join();
      return [
        { type: 'acknowledgement', value: encodeAcknowledgement(view) },
        ...(isRetransmission ? [] : decodePacket(view)),
      ];
    });
}
