import { expect, it } from 'vitest';

import { decodeChunks } from '../../../../test/decode-chunks';
import {
  buildFix,
  DEVICE_ENCODERS,
  encodeTeltonikaPacket,
  encodeTeltonikaRecord,
} from '../../../../test/tracker-frames';

const LOGIN = DEVICE_ENCODERS.teltonika.encodeLogin('359999000000010');

function decodePacket(packet) {
  return decodeChunks('teltonika', [LOGIN, packet])[1];
}

it('counts a record with impossible coordinates in the acknowledgement', () => {
  const records = [buildFix(), buildFix({ lat: 214 })].map((fix) =>
    encodeTeltonikaRecord(fix)
  );

  const { reply } = decodePacket(encodeTeltonikaPacket(records));

  expect(reply.toString('hex')).toBe('00000002');
});

it('finds the record after a variable-length element of Codec 8E', () => {
  const ioBlockHex = `00000001${'0000'.repeat(4)}000101000003aabbcc`;
  const fixes = [buildFix({ lat: 1 }), buildFix({ lat: 2 })];
  const records = fixes.map((fix) =>
    encodeTeltonikaRecord(fix, { ioBlockHex })
  );

  expect(decodePacket(encodeTeltonikaPacket(records, 0x8e)).fixes).toEqual(
    fixes
  );
});

it('marks a record with GNSS status 2 as invalid', () => {
  const record = encodeTeltonikaRecord(buildFix(), {
    ioBlockHex: '0001014502000000',
  });

  expect(decodePacket(encodeTeltonikaPacket([record])).fixes[0].isValid).toBe(
    false
  );
});

it('discards a packet with a wrong CRC', () => {
  const packet = encodeTeltonikaPacket([encodeTeltonikaRecord(buildFix())]);

  expect(decodePacket(packet.fill(1, 10, 11))).toBeUndefined();
});

it('discards a packet with a truncated record', () => {
  const record = encodeTeltonikaRecord(buildFix()).subarray(0, 20);

  expect(decodePacket(encodeTeltonikaPacket([record]))).toBeUndefined();
});
