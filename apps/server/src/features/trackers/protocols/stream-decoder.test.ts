import { TCP_TRACKER_PROTOCOLS } from '@northing/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { decodeChunks } from '../../../../test/decode-chunks';
import {
  buildFix,
  DEVICE_ENCODERS,
  encodeTeltonikaPacket,
} from '../../../../test/tracker-frames';
import { FRAME_READERS } from './frame-readers';
import { encodeGt06Frame } from './gt06';
import { StreamDecoder } from './stream-decoder';

const IMEI = '359999000000010';
const FUZZ_OPTIONS = { seed: 6, numRuns: 1000 };
const MAX_PENDING_BYTES = 17_000;

const randomBytes = fc
  .uint8Array({ maxLength: 80, size: 'max' })
  .map(Buffer.from);

/** Random content behind a correct checksum reaches the record parsers. */
const checksummedGarbage = fc.oneof(
  fc
    .record({
      type: fc.constantFrom(0x01, 0x12, 0x16, 0x22, 0x26, 0x8a, 0xa0),
      content: randomBytes,
      serialNumber: fc.nat(0xffff),
    })
    .map(encodeGt06Frame),
  fc
    .tuple(fc.array(randomBytes, { maxLength: 3 }), fc.constantFrom(0x08, 0x8e))
    .map(([records, codec]) => encodeTeltonikaPacket(records, codec))
);

function isPossibleFix({ lat, lon, timeMs }) {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    !Number.isNaN(new Date(timeMs).getTime())
  );
}

describe.each(TCP_TRACKER_PROTOCOLS)('%s stream', (protocol) => {
  const { encodeLogin, encodeReport, encodeSos } = DEVICE_ENCODERS[protocol];
  const fix = buildFix({ timeMs: Date.parse('2027-01-05T13:10:00Z') });
  const login = encodeLogin(IMEI);
  const report = encodeReport(IMEI, fix);

  const reportIndex = fc.nat(report.length - 1);
  const damagedChunks = fc.array(
    fc.oneof(
      randomBytes,
      checksummedGarbage,
      fc.constantFrom(login, report),
      reportIndex.map((length) => report.subarray(0, length)),
      fc
        .tuple(reportIndex, fc.nat(255))
        .map(([index, byte]) =>
          Buffer.from(report).fill(byte, index, index + 1)
        )
    ),
    { maxLength: 12 }
  );

  it.each([
    { lat: 44.5, lon: -103.75 },
    { lat: -33.25, lon: 151.5 },
  ])('decodes a report at $lat, $lon', (position) => {
    const expectedFix = { ...fix, ...position };

    const messages = decodeChunks(protocol, [
      login,
      encodeReport(IMEI, expectedFix),
    ]);

    expect(messages[1]).toMatchObject({
      deviceId: IMEI,
      fixes: [expectedFix],
      isSos: false,
    });
  });

  it('converts the speed to metres per second', () => {
    const messages = decodeChunks(protocol, [
      login,
      encodeReport(IMEI, { ...fix, speedMps: 10 }),
    ]);

    expect(messages[1].fixes[0].speedMps).toBeCloseTo(10);
  });

  it('marks a report without a fix as invalid', () => {
    const messages = decodeChunks(protocol, [
      login,
      encodeReport(IMEI, { ...fix, isValid: false }),
    ]);

    expect(messages[1].fixes[0].isValid).toBe(false);
  });

  it('recognises an SOS', () => {
    const messages = decodeChunks(protocol, [login, encodeSos(IMEI, fix)]);

    expect(messages[1].isSos).toBe(true);
  });

  it('resumes after unrelated bytes', () => {
    const garbage = Buffer.from('GET / HTTP/1.1\r\n\r\n');

    const messages = decodeChunks(protocol, [login, garbage, report]);

    expect(messages.at(-1).fixes).toEqual([fix]);
  });

  it('yields only possible fixes from damaged input', () => {
    fc.assert(
      fc.property(damagedChunks, (chunks) =>
        decodeChunks(protocol, [login, ...chunks])
          .flatMap(({ fixes }) => fixes)
          .every(isPossibleFix)
      ),
      FUZZ_OPTIONS
    );
  });

  it('decodes damaged input independently of its segmentation', () => {
    fc.assert(
      fc.property(damagedChunks, (chunks) => {
        expect(decodeChunks(protocol, chunks)).toEqual(
          decodeChunks(protocol, [Buffer.concat(chunks)])
        );
      }),
      FUZZ_OPTIONS
    );
  });

  it('bounds its buffer when a frame never ends', () => {
    fc.assert(
      fc.property(damagedChunks, fc.nat(255), (chunks, fillByte) => {
        const decoder = new StreamDecoder(new FRAME_READERS[protocol]());

        decoder.decodeChunk(
          Buffer.concat([...chunks, Buffer.alloc(20_000, fillByte)]),
          0
        );

        expect(decoder.pendingByteCount).toBeLessThan(MAX_PENDING_BYTES);
      }),
      { ...FUZZ_OPTIONS, numRuns: 100 }
    );
  });
});
