import { calculateViewportBounds } from '@northing/geo';

import { createLineSimplifier } from './line-simplifier';

/** Runs east for 111 km, and alternates by 11 m from north to south. */
const ZIGZAG = Array.from({ length: 10_000 }, (_, index) => ({
  lat: (index % 2) * 0.0001,
  lon: index * 0.0001,
}));

function buildViewport(zoom, center = ZIGZAG[5000]) {
  const size = { width: 390, height: 844 };
  return { zoom, bounds: calculateViewportBounds({ center, zoom }, size) };
}

describe('createLineSimplifier', () => {
  it('drops the vertices that the zoom cannot resolve', () => {
    const positions = createLineSimplifier(ZIGZAG)(buildViewport(8));

    expect(positions.length).toBeLessThan(50);
  });

  it('keeps the vertices in the viewport at a high zoom', () => {
    const positions = createLineSimplifier(ZIGZAG)(buildViewport(18));

    expect(positions).toEqual(expect.arrayContaining(ZIGZAG.slice(4980, 5020)));
  });

  it('drops the vertices far outside the viewport', () => {
    const positions = createLineSimplifier(ZIGZAG)(buildViewport(18));

    expect(positions.length).toBeLessThan(600);
  });

  it('returns the same array after a small camera move', () => {
    const simplify = createLineSimplifier(ZIGZAG);

    const positions = simplify(buildViewport(18));

    expect(simplify(buildViewport(18, ZIGZAG[5001]))).toBe(positions);
  });
});
