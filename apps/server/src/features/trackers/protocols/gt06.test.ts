import { expect, it } from 'vitest';

import {
  encodeGt06Alarm,
  encodeGt06Location,
  encodeGt06Login,
} from '../../../../../../dev/server/gt06-frames';
import { decodeChunks } from '../../../../test/decode-chunks';
import { buildFix } from '../../../../test/tracker-frames';
import { encodeGt06Frame } from './gt06';

const LOGIN = encodeGt06Login('359999000000010');

function encodeFrame(type, contentHex) {
  return encodeGt06Frame({
    type,
    content: Buffer.from(contentHex, 'hex'),
    serialNumber: 1,
  });
}

it('acknowledges a login with its serial number and a CRC-16/X-25', () => {
  const [{ reply }] = decodeChunks('gt06', [LOGIN]);

  expect(reply.toString('hex')).toBe('787805010001d9dc0d0a');
});

it('discards a location that precedes the login', () => {
  expect(decodeChunks('gt06', [encodeGt06Location(buildFix())])).toEqual([]);
});

it('discards a frame with a wrong CRC', () => {
  const damagedFrame = encodeGt06Location(buildFix()).fill(0, 11, 12);

  expect(decodeChunks('gt06', [LOGIN, damagedFrame])).toHaveLength(1);
});

it('converts local time with the UTC offset of the login', () => {
  const utcPlus8Login = encodeFrame(0x01, '035999900000001000003200');
  const localFix = buildFix({ timeMs: Date.parse('2027-01-05T18:00:00Z') });

  const [, { fixes }] = decodeChunks('gt06', [
    utcPlus8Login,
    encodeGt06Location(localFix),
  ]);

  expect(fixes[0].timeMs).toBe(Date.parse('2027-01-05T10:00:00Z'));
});

it('answers a time request with the UTC time', () => {
  const nowMs = Date.parse('2027-03-04T05:06:07Z');

  const [, { reply }] = decodeChunks(
    'gt06',
    [LOGIN, encodeFrame(0x8a, '')],
    nowMs
  );

  expect([...reply.subarray(4, 10)]).toEqual([27, 3, 4, 5, 6, 7]);
});

it('does not treat a vibration alarm as an SOS', () => {
  const [, alarm] = decodeChunks('gt06', [
    LOGIN,
    encodeGt06Alarm(buildFix(), 3),
  ]);

  expect(alarm.isSos).toBe(false);
});
