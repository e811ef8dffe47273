import { createObjectIndexer } from './object-index';
import { findVisibleObjects } from './visible-objects';

const WORLD = { n: 90, s: -90, e: 180, w: -180 };

function countMarkedPoints(positions, viewport) {
  const index = createObjectIndexer()(
    positions.map((position, id) => ({ id, kind: 'point', coords: [position] }))
  );
  const query = { ...viewport, maxMarkerCount: 60 };
  const { clusters } = findVisibleObjects(index, query);
  return clusters.flatMap(({ points }) => points).length;
}

describe('findVisibleObjects', () => {
  it.each([0, 2, 4])('accounts for every point at zoom %d', (zoom) => {
    const positions = Array.from({ length: 1001 }, (_, index) => ({
      lat: ((index * 37) % 181) - 90,
      lon: ((index * 91) % 361) - 180,
    }));

    expect(countMarkedPoints(positions, { bounds: WORLD, zoom })).toBe(1001);
  });

  it('finds points on both sides of the antimeridian', () => {
    const positions = [179.9, -179.9, 0].map((lon) => ({ lat: 0, lon }));
    const bounds = { n: 1, s: -1, e: -179, w: 179 };

    expect(countMarkedPoints(positions, { bounds, zoom: 9 })).toBe(2);
  });
});
