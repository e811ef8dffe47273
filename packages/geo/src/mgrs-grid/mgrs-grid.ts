import { toRadians } from '../angles';
import type { Bounds } from '../bounds';
import { SQUARE_SIZE_M } from '../utm';
import {
  calculateMetersPerDp,
  calculateViewportBounds,
  calculateWorldSizeDp,
  type CameraPosition,
  type ViewportSize,
} from '../web-mercator';
import {
  buildLineLabel,
  buildSquareLabels,
  buildZoneLabels,
  type MgrsGridLabel,
} from './grid-labels';
import {
  buildBandEdges,
  buildUtmLines,
  buildZoneEdges,
  type MgrsGridLine,
} from './grid-lines';
import { createScreenProjection } from './screen-projection';
import { selectLabels } from './select-labels';
import { listZoneRegions, splitAtAntimeridian } from './zone-regions';

/** Below this zoom, a zone is narrower than its label. */
const MIN_GRID_ZOOM = 3.5;

/** From fine to coarse. A 100 km square needs room for the label inside it. */
const GRID_LEVELS = [
  { spacingM: 10, minCellDp: 40 },
  { spacingM: 100, minCellDp: 40 },
  { spacingM: 1000, minCellDp: 40 },
  { spacingM: 10_000, minCellDp: 40 },
  { spacingM: SQUARE_SIZE_M, minCellDp: 72 },
];

/** A larger viewport scales `minCellDp` up, which bounds the line count. */
const PHONE_DIAGONAL_DP = 930;

export interface MgrsGrid {
  /** The distance between lines, or `null` if at most zones are drawn. */
  readonly spacingM: number | null;
  readonly lines: readonly MgrsGridLine[];
  readonly labels: readonly MgrsGridLabel[];
}

interface MgrsGridOptions {
  /** `zoom` refers to 256 dp tiles. The default heading is north-up. */
  readonly camera: CameraPosition & { readonly headingDeg?: number };
  /** The lines cover it at every heading. */
  readonly viewport: ViewportSize;
  /** The centred part of `viewport` that no control covers. */
  readonly labelArea?: ViewportSize;
  readonly maxLabelCount: number;
}

/** Calculates the MGRS grid at the finest spacing that suits the zoom. */
export function calculateMgrsGrid({
  camera,
  viewport,
  labelArea = viewport,
  maxLabelCount,
}: MgrsGridOptions): MgrsGrid {
  if (camera.zoom < MIN_GRID_ZOOM)
    return { spacingM: null, lines: [], labels: [] };

  const spacingM = selectSpacingM(camera, viewport);
  const bounds = calculateViewportBounds(camera, viewport);
  const { maxSegmentM, maxSegmentDeg } = calculateSegmentLimits(camera, bounds);
  const regions = listZoneRegions(bounds);
  const utmLines =
    spacingM === null
      ? []
      : regions.flatMap((region) =>
          buildUtmLines(region, { spacingM, maxSegmentM })
        );
  const area = {
    ...labelArea,
    ...createScreenProjection(camera, camera.headingDeg ?? 0),
  };

  function buildLabels(): MgrsGridLabel[] {
    if (spacingM === null) return regions.flatMap(buildZoneLabels);
    if (spacingM === SQUARE_SIZE_M) return buildSquareLabels(area);
    return utmLines.flatMap(
      (line) => buildLineLabel(line, { area, spacingM }) ?? []
    );
  }

  return {
    spacingM,
    lines: [
      ...utmLines,
      ...buildZoneEdges(regions),
      ...splitAtAntimeridian(bounds).flatMap((box) =>
        buildBandEdges(box, maxSegmentDeg)
      ),
    ],
    labels: selectLabels(buildLabels(), { area, maxCount: maxLabelCount }),
  };
}

function selectSpacingM(
  camera: CameraPosition,
  viewport: ViewportSize
): number | null {
  // The cells are smallest at the latitude that is nearest to the equator.
  const { n, s } = calculateViewportBounds(camera, viewport);
  const center = { ...camera.center, lat: Math.max(s, Math.min(n, 0)) };
  const metersPerDp = calculateMetersPerDp({ ...camera, center });
  const diagonalDp = Math.hypot(viewport.width, viewport.height);
  const scale = Math.max(1, diagonalDp / PHONE_DIAGONAL_DP);

  const level = GRID_LEVELS.find(
    ({ spacingM, minCellDp }) => spacingM / metersPerDp >= minCellDp * scale
  );
  return level?.spacingM ?? null;
}

function calculateSegmentLimits(
  camera: CameraPosition,
  { n, s }: Bounds
): {
  maxSegmentM: number;
  maxSegmentDeg: number;
} {
  const worldSizeDp = calculateWorldSizeDp(camera.zoom);
  // On the screen, a grid line bends with the sine of the latitude, and by up
  // to 0.1 more at a zone's edge. A chord of this length stays within 0.5 dp.
  const curvature = Math.min(1, Math.sin(toRadians(Math.max(n, -s))) + 0.1);
  const minRadiusDp = worldSizeDp / (2 * Math.PI * curvature);
  const maxSegmentDp = 2 * Math.sqrt(minRadiusDp);

  return {
    maxSegmentM: maxSegmentDp * calculateMetersPerDp(camera),
    maxSegmentDeg: (maxSegmentDp / worldSizeDp) * 360,
  };
}
