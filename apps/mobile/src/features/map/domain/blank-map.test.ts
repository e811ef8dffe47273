import { findBlankMapCause } from './blank-map';

const OFFLINE_MAP = { bounds: { n: 60, s: 59, e: 11, w: 10 }, minZoom: 10 };
const CAMERA = { center: { lat: 59.5, lon: 10.5 }, zoom: 12 };

describe('without an offline map', () => {
  it.each([
    [null, { baseLayer: 'terrain', isOnline: true }],
    ['no-network', { baseLayer: 'terrain', isOnline: false }],
    ['no-map', { baseLayer: 'none', isOnline: true }],
  ])('returns %s for %o', (expected, sources) => {
    const cause = findBlankMapCause(CAMERA, { ...sources, offlineMap: null });

    expect(cause).toBe(expected);
  });
});

describe('with only an offline map', () => {
  const sources = {
    baseLayer: 'terrain',
    isOnline: false,
    offlineMap: OFFLINE_MAP,
  };

  it.each([
    [null, CAMERA],
    ['outside', { ...CAMERA, center: { lat: 61, lon: 10.5 } }],
    ['zoomed-out', { ...CAMERA, zoom: 8 }],
  ])('returns %s at %j', (expected, camera) => {
    expect(findBlankMapCause(camera, sources)).toBe(expected);
  });
});
