import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  nameArbitrary,
  objectArbitrary,
  positionFields,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import {
  buildContent,
  buildTrack,
  buildVertices,
  CAMP,
} from '../../test/builders';
import { formatExchangeFile } from './format-exchange-file';
import { parseExchangeFile } from './parse-exchange-file';

const DETAILS = {
  colour: '#0e5a47',
  note: '',
  createdAt: '2027-01-01T10:00:00.000Z',
};

describe.each(['gpx', 'kml', 'geojson'])('a %s export', (format) => {
  function exportAndImport(content) {
    const { fileName, text } = formatExchangeFile(
      buildContent(content),
      format
    );
    return parseExchangeFile({
      fileName,
      bytes: strToU8(text),
    })._unsafeUnwrap();
  }

  it('keeps any object with any note', () => {
    fc.assert(
      fc.property(
        objectArbitrary,
        fc.array(nameArbitrary),
        (object, noteLines) => {
          const objects = [
            { ...object, ...DETAILS, note: noteLines.join('\n') },
          ];
          expect(exportAndImport({ objects })).toMatchObject({
            objects,
            warnings: [],
          });
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it('keeps any route with its waypoint names', () => {
    const waypoint = fc.record({
      ...positionFields,
      name: fc.oneof(nameArbitrary, fc.constant('')),
    });
    const route = fc.record({
      name: nameArbitrary,
      waypoints: fc.array(waypoint, { minLength: 2 }),
    });

    fc.assert(
      fc.property(fc.array(route, { maxLength: 2 }), (routes) => {
        expect(exportAndImport({ routes }).routes).toEqual(routes);
      }),
      PROPERTY_OPTIONS
    );
  });

  it.each([
    ['with', { alt: -12.5, t: '2027-01-01T10:00:00.250Z' }],
    ['without', {}],
  ])('keeps the segments of a track %s times and altitudes', (_, details) => {
    const segment = buildVertices(3).map((vertex) => ({
      ...vertex,
      ...details,
    }));
    const tracks = [buildTrack([segment, segment.slice(2)])];

    expect(exportAndImport({ tracks }).tracks).toEqual(tracks);
  });

  it('omits an emergency without a position', () => {
    const objects = [{ ...CAMP, ...DETAILS, coords: [] }];

    expect(exportAndImport({ objects })).toMatchObject({
      objects: [],
      warnings: [],
    });
  });

  it('stays readable with a control character in a note', () => {
    const objects = [{ ...CAMP, ...DETAILS, note: 'a\u0001b' }];

    expect(exportAndImport({ objects }).objects).toHaveLength(1);
  });
});

it('writes no exponent in GPX', () => {
  const objects = [{ ...CAMP, ...DETAILS, coords: [{ lat: 1e-7, lon: 1 }] }];

  expect(formatExchangeFile(buildContent({ objects }), 'gpx').text).toContain(
    'lat="0.000000100000"'
  );
});

it.each([
  [['Blåbær'], 'Blåbær.gpx'],
  [['../a/b: 50%'], 'a b 50.gpx'],
  [['???'], 'Northing.gpx'],
  [['Camp', 'Ford'], 'Northing.gpx'],
])('names the file of %j %s', (names, expected) => {
  const objects = names.map((name) => ({ ...CAMP, ...DETAILS, name }));

  expect(formatExchangeFile(buildContent({ objects }), 'gpx').fileName).toBe(
    expected
  );
});
