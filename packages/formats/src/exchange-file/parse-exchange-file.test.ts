import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { parseExchangeFile } from './parse-exchange-file';

const wrapGpx = (body) => `<?xml version="1.0"?>\n<gpx>\n${body}\n</gpx>`;
const wrapRoute = (details) =>
  wrapGpx(
    `<rte><rtept lat="1" lon="1">${details}</rtept><rtept lat="2" lon="2"/></rte>`
  );
const wrapKml = (body) =>
  `<kml>\n<Document><Folder>${body}</Folder></Document>\n</kml>`;
const wrapFeature = (geometry, properties = {}) =>
  JSON.stringify({ type: 'Feature', geometry, properties }, null, 1);

const NAME = 'Blåbær 山';
const KML_POINT = '<Point><coordinates>10.7,59.9</coordinates></Point>';
const GPX = wrapGpx(`<wpt lat="59.9" lon="10.7"><name>${NAME}</name></wpt>`);
const KML = wrapKml(`<Placemark><name>${NAME}</name>${KML_POINT}</Placemark>`);
const GEOJSON = wrapFeature(
  { type: 'Point', coordinates: [10.7, 59.9] },
  { name: NAME }
);
const RING = [
  [1, 1],
  [2, 1],
  [2, 2],
  [1, 1],
];

function parseFile(content, fileName = 'Trip.GPX') {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return parseExchangeFile({ fileName, bytes });
}

const parseContent = (content) => parseFile(content)._unsafeUnwrap();

