import crc16Arc from 'crc/calculators/crc16';

import { type Frame, type FrameReader, SKIPPED_BYTE } from './stream-decoder';
import {
  MPS_PER_KMH,
  type TrackerFix,
  type TrackerMessage,
  validateFix,
} from './tracker-message';

const KEEP_ALIVE = 0xff;
const IMEI_LENGTH = 15;
const LOGIN_BYTES = 2 + IMEI_LENGTH;
/** Four zeros and the data length. */
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
/** The codec id and two record counts. */
const MIN_DATA_BYTES = 3;
const MAX_DATA_BYTES = 16_384;

const CODEC_8 = 0x08;
const CODEC_8_EXTENDED = 0x8e;
const RECORD_HEADER_BYTES = 24;
const UNITS_PER_DEGREE = 10_000_000;
const PANIC_PRIORITY = 2;
const GNSS_STATUS_ELEMENT_ID = 69;
const NO_FIX_GNSS_STATUSES = [2, 4];

interface AvlRecord {
  readonly fixes: readonly TrackerFix[];
  readonly isPanic: boolean;
}

/** Teltonika Codec 8 and 8E: a login, then packets of stored records. */
export class TeltonikaReader implements FrameReader {
  readonly rejectionReply = Buffer.of(0);
  private deviceId: string | undefined;

  readFrame(bytes: Buffer): Frame | null {
    if (bytes[0] === KEEP_ALIVE) {
      const { deviceId } = this;
      const message = deviceId ? { deviceId, fixes: [] } : undefined;
      return { byteCount: 1, message };
    }
    if (bytes.length < HEADER_BYTES) return null;
    if (bytes.readUInt16BE(0) === IMEI_LENGTH) return this.readLogin(bytes);
    return bytes.readUInt32BE(0) === 0 ? this.readPacket(bytes) : SKIPPED_BYTE;
  }

  private readLogin(bytes: Buffer): Frame | null {
    if (bytes.length < LOGIN_BYTES) return null;

    const deviceId = bytes.toString('latin1', 2, LOGIN_BYTES);
    if (!/^\d+$/.test(deviceId)) return SKIPPED_BYTE;

    this.deviceId = deviceId;
    return {
      byteCount: LOGIN_BYTES,
      message: { deviceId, fixes: [], reply: Buffer.of(1) },
    };
  }

  private readPacket(bytes: Buffer): Frame | null {
    const dataLength = bytes.readUInt32BE(4);
    if (dataLength < MIN_DATA_BYTES || dataLength > MAX_DATA_BYTES) {
      return SKIPPED_BYTE;
    }
    const crcOffset = HEADER_BYTES + dataLength;
    const byteCount = crcOffset + CRC_BYTES;
    if (bytes.length < byteCount) return null;

    const data = bytes.subarray(HEADER_BYTES, crcOffset);
    const isIntact = crc16Arc(data) === bytes.readUInt32BE(crcOffset);
    const records = isIntact ? decodeRecords(data) : null;
    if (records === null || this.deviceId === undefined) return { byteCount };

    const message: TrackerMessage = {
      deviceId: this.deviceId,
      fixes: records.flatMap(({ fixes }) => fixes),
      isSos: records.some(({ isPanic }) => isPanic),
      reply: Buffer.of(0, 0, 0, records.length),
    };
    return { byteCount, message };
  }
}

/** Reads `bytes` in sequence. Reading a number past the end throws `RangeError`. */
class ByteCursor {
  private offset = 0;

  constructor(private readonly bytes: Buffer) {}

  readUnsigned(byteCount: number): number {
    this.offset += byteCount;
    return this.bytes.readUIntBE(this.offset - byteCount, byteCount);
  }

  readBytes(byteCount: number): Buffer {
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }
}

/** Returns `null` for another codec, and for records that overrun `data`. */
function decodeRecords(data: Buffer): AvlRecord[] | null {
  const cursor = new ByteCursor(data);
  const codec = cursor.readUnsigned(1);
  if (codec !== CODEC_8 && codec !== CODEC_8_EXTENDED) return null;

  try {
    const records = Array.from({ length: cursor.readUnsigned(1) }, () =>
      readRecord(cursor, codec)
    );
    return cursor.readUnsigned(1) === records.length ? records : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function readRecord(cursor: ByteCursor, codec: number): AvlRecord {
  const header = cursor.readBytes(RECORD_HEADER_BYTES);
  const gnssStatus = readGnssStatus(cursor, codec);
  const hasNoFixStatus =
    gnssStatus !== null && NO_FIX_GNSS_STATUSES.includes(gnssStatus);
  const satelliteCount = header.readUInt8(21);

  return {
    isPanic: header.readUInt8(8) === PANIC_PRIORITY,
    fixes: validateFix({
      timeMs: Number(header.readBigUInt64BE(0)),
      lon: header.readInt32BE(9) / UNITS_PER_DEGREE,
      lat: header.readInt32BE(13) / UNITS_PER_DEGREE,
      headingDeg: header.readUInt16BE(19),
      speedMps: header.readUInt16BE(22) * MPS_PER_KMH,
      isValid: satelliteCount > 0 && !hasNoFixStatus,
    }),
  };
}

/** Consumes a record's whole I/O block, which has no length field. */
function readGnssStatus(cursor: ByteCursor, codec: number): number | null {
  const fieldBytes = codec === CODEC_8_EXTENDED ? 2 : 1;
  let gnssStatus: number | null = null;

  // The id of the triggering element and the total element count.
  cursor.readBytes(2 * fieldBytes);
  for (const valueBytes of [1, 2, 4, 8]) {
    for (let count = cursor.readUnsigned(fieldBytes); count > 0; count--) {
      const id = cursor.readUnsigned(fieldBytes);
      const value = cursor.readBytes(valueBytes);
      if (id === GNSS_STATUS_ELEMENT_ID && valueBytes === 1) {
        gnssStatus = value.readUInt8(0);
      }
    }
  }
  if (codec === CODEC_8_EXTENDED) skipVariableLengthElements(cursor);
  return gnssStatus;
}

function skipVariableLengthElements(cursor: ByteCursor): void {
  for (let count = cursor.readUnsigned(2); count > 0; count--) {
    cursor.readBytes(2);
    cursor.readBytes(cursor.readUnsigned(2));
  }
}
