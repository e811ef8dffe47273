import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatExchangeFile, parseExchangeFile } from '@northing/formats';
import { afterAll, describe, expect, it } from 'vitest';

import { getReferencePath, readReferenceJson } from './reference-files';

const OGR_ARGUMENTS =
  '--config OGR_GEOJSON_DATE_AS_STRING YES -dim XY -f GeoJSON /vsistdout/'.split(
    ' '
  );

const { files } = readReferenceJson('exchange-files/expected.json');
const filesWithGeometry = files.filter(
  ({ firstCoordinate }) => firstCoordinate
);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'northing-export-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function importFile(fileName) {
  const bytes = readFileSync(getReferencePath(`exchange-files/${fileName}`));
  return parseExchangeFile({ fileName, bytes })._unsafeUnwrap();
}

function groupVertices({ objects, routes, tracks }) {
  const listCoords = (kind) =>
    objects
      .filter((object) => object.kind === kind)
      .map(({ coords }) => coords);
  return {
    points: listCoords('point'),
    routes: routes.map(({ waypoints }) => waypoints),
    lines: [...tracks.map(({ points }) => points), ...listCoords('line')],
    rings: listCoords('area').map((coords) => [...coords, coords[0]]),
  };
}

function readWithGdal(content, format) {
  const filePath = path.join(outputDirectory, `export.${format}`);
  writeFileSync(filePath, formatExchangeFile(content, format).text);

  const layers =
    format === 'gpx' ? [['waypoints'], ['routes'], ['tracks']] : [[]];
  return layers.flatMap((layer) => {
    const output = execFileSync('ogr2ogr', [
      ...OGR_ARGUMENTS,
      filePath,
      ...layer,
    ]);
    return JSON.parse(output).features;
  });
}

it.each(files)('imports every coordinate of $file', (expected) => {
  const { points, routes, lines, rings } = groupVertices(
    importFile(expected.file)
  );

  expect({
    waypoints: points.length,
    routes: routes.length,
    routePoints: routes.flat().length,
    segments: lines.reduce(
      (sum, line) => sum + (line.at(-1).segmentIndex ?? 0) + 1,
      0
    ),
    trackPoints: lines.flat().length,
    polygons: rings.length,
  }).toEqual({
    waypoints: expected.waypoints,
    routes: expected.routes,
    routePoints: expected.routePoints,
    segments: expected.segments - expected.emptySegments,
    trackPoints: expected.trackPoints,
    polygons: expected.polygons,
  });
});

it.each(filesWithGeometry)(
  'reads the first coordinate of $file',
  ({ file, firstCoordinate }) => {
    const [first] = Object.values(groupVertices(importFile(file))).flat(2);

    expect(first).toMatchObject({
      lat: expect.closeTo(firstCoordinate.lat, 8),
      lon: expect.closeTo(firstCoordinate.lon, 8),
    });
  }
);

it.each([
  ['overlay-only.kmz', 'image-overlay'],
  ['polygon-with-hole.kml', 'polygon-hole'],
])('reports what it cannot use of %s', (file, code) => {
  expect(importFile(file).warnings.map((warning) => warning.code)).toContain(
    code
  );
});

describe.each(['gpx', 'kml', 'geojson'])('GDAL on a %s export', (format) => {
  const formatNumbers = (numbers) =>
    new Set(numbers.map((value) => value.toFixed(7)));

  it.each(filesWithGeometry)(
    'reads the names and coordinates of $file',
    ({ file }) => {
      const content = importFile(file);
      const items = [...content.objects, ...content.routes, ...content.tracks];
      const vertices = Object.values(groupVertices(content)).flat(2);

      const features = readWithGdal(content, format);

      expect({
        names: features
          .map(({ properties }) => properties.name ?? properties.Name)
          .sort(),
        numbers: formatNumbers(
          features.flatMap(({ geometry }) => geometry.coordinates.flat(2))
        ),
      }).toEqual({
        names: items.map(({ name }) => name).sort(),
        numbers: formatNumbers(vertices.flatMap(({ lat, lon }) => [lon, lat])),
      });
    }
  );

  it('reads longitude and latitude on the right axes', () => {
    const [{ geometry }] = readWithGdal(
      importFile('google-earth-point.kml'),
      format
    );

    expect(geometry.coordinates).toEqual([12.487995, 47.969918]);
  });
});