describe.each([
  ['GPX', GPX],
  ['KML', KML],
  ['GeoJSON', GEOJSON],
])('a point in %s', (_, text) => {
  it.each([
    ['as it is', text],
    ['with a byte order mark', `\uFEFF${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['between blank lines', `\n \n${text}\n\n`],
    [
      'with spaces around values',
      text.replace(/59\.9|10\.7|Blåbær 山/g, ' $& '),
    ],
  ])('is read %s', (_, variant) => {
    expect(parseContent(variant)).toMatchObject({
      objects: [
        { kind: 'point', name: NAME, coords: [{ lat: 59.9, lon: 10.7 }] },
      ],
      warnings: [],
    });
  });

  it('does not throw after arbitrary corruption', () => {
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(9),
        fc.string(),
        (index, length, insertion) => {
          const damaged =
            text.slice(0, index) + insertion + text.slice(index + length);
          expect(() => parseFile(damaged)).not.toThrow();
        }
      ),
      { ...PROPERTY_OPTIONS, numRuns: 1000 }
    );
  });
});

describe('an unreadable file', () => {
  const oversized = new Uint8Array(25 * 1024 * 1024 + 1);
  const projected = {
    type: 'FeatureCollection',
    crs: { properties: { name: 'EPSG:25832' } },
  };

  it.each([
    ['empty', ' \n'],
    ['too-large', oversized],
    ['too-large', zipSync({ 'doc.kml': oversized }, { level: 1 })],
    ['unknown-format', 'name,lat,lon'],
    ['unknown-format', '<html></html>'],
    ['unknown-format', '{"tiles": []}'],
    ['invalid-encoding', Buffer.from(GPX, 'latin1')],
    ['invalid-encoding', Buffer.from(`\uFEFF${GPX}`, 'utf16le')],
    ['invalid-xml', GPX.slice(0, -4)],
    [
      'invalid-xml',
      wrapKml('<Folder>'.repeat(9000) + '</Folder>'.repeat(9000)),
    ],
    ['invalid-json', GEOJSON.slice(0, -4)],
    ['invalid-archive', zipSync({ 'doc.kml': strToU8(KML) }).slice(0, 60)],
    ['no-kml-entry', zipSync({ '1/0/0.png': strToU8('tile') })],
    ['unsupported-projection', JSON.stringify(projected)],
  ])('is rejected as %s', (code, content) => {
    expect(parseFile(content)._unsafeUnwrapErr().code).toBe(code);
  });

  it('has the line of an XML error', () => {
    const result = parseFile(wrapGpx('<wpt><name>A</desc></wpt>'));

    expect(result._unsafeUnwrapErr().lineNumber).toBe(3);
  });
});

it.each([
  ['invalid-coordinate', wrapGpx('<wpt lat="95" lon="10"/>')],
  ['invalid-coordinate', wrapGpx('<wpt lat="" lon="10"/>')],
  ['invalid-coordinate', KML.replace('10.7,59.9', '10,7,59,9')],
  ['name-shortened', GPX.replace(NAME, 'n'.repeat(41))],
  [
    'note-shortened',
    GPX.replace('<name>', `<desc>${'n'.repeat(501)}</desc>$&`),
  ],
  ['altitude-omitted', GPX.replace('<name>', '<ele>12</ele>$&')],
  [
    'note-omitted',
    wrapGpx('<trk><desc>Wet</desc><trkpt lat="1" lon="1"/></trk>'),
  ],
  ['route-shaping-point', wrapRoute('<gpxx:rpt/>')],
  [
    'colour-omitted',
    wrapGpx(
      '<trk><extensions><color>#f00</color></extensions><trkpt lat="1" lon="1"/></trk>'
    ),
  ],
  [
    'colour-omitted',
    wrapFeature(
      { type: 'LineString', coordinates: RING },
      { stroke: '#f00', 'northing-kind': 'route' }
    ),
  ],
  ['waypoint-detail-omitted', wrapRoute('<ele>12</ele>')],
  ['waypoint-detail-omitted', wrapRoute('<desc>Ford</desc>')],
  ['image-overlay', wrapKml('<GroundOverlay/>')],
  ['network-link', wrapKml('<NetworkLink/>')],
  ['no-geometry', wrapKml('<Placemark><address>Oslo</address></Placemark>')],
  ['no-geometry', wrapFeature({ type: 'Point', coordinates: 'here' })],
  ['polygon-hole', wrapFeature({ type: 'Polygon', coordinates: [RING, RING] })],
])('warns of %s', (code, text) => {
  expect(parseContent(text).warnings).toContainEqual({ code, count: 1 });
});

it('reads the document of a KMZ archive', () => {
  const bytes = zipSync({
    'files/Doc.KML': strToU8(KML),
    '__MACOSX/._doc.kml': strToU8('x'),
  });

  expect(parseContent(bytes).objects).toMatchObject([{ name: NAME }]);
});

it('names an unnamed item after the file', () => {
  expect(parseContent(wrapGpx('<wpt lat="1" lon="1"/>')).objects[0].name).toBe(
    'Trip'
  );
});

it('reads a decimal comma in a GPX attribute', () => {
  const { objects } = parseContent(wrapGpx('<wpt lat="59,9" lon="10,7"/>'));

  expect(objects[0].coords).toEqual([{ lat: 59.9, lon: 10.7 }]);
});

it.each([
  '2027-01-01T10:00:00Z',
  '2027-01-01T10:00:00',
  '2027-01-01T12:00:00.0000000+02:00',
  '2027-01-01 05:00:00-0500',
])('reads the time %s', (time) => {
  const { objects } = parseContent(
    GPX.replace('<name>', `<time>${time}</time>$&`)
  );

  expect(objects[0].createdAt).toBe('2027-01-01T10:00:00.000Z');
});

it.each([
  ['a Garmin symbol', GPX.replace('<name>', '<sym>Flag, Red</sym>$&')],
  [
    'an OsmAnd extension',
    GPX.replace(
      '<name>',
      '<extensions><osmand:color>#b4FF0000</osmand:color></extensions>$&'
    ),
  ],
  [
    'simplestyle',
    wrapFeature({ type: 'LineString', coordinates: RING }, { stroke: '#f00' }),
  ],
  [
    'a KML style map',
    wrapKml(`
      <StyleMap id="map"><Pair><key>normal</key><styleUrl>#red</styleUrl></Pair></StyleMap>
      <Style id="red"><IconStyle><color>ff0000ff</color></IconStyle></Style>
      <Placemark><styleUrl>#map</styleUrl>${KML_POINT}</Placemark>`),
  ],
])('reads the colour from %s', (_, text) => {
  expect(parseContent(text).objects[0].colour).toBe('#ff0000');
});

it('turns an HTML description into text', () => {
  const description =
    '<description><![CDATA[<b>Tea</b> &amp; water<br>2 < 3]]></description>';

  const { objects } = parseContent(
    KML.replace('<name>', `${description}<name>`)
  );

  expect(objects[0].note).toBe('Tea & water\n2 < 3');
});

it('reads a GeoJSON line with times as a track', () => {
  const coordinates = [
    [10, 59, 120, Date.UTC(2027, 0)],
    [11, 60, 130, 0],
  ];

  const { tracks } = parseContent(
    wrapFeature({ type: 'LineString', coordinates })
  );

  expect(tracks[0].points).toMatchObject([
    { alt: 120, t: '2027-01-01T00:00:00.000Z' },
    { alt: 130, t: null },
  ]);
});

it('reads a GeoJSON line with measures as a line', () => {
  const coordinates = RING.map((position, index) => [...position, 0, index]);

  const { objects } = parseContent(
    wrapFeature({ type: 'LineString', coordinates })
  );

  expect(objects).toMatchObject([{ kind: 'line' }]);
});

it('reads characters that span two chunks', () => {
  const text = wrapGpx(`<!--${'山'.repeat(40_000)}--><wpt lat="1" lon="1"/>`);

  expect(parseContent(text).objects).toHaveLength(1);
});
