import {
  combineDegreesMinutes,
  convertDateFieldsToMs,
  parseDecimal,
  parseDigitPairs,
  parseHemisphereSign,
  parseNmeaAngleDeg,
} from './field-parsers';
import { type Frame, type FrameReader, SKIPPED_BYTE } from './stream-decoder';
import {
  MPS_PER_KNOT,
  type TrackerMessage,
  validateFix,
} from './tracker-message';

const TEXT_START = '*'.charCodeAt(0);
const BINARY_START = '$'.charCodeAt(0);
/** Enough for `*HQ,` and for `$` with the device id. */
const HEADER_BYTES = 6;
const MAX_TEXT_FRAME_BYTES = 1024;
/** Binary frames have no length field. Bytes beyond these are skipped. */
const BINARY_FRAME_BYTES = 32;

const POSITION_TYPES = ['V1', 'V5', 'V6', 'V8'];
const VALID_FLAG = 0b0010;
const NORTH_FLAG = 0b0100;
const EAST_FLAG = 0b1000;
/** Status bits 1 and 18. Either one signals SOS by being 0. */
const SOS_STATUS_MASK = 0x0004_0002;

/** SinoTrack H02: text and binary frames, without login or checksum. */
export class H02Reader implements FrameReader {
  private deviceId: string | undefined;
  private isSosStatusSet = false;

  readFrame(bytes: Buffer, nowMs: number): Frame | null {
    if (bytes.length < HEADER_BYTES) return null;
    if (bytes[0] === TEXT_START) return this.readTextFrame(bytes, nowMs);
    if (bytes[0] === BINARY_START) return this.readBinaryFrame(bytes);
    return SKIPPED_BYTE;
  }

  private readTextFrame(bytes: Buffer, nowMs: number): Frame | null {
    if (!/^\*[a-z]{2},/i.test(bytes.toString('latin1', 0, HEADER_BYTES))) {
      return SKIPPED_BYTE;
    }
    const endIndex = bytes.subarray(0, MAX_TEXT_FRAME_BYTES).indexOf('#');
    if (endIndex === -1) {
      return bytes.length < MAX_TEXT_FRAME_BYTES ? null : SKIPPED_BYTE;
    }
    const message = decodeText(bytes.toString('latin1', 0, endIndex), nowMs);
    return {
      byteCount: endIndex + 1,
      message: message && this.trackDeviceState(message),
    };
  }

  private readBinaryFrame(bytes: Buffer): Frame | null {
    // The skipped end of a long frame can contain `$`, but not followed by the id.
    const id = bytes.toString('hex', 1, HEADER_BYTES);
    if (!/^\d+$/.test(id) || id !== (this.deviceId ?? id)) return SKIPPED_BYTE;
    if (bytes.length < BINARY_FRAME_BYTES) return null;

    const message = decodeBinary(bytes.toString('hex', 0, BINARY_FRAME_BYTES));
    return {
      byteCount: BINARY_FRAME_BYTES,
      message: this.trackDeviceState(message),
    };
  }

  /** The SOS status persists over many reports, so only its onset is an SOS. */
  private trackDeviceState(message: TrackerMessage): TrackerMessage {
    const isSos = message.isSos === true && !this.isSosStatusSet;
    this.isSosStatusSet = message.isSos ?? this.isSosStatusSet;
    this.deviceId = message.deviceId;
    return { ...message, isSos };
  }
}

function decodeText(text: string, nowMs: number): TrackerMessage | undefined {
  const [maker, deviceId = '', type = '', ...fields] = text.split(',');
  if (!/^\d+$/.test(deviceId)) return undefined;

  if (type === 'V0' || type === 'HTBT') {
    const reply = Buffer.from(`${maker},${deviceId},${type}#`);
    return { deviceId, fixes: [], reply };
  }
  const time = new Date(nowMs).toISOString().replace(/\D/g, '').slice(0, 14);
  const reply =
    type === 'V1' || type === 'NBR'
      ? Buffer.from(`*HQ,${deviceId},V4,${type},${time}#`)
      : undefined;
  return POSITION_TYPES.includes(type)
    ? { deviceId, reply, ...decodeTextPosition(fields) }
    : { deviceId, reply, fixes: [] };
}

function decodeTextPosition(
  fields: readonly string[]
): Pick<TrackerMessage, 'fixes' | 'isSos'> {
  const [time, validity, lat, latLetter, lon, lonLetter] = fields;
  const [speed, heading, date, status] = fields.slice(6);
  return {
    isSos: hasSosStatus(status),
    fixes: validateFix({
      timeMs: parseTimeMs(date, time),
      lat: parseTextAngleDeg(lat) * parseHemisphereSign(latLetter, 'NS'),
      lon: parseTextAngleDeg(lon) * parseHemisphereSign(lonLetter, 'EW'),
      speedMps: parseDecimal(speed) * MPS_PER_KNOT,
      headingDeg: parseDecimal(heading),
      isValid: validity === 'A',
    }),
  };
}

/** The fields are BCD, so they are read from the frame's hexadecimal `digits`. */
function decodeBinary(digits: string): TrackerMessage {
  const flags = parseInt(digits.charAt(43), 16);
  const lat = `${digits.slice(24, 28)}.${digits.slice(28, 32)}`;
  const lon = `${digits.slice(34, 39)}.${digits.slice(39, 43)}`;
  return {
    deviceId: digits.slice(2, 12),
    isSos: hasSosStatus(digits.slice(50, 58)),
    fixes: validateFix({
      timeMs: parseTimeMs(digits.slice(18, 24), digits.slice(12, 18)),
      lat: parseNmeaAngleDeg(lat) * (flags & NORTH_FLAG ? 1 : -1),
      lon: parseNmeaAngleDeg(lon) * (flags & EAST_FLAG ? 1 : -1),
      speedMps: parseDecimal(digits.slice(44, 47)) * MPS_PER_KNOT,
      headingDeg: parseDecimal(digits.slice(47, 50)),
      isValid: (flags & VALID_FLAG) !== 0,
    }),
  };
}

/** Parses the NMEA form, or `-<degrees>-<minutes>`. */
function parseTextAngleDeg(text = ''): number {
  if (!text.startsWith('-')) return parseNmeaAngleDeg(text);

  const [, degrees, minutes] = text.split('-');
  return combineDegreesMinutes(parseDecimal(degrees), parseDecimal(minutes));
}

/** Parses `ddmmyy` and `hhmmss`. */
function parseTimeMs(date = '', time = ''): number {
  if (date.length !== 6) return NaN;

  return convertDateFieldsToMs([
    ...parseDigitPairs(date).reverse(),
    ...parseDigitPairs(time),
  ]);
}

function hasSosStatus(status = ''): boolean {
  return (
    /^[0-9a-f]{8}$/i.test(status) &&
    (parseInt(status, 16) & SOS_STATUS_MASK) !== SOS_STATUS_MASK
  );
}
