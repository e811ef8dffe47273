import { describe, expect, it } from 'vitest';

import { connectRangeFinder } from '../../apps/mobile/test/support/connect-range-finder';
import { matchWithinTolerance } from './match-within-tolerance';
import { readReferenceJson } from './reference-files';

const { cases, tolerance } = readReferenceJson('range-finders.json');

function convertValue({ text, characteristic, hex }) {
  const bytes =
    text === undefined ? Buffer.from(hex, 'hex') : Buffer.from(text);
  return { uuid: characteristic, bytes: Uint8Array.from(bytes) };
}

describe.each([
  ['as captured', (value) => [value]],
  [
    'one byte at a time',
    ({ uuid, bytes }) =>
      [...bytes].map((byte) => ({ uuid, bytes: Uint8Array.of(byte) })),
  ],
])('%s', (_name, segmentValue) => {
  it.each(cases)(
    '$protocol: $description',
    async ({ protocol, deviceName, notifications, expected }) => {
      const { emitValues, measurements, writes } = await connectRangeFinder(
        protocol,
        deviceName
      );

      emitValues(notifications.map(convertValue).flatMap(segmentValue));

      expect({ measurements, writes }).toEqual({
        measurements: matchWithinTolerance(
          expected.readings.map(({ lowQuality, ...values }) => ({
            ...values,
            isLowQuality: lowQuality,
          })),
          tolerance
        ),
        writes: expected.writes.map(convertValue),
      });
    }
  );
});
