import {
  convertDateFieldsToMs,
  parseDecimal,
  parseDigitPairs,
  parseHemisphereSign,
  parseNmeaAngleDeg,
} from './field-parsers';
import type { Frame, FrameReader } from './stream-decoder';
import {
  MPS_PER_KNOT,
  type TrackerFix,
  type TrackerMessage,
  validateFix,
} from './tracker-message';

const TERMINATORS = [...Buffer.from(';\r\n')];
const MAX_FRAME_BYTES = 1024;
const MINUTES_PER_DAY = 1440;

/** Coban GPS103: comma-separated text, with the IMEI in every message. */
export class Gps103Reader implements FrameReader {
  readFrame(bytes: Buffer): Frame | null {
    const endIndex = bytes
      .subarray(0, MAX_FRAME_BYTES)
      .findIndex((byte) => TERMINATORS.includes(byte));
    if (endIndex === -1) {
      return bytes.length < MAX_FRAME_BYTES
        ? null
        : { byteCount: MAX_FRAME_BYTES };
    }
    return {
      byteCount: endIndex + 1,
      message: decodeText(bytes.toString('latin1', 0, endIndex)),
    };
  }
}

function decodeText(text: string): TrackerMessage | undefined {
  const loginId = /^##,imei:(\d+),A/.exec(text)?.[1];
  if (loginId !== undefined) {
    return { deviceId: loginId, fixes: [], reply: Buffer.from('LOAD') };
  }
  if (/^\d{15}$/.test(text)) {
    return { deviceId: text, fixes: [], reply: Buffer.from('ON') };
  }
  return decodeReport(text);
}

function decodeReport(text: string): TrackerMessage | undefined {
  const [header = '', keyword, ...fields] = text.split(',');
  // A heartbeat can precede the report without a terminator.
  const [, heartbeat, deviceId] = /^(\d*)imei:(\d+)$/.exec(header) ?? [];
  if (deviceId === undefined) return undefined;

  const isSos = keyword === 'help me';
  const heartbeatReply = heartbeat ? 'ON' : '';
  const clearAlarmCommand = isSos ? `**,imei:${deviceId},E;` : '';
  const replyText = heartbeatReply + clearAlarmCommand;
  return {
    deviceId,
    isSos,
    fixes: decodePosition(fields),
    reply: replyText === '' ? undefined : Buffer.from(replyText),
  };
}

function decodePosition(fields: readonly string[]): TrackerFix[] {
  const [localDateTime, , source, utcTime, validity] = fields;
  if (source !== 'F') return [];

  const [lat, latLetter, lon, lonLetter, speed, heading] = fields.slice(5);
  return validateFix({
    timeMs: deriveFixTimeMs(localDateTime, utcTime),
    lat: parseNmeaAngleDeg(lat) * parseHemisphereSign(latLetter, 'NS'),
    lon: parseNmeaAngleDeg(lon) * parseHemisphereSign(lonLetter, 'EW'),
    speedMps: parseDecimal(speed) * MPS_PER_KNOT,
    headingDeg: parseDecimal(heading),
    isValid: validity === 'A',
  });
}

/** A report has no UTC date: it is the one within 12 hours of the local time. */
function deriveFixTimeMs(localDateTime = '', utcTime = ''): number {
  const localFields = parseDigitPairs(localDateTime.replace(/\D/g, ''));
  const utcFields = parseDigitPairs(utcTime.slice(0, 6));
  const localTimeMs = convertDateFieldsToMs([...localFields.slice(0, 5), 0]);
  const sameDateTimeMs = convertDateFieldsToMs([
    ...localFields.slice(0, 3),
    ...utcFields,
  ]);

  const offsetMinutes = Math.ceil((localTimeMs - sameDateTimeMs) / 60_000);
  const dayCount = Math.ceil(offsetMinutes / MINUTES_PER_DAY - 0.5);
  return sameDateTimeMs + dayCount * MINUTES_PER_DAY * 60_000;
}
