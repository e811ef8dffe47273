import crc16Arc from 'crc/calculators/crc16';

import {
  encodeGt06Alarm,
  encodeGt06Location,
  encodeGt06Login,
} from '../../../dev/server/gt06-frames';
import type { TrackerFix } from '../src/features/trackers/protocols/tracker-message';

interface DeviceEncoder {
  encodeLogin: (imei: string) => Buffer;
  encodeReport: (imei: string, fix: TrackerFix) => Buffer;
  encodeSos: (imei: string, fix: TrackerFix) => Buffer;
}

/** The defaults survive every protocol's resolution unchanged. */
export function buildFix(overrides: Partial<TrackerFix> = {}): TrackerFix {
  return {
    lat: 44.5,
    lon: -103.75,
    speedMps: 0,
    headingDeg: 270,
    timeMs: Math.floor(Date.now() / 1000) * 1000,
    isValid: true,
    ...overrides,
  };
}

function formatNmeaAngle(angleDeg: number, letters: string) {
  const degrees = Math.abs(angleDeg);
  const value = Math.floor(degrees) * 100 + (degrees % 1) * 60;
  return `${value.toFixed(4)},${letters[angleDeg < 0 ? 1 : 0]}`;
}

function formatNmeaFix(fix: TrackerFix) {
  return [
    new Date(fix.timeMs).toISOString().slice(11, 19).replaceAll(':', ''),
    fix.isValid ? 'A' : 'V',
    formatNmeaAngle(fix.lat, 'NS'),
    formatNmeaAngle(fix.lon, 'EW'),
    (((fix.speedMps ?? 0) * 3600) / 1852).toFixed(2),
    fix.headingDeg,
  ].join(',');
}

function listDateFields({ timeMs }: TrackerFix) {
  return new Date(timeMs).toISOString().slice(2, 16).split(/\D/);
}

function encodeH02Report(imei: string, fix: TrackerFix, status = 'FFFFFBFF') {
  const date = listDateFields(fix).slice(0, 3).reverse().join('');
  return Buffer.from(`*HQ,${imei},V1,${formatNmeaFix(fix)},${date},${status}#`);
}

function encodeGps103Report(
  imei: string,
  fix: TrackerFix,
  keyword = 'tracker'
) {
  const date = listDateFields(fix).join('');
  return Buffer.from(
    `imei:${imei},${keyword},${date},,F,${formatNmeaFix(fix)};`
  );
}

/** `ioBlockHex` defaults to a Codec 8 block without elements. */
export function encodeTeltonikaRecord(
  fix: TrackerFix,
  { priority = 0, ioBlockHex = '000000000000' } = {}
) {
  const header = Buffer.alloc(24);
  header.writeBigUInt64BE(BigInt(fix.timeMs), 0);
  header.writeUInt8(priority, 8);
  header.writeInt32BE(Math.round(fix.lon * 1e7), 9);
  header.writeInt32BE(Math.round(fix.lat * 1e7), 13);
  header.writeUInt16BE(fix.headingDeg ?? 0, 19);
  header.writeUInt8(fix.isValid ? 9 : 0, 21);
  header.writeUInt16BE(Math.round((fix.speedMps ?? 0) * 3.6), 22);
  return Buffer.concat([header, Buffer.from(ioBlockHex, 'hex')]);
}

export function encodeTeltonikaPacket(records: Uint8Array[], codec = 0x08) {
  const data = Buffer.concat([
    Buffer.of(codec, records.length),
    ...records,
    Buffer.of(records.length),
  ]);
  const packet = Buffer.alloc(data.length + 12);
  packet.writeUInt32BE(data.length, 4);
  packet.set(data, 8);
  packet.writeUInt32BE(crc16Arc(data), data.length + 8);
  return packet;
}

export const DEVICE_ENCODERS = {
  gt06: {
    encodeLogin: encodeGt06Login,
    encodeReport: (_imei, fix) => encodeGt06Location(fix),
    encodeSos: (_imei, fix) => encodeGt06Alarm(fix, 1),
  },
  h02: {
    encodeLogin: (imei) => Buffer.from(`*HQ,${imei},HTBT#`),
    encodeReport: encodeH02Report,
    encodeSos: (imei, fix) => encodeH02Report(imei, fix, 'FFFFFBFD'),
  },
  gps103: {
    encodeLogin: (imei) => Buffer.from(`##,imei:${imei},A;`),
    encodeReport: encodeGps103Report,
    encodeSos: (imei, fix) => encodeGps103Report(imei, fix, 'help me'),
  },
  teltonika: {
    encodeLogin: (imei) => Buffer.from(`\x00\x0f${imei}`),
    encodeReport: (_imei, fix) =>
      encodeTeltonikaPacket([encodeTeltonikaRecord(fix)]),
    encodeSos: (_imei, fix) =>
      encodeTeltonikaPacket([encodeTeltonikaRecord(fix, { priority: 2 })]),
  },
} satisfies Record<string, DeviceEncoder>;
