import { normalizeLongitude } from '../angles';
import type { Bounds } from '../bounds';
import type { LatLon } from '../lat-lon';
import {
  convertLatLonToUtm,
  convertUtmToLatLon,
  MAX_UTM_LAT,
  MIN_UTM_LAT,
  type UtmZone,
} from '../utm';

/** A box within one zone and hemisphere, which therefore has one projection. */
export interface ZoneRegion extends UtmZone {
  readonly id: string;
  readonly bounds: Bounds;
  /** The part of `bounds` that is inside the viewport. */
  readonly visibleBounds: Bounds;
}

export type GridAxis = 'easting' | 'northing';

interface LatitudeRange {
  readonly s: number;
  readonly n: number;
  readonly westEdgeOverrides?: Readonly<Record<number, number>>;
}

/** Norway widens zone 32. Svalbard gives zones 32, 34 and 36 no width. */
const LATITUDE_RANGES: readonly LatitudeRange[] = [
  { s: MIN_UTM_LAT, n: 0 },
  { s: 0, n: 56 },
  { s: 56, n: 64, westEdgeOverrides: { 32: 3 } },
  { s: 64, n: 72 },
  {
    s: 72,
    n: MAX_UTM_LAT,
    westEdgeOverrides: { 32: 9, 33: 9, 34: 21, 35: 21, 36: 33, 37: 33 },
  },
];

const ZONES = Array.from({ length: 60 }, (_, index) => index + 1);

export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.w <= bounds.e) return [bounds];
  return [
    { ...bounds, e: 180 },
    { ...bounds, w: -180 },
  ];
}

export function listZoneRegions(bounds: Bounds): ZoneRegion[] {
  return splitAtAntimeridian(bounds).flatMap(listRegionsInBox);
}

/** `box` must not cross the antimeridian. */
function listRegionsInBox(box: Bounds): ZoneRegion[] {
  const ranges = LATITUDE_RANGES.filter(({ s, n }) => s < box.n && n > box.s);

  return ranges.flatMap(({ s, n, westEdgeOverrides }) =>
    ZONES.flatMap((zone) => {
      const w = westEdgeOverrides?.[zone] ?? zone * 6 - 186;
      const e = westEdgeOverrides?.[zone + 1] ?? zone * 6 - 180;
      const visibleBounds = {
        n: Math.min(n, box.n),
        s: Math.max(s, box.s),
        e: Math.min(e, box.e),
        w: Math.max(w, box.w),
      };
      if (visibleBounds.w >= visibleBounds.e) return [];

      const id = `${zone}/${s}`;
      const bounds = { n, s, e, w };
      return { id, zone, isSouthern: s < 0, bounds, visibleBounds };
    })
  );
}

/** Returns the lowest and highest UTM values in the visible part of `region`. */
export function calculateUtmExtent(
  region: ZoneRegion
): Record<GridAxis, [min: number, max: number]> {
  const { n, s, e, w } = region.visibleBounds;
  // The northing of a parallel has its extremum on the central meridian.
  const centralLon = Math.max(w, Math.min(e, region.zone * 6 - 183));
  const points = [n, s].flatMap((lat) =>
    [w, centralLon, e].map((lon) => convertLatLonToUtm({ lat, lon }, region))
  );
  const eastings = points.map(({ easting }) => easting);
  const northings = points.map(({ northing }) => northing);

  return {
    easting: [Math.min(...eastings), Math.max(...eastings)],
    northing: [Math.min(...northings), Math.max(...northings)],
  };
}

/** The longitude continues past ±180°, so that it compares with the bounds. */
export function unprojectInRegion(
  { zone, isSouthern, bounds }: ZoneRegion,
  { easting, northing }: Record<GridAxis, number>
): LatLon {
  const { lat, lon } = convertUtmToLatLon({
    zone,
    isSouthern,
    easting,
    northing,
  });
  return { lat, lon: bounds.w + normalizeLongitude(lon - bounds.w) };
}

/** Returns the multiples of `step` that lie strictly between `min` and `max`. */
export function listMultiples(
  [min, max]: [number, number],
  step: number
): number[] {
  const firstIndex = Math.floor(min / step) + 1;
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex },
    (_, index) => (firstIndex + index) * step
  );
}
