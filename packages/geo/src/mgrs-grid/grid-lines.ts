import type { Bounds } from '../bounds';
import type { LatLon } from '../lat-lon';
import { BAND_RANGES, MAX_UTM_LAT, SQUARE_SIZE_M } from '../utm';
import { clipLatLonLine } from './clip-polyline';
import {
  calculateUtmExtent,
  type GridAxis,
  listMultiples,
  unprojectInRegion,
  type ZoneRegion,
} from './zone-regions';

export interface MgrsGridLine {
  /** Stays the same while the camera moves. */
  readonly id: string;
  /** The line bounds a grid zone, a 100 km square or a smaller cell. */
  readonly kind: 'zone' | 'square' | 'cell';
  /** Never crosses the antimeridian. */
  readonly positions: readonly LatLon[];
}

/** A line of constant easting runs southward, and one of northing eastward. */
export interface UtmLine extends MgrsGridLine {
  readonly axis: GridAxis;
  readonly valueM: number;
}

/** Returns the parallels between the latitude bands inside `box`. */
export function buildBandEdges(
  box: Bounds,
  maxSegmentDeg: number
): MgrsGridLine[] {
  const longitudes = subdivideRange([box.w, box.e], maxSegmentDeg);
  return [...BAND_RANGES.map(({ s }) => s), MAX_UTM_LAT]
    .filter((lat) => lat >= box.s && lat <= box.n)
    .map((lat) => ({
      id: `band/${lat}/${box.w === -180 ? 'wrapped' : 'main'}`,
      kind: 'zone',
      positions: longitudes.map((lon) => ({ lat, lon })),
    }));
}

/** Returns the visible western edges of `regions`. */
export function buildZoneEdges(regions: readonly ZoneRegion[]): MgrsGridLine[] {
  return regions
    .filter(({ bounds, visibleBounds }) => visibleBounds.w === bounds.w)
    .map(({ id, visibleBounds: { n, s, w } }) => ({
      id: `${id}/edge`,
      kind: 'zone',
      positions: [n, s].map((lat) => ({ lat, lon: w })),
    }));
}

/** Returns the UTM lines of `region`, which end at its edges. */
export function buildUtmLines(
  region: ZoneRegion,
  { spacingM, maxSegmentM }: { spacingM: number; maxSegmentM: number }
): UtmLine[] {
  const extent = calculateUtmExtent(region);
  const eastings = subdivideRange(extent.easting, maxSegmentM);
  const northings = subdivideRange(extent.northing, maxSegmentM).reverse();

  function buildLineParts(axis: GridAxis, valueM: number): UtmLine[] {
    const points =
      axis === 'easting'
        ? northings.map((northing) => ({ easting: valueM, northing }))
        : eastings.map((easting) => ({ easting, northing: valueM }));
    const line = points.map((point) => unprojectInRegion(region, point));

    return clipLatLonLine(line, region.visibleBounds).map(
      (positions, partIndex) => ({
        id: `${region.id}/${axis}/${valueM}/${partIndex}`,
        kind: valueM % SQUARE_SIZE_M === 0 ? 'square' : 'cell',
        positions,
        axis,
        valueM,
      })
    );
  }

  return (['easting', 'northing'] as const).flatMap((axis) =>
    listMultiples(extent[axis], spacingM).flatMap((valueM) =>
      buildLineParts(axis, valueM)
    )
  );
}

/** Returns evenly spaced values from `min` to `max`, at most `maxStep` apart. */
function subdivideRange(
  [min, max]: [number, number],
  maxStep: number
): number[] {
  const stepCount = Math.max(1, Math.ceil((max - min) / maxStep));
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => min + ((max - min) * index) / stepCount
  );
}
