import { expect, it } from 'vitest';

import { decodeChunks } from '../../../../test/decode-chunks';

const IMEI = '359999000000010';

it.each([
  [`##,imei:${IMEI},A;`, 'LOAD'],
  [`${IMEI};`, 'ON'],
  [`imei:${IMEI},help me,,,L,,,,;`, `**,imei:${IMEI},E;`],
])('answers %s with %s', (text, expected) => {
  const [{ reply }] = decodeChunks('gps103', [text]);

  expect(String(reply)).toBe(expected);
});

it.each([
  ['2701051115', '101530.000', '2027-01-05T10:15:30Z'],
  ['2701010700', '230030.000', '2026-12-31T23:00:30Z'],
  ['26/12/31 21:00', '020030', '2027-01-01T02:00:30Z'],
  ['2701052200', '100030', '2027-01-05T10:00:30Z'],
  ['2701061000', '220030', '2027-01-05T22:00:30Z'],
])(
  'dates local time %s with UTC time %s as %s',
  (localTime, utcTime, expected) => {
    const [{ fixes }] = decodeChunks('gps103', [
      `imei:${IMEI},tracker,${localTime},,F,${utcTime},A,4430.0000,N,10345.0000,W;`,
    ]);

    expect(fixes[0].timeMs).toBe(Date.parse(expected));
  }
);

it('yields no fix without the hemisphere of the longitude', () => {
  const [{ fixes }] = decodeChunks('gps103', [
    `imei:${IMEI},tracker,2701051115,,F,101530,A,4430.0000,N,10345.0000,,0,0;`,
  ]);

  expect(fixes).toEqual([]);
});
