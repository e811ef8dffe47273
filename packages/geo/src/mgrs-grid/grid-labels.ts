import { calculateBounds } from '../bounds';
import type { LatLon } from '../lat-lon';
import { BAND_RANGES, getMgrsSquareLetters, SQUARE_SIZE_M } from '../utm';
import type { ViewportSize } from '../web-mercator';
import { clipLatLonLine, clipPolyline } from './clip-polyline';
import type { UtmLine } from './grid-lines';
import {
  calculateScreenDistanceDp,
  type ScreenProjection,
} from './screen-projection';
import {
  calculateUtmExtent,
  type GridAxis,
  listMultiples,
  listZoneRegions,
  unprojectInRegion,
  type ZoneRegion,
} from './zone-regions';

export const LABEL_WIDTH_DP = 56;

/** Keeps a line's label inside the label area and inside its own zone. */
const LINE_LABEL_OFFSET_DP = LABEL_WIDTH_DP / 2;

export interface MgrsGridLabel {
  readonly id: string;
  readonly kind: 'zone' | 'square' | GridAxis;
  /** `32V`, `32V NM`, or the leading digits of the line at `position`. */
  readonly text: string;
  readonly position: LatLon;
}

/** A rectangle on the screen, centred on the camera. */
export interface LabelArea extends ViewportSize, ScreenProjection {}

function formatGridZone(zone: number, bandLetter: string): string {
  return String(zone).padStart(2, '0') + bandLetter;
}

export function buildZoneLabels({ zone, bounds }: ZoneRegion): MgrsGridLabel[] {
  const bands = BAND_RANGES.filter(
    ({ s, n }) => s >= bounds.s && n <= bounds.n
  );
  return bands.map(({ letter, s, n }) => {
    const text = formatGridZone(zone, letter);
    const position = { lat: (s + n) / 2, lon: (bounds.w + bounds.e) / 2 };
    return { id: text, kind: 'zone', text, position };
  });
}

/** Labels each 100 km square in the middle of its part inside `area`. */
export function buildSquareLabels(area: LabelArea): MgrsGridLabel[] {
  const outline = [-0.5, 0, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => area.unproject([x * area.width, y * area.height]))
  );
  const bounds = calculateBounds(outline);
  const listOrigins = ([min, max]: [number, number]): number[] =>
    listMultiples([min - SQUARE_SIZE_M, max], SQUARE_SIZE_M);

  return (bounds ? listZoneRegions(bounds) : []).flatMap((region) => {
    const extent = calculateUtmExtent(region);
    const [minNorthing, maxNorthing] = extent.northing;
    return listOrigins(extent.northing).flatMap((south) => {
      const north = Math.min(south + SQUARE_SIZE_M, maxNorthing);
      const northing = (Math.max(south, minNorthing) + north) / 2;
      return listOrigins(extent.easting).flatMap(
        (easting) =>
          buildSquareLabel({ easting, northing }, { region, area }) ?? []
      );
    });
  });
}

/** `easting` is the square's western edge, and `northing` is the label's. */
function buildSquareLabel(
  { easting, northing }: Record<GridAxis, number>,
  { region, area }: { region: ZoneRegion; area: LabelArea }
): MgrsGridLabel | null {
  const west = unprojectInRegion(region, { easting, northing });
  const east = unprojectInRegion(region, {
    easting: easting + SQUARE_SIZE_M,
    northing,
  });
  const [[from, to] = []] = clipLatLonLine([west, east], region.visibleBounds);
  if (from === undefined || to === undefined) return null;

  const position = {
    lat: (from.lat + to.lat) / 2,
    lon: (from.lon + to.lon) / 2,
  };
  const widthDp = calculateScreenDistanceDp(
    area.project(from),
    area.project(to)
  );
  const band = BAND_RANGES.find(({ n }) => position.lat < n);
  if (band === undefined || widthDp < LABEL_WIDTH_DP) return null;

  const letters = getMgrsSquareLetters({ ...region, easting, northing });
  return {
    id: `${region.id}/${easting}/${Math.floor(northing / SQUARE_SIZE_M)}`,
    kind: 'square',
    text: `${formatGridZone(region.zone, band.letter)} ${letters}`,
    position,
  };
}

/** Labels `line` near its start in `area`, or returns `null` if it has no room. */
export function buildLineLabel(
  { id, axis, valueM, positions }: UtmLine,
  { area, spacingM }: { area: LabelArea; spacingM: number }
): MgrsGridLabel | null {
  const { width, height, project, unproject } = area;
  const [points = []] = clipPolyline(positions.map(project), [
    -width / 2,
    -height / 2,
    width / 2,
    height / 2,
  ]);
  const [start] = points;
  if (start === undefined) return null;

  const [startX, startY] = start;
  const next = points.find(
    (point) => calculateScreenDistanceDp(start, point) >= LINE_LABEL_OFFSET_DP
  );
  if (next === undefined) return null;

  const angleRad = Math.atan2(next[1] - startY, next[0] - startX);
  const position = unproject([
    startX + Math.cos(angleRad) * LINE_LABEL_OFFSET_DP,
    startY + Math.sin(angleRad) * LINE_LABEL_OFFSET_DP,
  ]);
  return { id, kind: axis, text: formatLineDigits(valueM, spacingM), position };
}

/** Gives at least the two kilometre digits, as a paper map's margin does. */
function formatLineDigits(valueM: number, spacingM: number): string {
  const digitCount = Math.max(2, 6 - String(spacingM).length);
  return String(valueM % SQUARE_SIZE_M)
    .padStart(5, '0')
    .slice(0, digitCount);
}
