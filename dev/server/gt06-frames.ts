import {
  encodeGt06Frame,
  encodeGt06Time,
} from '@northing/server/features/trackers/protocols/gt06';
import type { TrackerFix } from '@northing/server/features/trackers/protocols/tracker-message';

// The frames that a GT06 device sends.

const CELL_FIELDS = Buffer.alloc(8);

export function encodeGt06Login(imei: string): Buffer {
  const content = Buffer.from(`0${imei}`, 'hex');
  return encodeGt06Frame({ type: 0x01, content, serialNumber: 1 });
}

export function encodeGt06Location(fix: TrackerFix): Buffer {
  const content = Buffer.concat([encodeGpsBlock(fix), CELL_FIELDS]);
  return encodeGt06Frame({ type: 0x12, content, serialNumber: 2 });
}

export function encodeGt06Alarm(fix: TrackerFix, alarmCode: number): Buffer {
  const content = Buffer.concat([
    encodeGpsBlock(fix),
    Buffer.of(CELL_FIELDS.length + 1),
    CELL_FIELDS,
    // Status, battery level, signal strength, alarm and language.
    Buffer.of(0, 6, 4, alarmCode, 2),
  ]);
  return encodeGt06Frame({ type: 0x16, content, serialNumber: 3 });
}

function encodeGpsBlock(fix: TrackerFix): Buffer {
  const northFlag = fix.lat >= 0 ? 0x0400 : 0;
  const westFlag = fix.lon < 0 ? 0x0800 : 0;
  const validFlag = fix.isValid ? 0x1000 : 0;
  const headingDeg = Math.round(fix.headingDeg ?? 0);

  const block = Buffer.alloc(18);
  block.set(encodeGt06Time(fix.timeMs));
  block.writeUInt8(0xc9, 6);
  block.writeUInt32BE(Math.round(Math.abs(fix.lat) * 1_800_000), 7);
  block.writeUInt32BE(Math.round(Math.abs(fix.lon) * 1_800_000), 11);
  block.writeUInt8(Math.round((fix.speedMps ?? 0) * 3.6), 15);
  block.writeUInt16BE(headingDeg | northFlag | westFlag | validFlag, 16);
  return block;
}
