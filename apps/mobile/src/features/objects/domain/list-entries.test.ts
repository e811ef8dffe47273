import { createEntryBuilder, sortByDistance } from './list-entries';

const ORIGIN = { lat: 0, lon: 0 };

function buildPoint(name, coords) {
  return { kind: 'point', name, coords };
}

function listNamesByDistance({ objects, routes = [], tracks = [] }) {
  const entries = createEntryBuilder()({ objects, routes, tracks });
  return sortByDistance(entries, ORIGIN).map(({ item }) => item.name);
}

it('sorts points and the starts of routes nearest first', () => {
  const names = listNamesByDistance({
    objects: [
      buildPoint('Far', [{ lat: 3, lon: 0 }]),
      buildPoint('Near', [{ lat: 1, lon: 0 }]),
    ],
    routes: [{ name: 'Route', waypoints: [{ lat: 2, lon: 0 }, ORIGIN] }],
  });

  expect(names).toEqual(['Near', 'Route', 'Far']);
});

it('sorts entries without a position last', () => {
  const names = listNamesByDistance({
    objects: [
      buildPoint('Emergency', []),
      buildPoint('Far', [{ lat: 3, lon: 0 }]),
    ],
    tracks: [{ name: 'Track' }],
  });

  expect(names).toEqual(['Far', 'Emergency', 'Track']);
});
