import { expect, it } from 'vitest';

import { decodeChunks } from '../../../../test/decode-chunks';

const BINARY_FRAME = Buffer.from(
  '24900000000110150005012744300000061034500006010270fffffbff000000',
  'hex'
);

function buildReport({
  lat = '4430.0000,N',
  date = '050127',
  status = 'FFFFFBFF',
} = {}) {
  return `*HQ,9000000001,V1,101500,A,${lat},10345.0000,W,0.00,,${date},${status}#`;
}

it('acknowledges a V1 report with the UTC time', () => {
  const [{ reply }] = decodeChunks(
    'h02',
    [buildReport()],
    Date.parse('2027-03-04T05:06:07Z')
  );

  expect(String(reply)).toBe('*HQ,9000000001,V4,V1,20270304050607#');
});

it.each([
  ['415.0000,N', 4.25],
  ['7.5000,S', -0.125],
  ['-22-30.0000,N', 22.5],
])('reads the latitude %s as %d', (lat, expected) => {
  const [{ fixes }] = decodeChunks('h02', [buildReport({ lat })]);

  expect(fixes[0].lat).toBe(expected);
});

it.each([
  { lat: '4430.0000,0' },
  { lat: '4475.0000,N' },
  { lat: ',N' },
  { date: '000000' },
  { date: '300227' },
])('yields no fix for %o', (fields) => {
  expect(decodeChunks('h02', [buildReport(fields)])[0].fixes).toEqual([]);
});

it('decodes a binary frame', () => {
  expect(decodeChunks('h02', [BINARY_FRAME])).toMatchObject([
    {
      deviceId: '9000000001',
      fixes: [
        {
          lat: 44.5,
          lon: -103.75,
          headingDeg: 270,
          timeMs: Date.parse('2027-01-05T10:15:00Z'),
        },
      ],
    },
  ]);
});

it('ignores a start byte in the extension of a binary frame', () => {
  const extension = Buffer.from('00241122334455000000000000', 'hex');

  const messages = decodeChunks('h02', [BINARY_FRAME, extension, BINARY_FRAME]);

  expect(messages.map(({ deviceId }) => deviceId)).toEqual([
    '9000000001',
    '9000000001',
  ]);
});

it('reports an SOS only when the status bit becomes active', () => {
  const sos = buildReport({ status: 'FFFBFBFF' });

  const messages = decodeChunks('h02', [sos, sos, buildReport(), sos]);

  expect(messages.map(({ isSos }) => isSos)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
