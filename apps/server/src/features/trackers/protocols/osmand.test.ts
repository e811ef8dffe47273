import fc from 'fast-check';
import { expect, it } from 'vitest';

import { decodeOsmandRequest } from './osmand';

const NOW_MS = Date.parse('2027-01-05T12:00:00Z');

function decodeQuery(query) {
  return decodeOsmandRequest(
    { url: `/?id=1&lat=44.5&lon=-103.75&${query}` },
    NOW_MS
  );
}

it.each([
  '1798761600',
  '1798761600000',
  '2027-01-01T00:00:00Z',
  '2027-01-01T02:00:00+02:00',
  '2027-01-01%2000:00:00',
])('reads the timestamp %s', (timestamp) => {
  expect(decodeQuery(`timestamp=${timestamp}`).fixes[0].timeMs).toBe(
    Date.parse('2027-01-01T00:00:00Z')
  );
});

it.each([
  ['speed=10', 5.144],
  ['speed_mps=10', 10],
])('reads %s as %d m/s', (query, expected) => {
  expect(decodeQuery(query).fixes[0].speedMps).toBeCloseTo(expected);
});

it('reads a negative JSON speed and heading as unknown', () => {
  const coords = { latitude: 1, longitude: 2, speed: -1, heading: -1 };

  const { fixes } = decodeOsmandRequest(
    { url: '/', body: { device_id: '1', location: { coords } } },
    NOW_MS
  );

  expect(fixes).toMatchObject([{ speedMps: null, headingDeg: null }]);
});

it('reads a longitude with an exponent, as sent near the prime meridian', () => {
  expect(decodeQuery('lon=-5.0E-4').fixes).toMatchObject([{ lon: -0.0005 }]);
});

it.each([
  ['a query', { url: '/?id=1&alarm=sos' }],
  ['a form', { body: 'id=1&alarm=sos' }],
  [
    'JSON',
    { body: { device_id: '1', location: { extras: {}, alarm: 'sos' } } },
  ],
  [
    'the extras of JSON',
    { body: { device_id: '1', location: { extras: { alarm: 'sos' } } } },
  ],
])('recognises an SOS in %s', (_description, request) => {
  expect(decodeOsmandRequest({ url: '/', ...request }, NOW_MS).isSos).toBe(
    true
  );
});

it('yields only possible fixes from arbitrary parameters', () => {
  const parameters = fc.dictionary(
    fc.constantFrom('lat', 'lon', 'location', 'timestamp', 'speed', 'bearing'),
    fc.oneof(fc.string(), fc.double().map(String), fc.bigInt().map(String))
  );

  fc.assert(
    fc.property(parameters, (fields) =>
      decodeQuery(new URLSearchParams(fields)).fixes.every(
        ({ lat, lon, timeMs }) =>
          Math.abs(lat) <= 90 &&
          Math.abs(lon) <= 180 &&
          !Number.isNaN(new Date(timeMs).getTime())
      )
    ),
    { seed: 6, numRuns: 1000 }
  );
});

it('rejects arbitrary JSON', () => {
  fc.assert(
    fc.property(
      fc.jsonValue(),
      (body) => decodeOsmandRequest({ url: '/', body }, NOW_MS) === null
    ),
    { seed: 6, numRuns: 500 }
  );
});
