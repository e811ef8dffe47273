import type { ServerEvent } from '@northing/protocol';

// RFC 6455, section 5.2.
const FINAL_TEXT_FRAME = 0x81;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;

/**
 * Encodes `events` as consecutive WebSocket text frames. `ws` encodes a frame
 * for each recipient; this buffer is built once and written to all of them.
 */
export function encodeFrames(events: readonly ServerEvent[]): Buffer {
  return Buffer.concat(
    events.flatMap((event) => {
      const payload = Buffer.from(JSON.stringify(event));
      return [encodeHeader(payload.length), payload];
    })
  );
}

function encodeHeader(payloadLength: number): Buffer {
  if (payloadLength < LENGTH_IN_16_BITS) {
    return Buffer.from([FINAL_TEXT_FRAME, payloadLength]);
  }
  if (payloadLength <= 0xffff) {
    const header = Buffer.from([FINAL_TEXT_FRAME, LENGTH_IN_16_BITS, 0, 0]);
    header.writeUInt16BE(payloadLength, 2);
    return header;
  }
  const header = Buffer.alloc(10);
  header.set([FINAL_TEXT_FRAME, LENGTH_IN_64_BITS]);
  header.writeBigUInt64BE(BigInt(payloadLength), 2);
  return header;
}
