export const CAMP = {
  kind: 'point',
  name: 'Camp',
  symbol: 'flag',
  coords: [{ lat: 59.91273, lon: 10.74609 }],
};

export const CAMP_LINE = 'T1|point|Camp|flag|59.91273,10.74609';

/** Returns a zigzag, so that simplification removes no vertex. */
export function buildVertices(count, startLat = 59) {
  return Array.from({ length: count }, (_, index) => ({
    lat: (startLat * 1000 + index) / 1000,
    lon: index % 2 === 0 ? 10 : 10.5,
  }));
}

export function buildLine(vertexCount, overrides = {}) {
  const coords = buildVertices(vertexCount);
  return { kind: 'line', name: 'Ridge', symbol: 'pin', coords, ...overrides };
}

export function buildTrack(segments, name = 'Walk') {
  const points = segments.flatMap((vertices, segmentIndex) =>
    vertices.map((vertex) => ({
      alt: null,
      t: null,
      acc: null,
      ...vertex,
      segmentIndex,
    }))
  );
  return { name, points };
}

export function buildContent(overrides = {}) {
  return { objects: [], routes: [], tracks: [], ...overrides };
}
