import { expect, it } from 'vitest';

import { selectMarkers } from './select-markers';

const VIEW = {
  camera: { center: { lat: 0, lon: 0 }, zoom: 10 },
  bounds: { n: 1, s: -1, w: -1, e: 90 },
};
const DEG_PER_PX = 360 / (256 * 2 ** VIEW.camera.zoom);

function buildRow({ itemCount, spacingPx }) {
  return Array.from({ length: itemCount }, (_, index) => ({
    lat: 0,
    lon: index * spacingPx * DEG_PER_PX,
  }));
}

it('labels every item of a small team', () => {
  const items = buildRow({ itemCount: 6, spacingPx: 40 });

  expect(selectMarkers(items, VIEW)).toEqual(items);
});

it('omits overlapping labels among 60 items', () => {
  const items = buildRow({ itemCount: 60, spacingPx: 40 });

  expect(selectMarkers(items, VIEW)).toHaveLength(20);
});

it('selects at most 60 markers', () => {
  const items = buildRow({ itemCount: 200, spacingPx: 200 });

  expect(selectMarkers(items, VIEW)).toHaveLength(60);
});
