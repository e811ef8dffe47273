import { describe, expect, it } from 'vitest';

import {
  buildContent,
  buildLine,
  buildTrack,
  buildVertices,
  CAMP,
} from '../../test/builders';
import {
  convertObjectsToContent,
  convertRouteToLine,
  convertTrackToLines,
} from './line-objects';
import { separateDuplicates } from './separate-duplicates';

const ROUTE = {
  name: 'Ascent',
  waypoints: buildVertices(3).map((vertex) => ({ ...vertex, name: '' })),
};
const STRAIGHT_SEGMENT = [59, 59.001, 59.002].map((lat) => ({ lat, lon: 10 }));

describe('routes and tracks as lines', () => {
  it('restores a route', () => {
    expect(convertObjectsToContent([convertRouteToLine(ROUTE)]).routes).toEqual(
      [ROUTE]
    );
  });

  it('restores the segments of a track', () => {
    const track = buildTrack([buildVertices(3), buildVertices(4, 60)]);

    expect(convertObjectsToContent(convertTrackToLines(track)).tracks).toEqual([
      track,
    ]);
  });

  it('simplifies a track', () => {
    const [line] = convertTrackToLines(buildTrack([STRAIGHT_SEGMENT]));

    expect(line.coords.map(({ lat }) => lat)).toEqual([59, 59.002]);
  });

  it('gives a one-point segment two vertices', () => {
    const [line] = convertTrackToLines(buildTrack([buildVertices(1)]));

    expect(line.coords).toHaveLength(2);
  });

  it('keeps a route of 201 waypoints as a line', () => {
    expect(
      convertObjectsToContent([buildLine(201, { symbol: 'route' })])
    ).toMatchObject({
      objects: [{ kind: 'line' }],
      routes: [],
      warnings: [{ code: 'route-as-line', count: 1 }],
    });
  });

  it('turns a line of 10,001 vertices into a track', () => {
    expect(convertObjectsToContent([buildLine(10_001)])).toMatchObject({
      objects: [],
      tracks: [{ name: 'Ridge' }],
      warnings: [{ code: 'object-as-track', count: 1 }],
    });
  });
});

describe('separateDuplicates', () => {
  const findDuplicates = (content, existing) =>
    separateDuplicates(buildContent(content), buildContent(existing))
      .duplicates;

  it('keeps the first of two equal objects', () => {
    expect(
      separateDuplicates(
        buildContent({ objects: [CAMP, CAMP] }),
        buildContent()
      )
    ).toMatchObject({
      unique: { objects: [CAMP] },
      duplicates: { objects: [CAMP] },
    });
  });

  it('compares coordinates at five decimals', () => {
    const stored = { ...CAMP, coords: [{ lat: 59.912731, lon: 10.746088 }] };

    expect(
      findDuplicates({ objects: [CAMP] }, { objects: [stored] }).objects
    ).toEqual([CAMP]);
  });

  it.each([
    { name: 'Camp 2' },
    { symbol: 'tent' },
    { coords: [{ lat: 59.91274, lon: 10.74609 }] },
  ])('tells apart objects that differ by %o', (change) => {
    const stored = { ...CAMP, ...change };

    expect(
      findDuplicates({ objects: [CAMP] }, { objects: [stored] }).objects
    ).toEqual([]);
  });

  it('compares names across no-break spaces and Unicode forms', () => {
    const objects = [{ ...CAMP, name: 'Cafe\u0301\u00A01' }];
    const stored = { ...CAMP, name: 'Café 1' };

    expect(findDuplicates({ objects }, { objects: [stored] }).objects).toEqual(
      objects
    );
  });

  it('finds an equal route', () => {
    expect(
      findDuplicates({ routes: [ROUTE] }, { routes: [ROUTE] }).routes
    ).toEqual([ROUTE]);
  });

  it('finds the simplified copy of a stored track', () => {
    const stored = buildTrack([STRAIGHT_SEGMENT]);
    const { tracks } = convertObjectsToContent(convertTrackToLines(stored));

    expect(
      findDuplicates({ tracks }, { tracks: [stored] }).tracks
    ).toHaveLength(1);
  });
});
