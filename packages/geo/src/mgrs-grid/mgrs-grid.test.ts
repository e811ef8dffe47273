import { describe, expect, it } from 'vitest';

import { formatCoordinate } from '../coordinate-text/format-coordinate';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
} from '../sphere';
import { calculateMetersPerDp } from '../web-mercator';
import { calculateMgrsGrid } from './mgrs-grid';

const OSLO = { lat: 59.91273, lon: 10.74609 };

function calculateGrid(center, zoom, headingDeg = 0) {
  return calculateMgrsGrid({
    camera: { center, zoom, headingDeg },
    viewport: { width: 390, height: 844 },
    maxLabelCount: 14,
  });
}

/** Returns how far the MGRS reference of `position` is from `valueM`, in dp. */
function calculateErrorDp({ position, axis, valueM }, zoom) {
  const [, , easting, northing] = formatCoordinate(position, 'mgrs').split(' ');
  const errorM = Math.abs(
    Number({ easting, northing }[axis]) + 0.5 - (valueM % 100_000)
  );
  return (
    Math.min(errorM, 100_000 - errorM) /
    calculateMetersPerDp({ center: position, zoom })
  );
}

function calculateMidpoint([from, to]) {
  return calculateDestination(from, {
    bearingDeg: calculateBearingDeg(from, to),
    distanceM: calculateDistanceM(from, to) / 2,
  });
}

function listZoneEdgeLongitudes({ lines }, lat) {
  return lines
    .filter(
      ({ kind, positions: [from, to] }) =>
        kind === 'zone' && from.lat > lat && to.lat < lat
    )
    .map(({ positions }) => positions[0].lon);
}

it.each([
  [4, null],
  [7, 100_000],
  [10, 10_000],
  [13, 1000],
  [16, 100],
  [19, 10],
])('at zoom %d spaces the lines %s m apart', (zoom, expected) => {
  expect(calculateGrid(OSLO, zoom).spacingM).toBe(expected);
});

it.each([
  ['the whole world', OSLO, 2],
  ['the north polar region', { lat: 84.8, lon: 0 }, 10],
  ['the south polar region', { lat: -82, lon: 0 }, 10],
])('is empty for %s', (_name, center, zoom) => {
  expect(calculateGrid(center, zoom)).toMatchObject({ lines: [], labels: [] });
});

it('labels the kilometre lines around 32V NM 97641 42979', () => {
  const texts = calculateGrid(OSLO, 14).labels.map(
    ({ kind, text }) => `${kind} ${text}`
  );

  expect(texts.sort()).toEqual([
    'easting 97',
    'easting 98',
    'northing 41',
    'northing 42',
    'northing 43',
    'northing 44',
    'northing 45',
  ]);
});

it('widens zone 32 to 3° E in south-west Norway', () => {
  const grid = calculateGrid({ lat: 60, lon: 7.5 }, 6.5);

  expect(listZoneEdgeLongitudes(grid, 60)).toEqual([3, 12]);
});

it('omits zones 32, 34 and 36 on Svalbard', () => {
  const grid = calculateGrid({ lat: 78, lon: 21 }, 5);

  expect(listZoneEdgeLongitudes(grid, 78)).toEqual([9, 21, 33]);
});

it('labels both sides of the antimeridian', () => {
  const { labels } = calculateGrid({ lat: -20, lon: 180 }, 8);

  const zones = new Set(labels.map(({ text }) => text.slice(0, 3)));
  expect(zones).toEqual(new Set(['60K', '01K']));
});

it('keeps the labels inside a viewport that is turned east-up', () => {
  const { labels } = calculateGrid(OSLO, 14, 90);

  const distancesM = labels.map(({ position }) =>
    calculateDistanceM(OSLO, { ...OSLO, lat: position.lat })
  );
  expect(Math.max(...distancesM)).toBeLessThan(
    195 * calculateMetersPerDp({ center: OSLO, zoom: 14 })
  );
});

describe.each([
  ['a zone edge', { lat: 44.4, lon: -102 }],
  ['a band edge', { lat: 48, lon: 11 }],
  ['the equator', { lat: 0, lon: 36 }],
  ['the corner of zone 32V', { lat: 64, lon: 3 }],
  ['a zone edge on Svalbard', { lat: 78.5, lon: 21 }],
  ['the southern edge of band X', { lat: 72, lon: 9 }],
  ['the antimeridian', { lat: -16.8, lon: 180 }],
  ['the southern limit', { lat: -80, lon: 166 }],
])('at %s', (_name, center) => {
  it.each([7, 10, 13, 15])(
    'draws each line within 1 dp of its value at zoom %d',
    (zoom) => {
      const lines = calculateGrid(center, zoom).lines.filter(
        ({ kind }) => kind !== 'zone'
      );

      const errorsDp = lines.map((line) =>
        calculateErrorDp(
          { ...line, position: calculateMidpoint(line.positions) },
          zoom
        )
      );
      expect(errorsDp).not.toHaveLength(0);
      expect(Math.max(...errorsDp)).toBeLessThan(1);
    }
  );

  it.each([10, 13, 15])('puts each number on its line at zoom %d', (zoom) => {
    const { labels } = calculateGrid(center, zoom, 35);

    const errorsDp = labels.map(({ kind, text, position }) =>
      calculateErrorDp(
        { position, axis: kind, valueM: Number(text.padEnd(5, '0')) },
        zoom
      )
    );
    expect(errorsDp).not.toHaveLength(0);
    expect(Math.max(...errorsDp)).toBeLessThan(1);
  });

  it.each([4, 6.5])(
    'names the zone or square under each label at zoom %d',
    (zoom) => {
      const { labels } = calculateGrid(center, zoom);

      const expected = labels.map(({ position, text }) =>
        formatCoordinate(position, 'mgrs').slice(0, text.length)
      );
      expect(expected).not.toHaveLength(0);
      expect(labels.map(({ text }) => text)).toEqual(expected);
    }
  );

  it.each([4, 7, 9.5, 13])('keeps to maxLabelCount at zoom %d', (zoom) => {
    expect(calculateGrid(center, zoom).labels.length).toBeLessThanOrEqual(14);
  });

  it.each([4, 7, 13])('gives each line its own id at zoom %d', (zoom) => {
    const { lines } = calculateGrid(center, zoom);

    expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
  });
});
