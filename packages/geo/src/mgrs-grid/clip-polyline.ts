import { bboxClip } from '@turf/bbox-clip';

import type { Bounds } from '../bounds';
import type { LatLon } from '../lat-lon';

type Point = [x: number, y: number];
type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** Returns the parts of the line through `coordinates` that are inside `box`. */
export function clipPolyline(coordinates: Point[], box: Box): Point[][] {
  const { geometry } = bboxClip({ type: 'LineString', coordinates }, box);
  if (geometry.type === 'LineString')
    return [convertToPoints(geometry.coordinates)];
  return geometry.type === 'MultiLineString'
    ? geometry.coordinates.map(convertToPoints)
    : [];
}

export function clipLatLonLine(
  line: readonly LatLon[],
  { n, s, e, w }: Bounds
): LatLon[][] {
  return clipPolyline(
    line.map(({ lat, lon }) => [lon, lat]),
    [w, s, e, n]
  ).map((part) => part.map(([lon, lat]) => ({ lat, lon })));
}

function convertToPoints(coordinates: number[][]): Point[] {
  return coordinates.map(([x = NaN, y = NaN]) => [x, y]);
}
