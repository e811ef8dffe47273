import {
  calculateWorldSizeDp,
  type LatLon,
  type MercatorPoint,
  unprojectFromMercator,
} from '@northing/geo';
import Supercluster from 'supercluster';

const CLUSTER_RADIUS_DP = 48;
const INITIAL_CELL_SIZE_DP = 72;
const CELL_GROWTH_FACTOR = 1.5;

/**
 * From this zoom, only the marker limit causes clusters. iOS cannot zoom beyond
 * an offline map's last level, so a cluster there might never open.
 */
const MIN_UNCLUSTERED_ZOOM = 14;

export interface PointCluster<Point> {
  readonly position: LatLon;
  readonly points: readonly Point[];
}

interface GridCell<Point> {
  sumX: number;
  sumY: number;
  points: Point[];
}

/**
 * Groups `points` into at most `maxCount` clusters of one or more points.
 * Without a JIT, supercluster takes seconds to index 10,000 points, so a grid
 * reduces them first and supercluster merges the cells that would overlap.
 */
export function clusterPoints<Point extends MercatorPoint>(
  points: readonly Point[],
  { zoom, maxCount }: { readonly zoom: number; readonly maxCount: number }
): PointCluster<Point>[] {
  if (points.length <= maxCount) {
    const clusters = points.map((point) => ({
      position: unprojectFromMercator(point),
      points: [point],
    }));
    return zoom < MIN_UNCLUSTERED_ZOOM
      ? mergeOverlappingClusters(clusters, zoom)
      : clusters;
  }

  let columnCount = calculateWorldSizeDp(zoom) / INITIAL_CELL_SIZE_DP;
  let cells = groupPointsByCell(points, Math.ceil(columnCount));
  while (cells.length > maxCount) {
    columnCount /= CELL_GROWTH_FACTOR;
    cells = mergeCells(cells, Math.ceil(columnCount));
  }
  const clusters = cells.map((cell) => ({
    position: unprojectFromMercator(calculateCentroid(cell)),
    points: cell.points,
  }));
  return mergeOverlappingClusters(clusters, zoom);
}

function getCellKey({ x, y }: MercatorPoint, columnCount: number): number {
  return (
    Math.floor(y * columnCount) * (columnCount + 1) +
    Math.floor(x * columnCount)
  );
}

function calculateCentroid(cell: GridCell<unknown>): MercatorPoint {
  const { length } = cell.points;
  return { x: cell.sumX / length, y: cell.sumY / length };
}

function groupPointsByCell<Point extends MercatorPoint>(
  points: readonly Point[],
  columnCount: number
): GridCell<Point>[] {
  const cellsByKey = new Map<number, GridCell<Point>>();
  for (const point of points) {
    const { x, y } = point;
    // `getCellKey` and `Math.floor` are inlined: a call is slow without a JIT.
    const key =
      ((y * columnCount) | 0) * (columnCount + 1) + ((x * columnCount) | 0);
    const cell = cellsByKey.get(key);
    if (cell) {
      cell.sumX += x;
      cell.sumY += y;
      cell.points.push(point);
    } else {
      cellsByKey.set(key, { sumX: x, sumY: y, points: [point] });
    }
  }
  return [...cellsByKey.values()];
}

function mergeCells<Point>(
  cells: readonly GridCell<Point>[],
  columnCount: number
): GridCell<Point>[] {
  const cellsByKey = new Map<number, GridCell<Point>>();
  for (const cell of cells) {
    const key = getCellKey(calculateCentroid(cell), columnCount);
    const { sumX = 0, sumY = 0, points = [] } = cellsByKey.get(key) ?? {};
    cellsByKey.set(key, {
      sumX: sumX + cell.sumX,
      sumY: sumY + cell.sumY,
      points: points.concat(cell.points),
    });
  }
  return [...cellsByKey.values()];
}

function mergeOverlappingClusters<Point>(
  clusters: readonly PointCluster<Point>[],
  zoom: number
): PointCluster<Point>[] {
  type Properties = { points: readonly Point[] };
  const supercluster = new Supercluster<Properties, Properties>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: calculateWorldSizeDp(0),
    radius: CLUSTER_RADIUS_DP,
    reduce: (merged, { points }) => {
      merged.points = merged.points.concat(points);
    },
  }).load(
    clusters.map(({ position: { lat, lon }, points }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { points },
    }))
  );

  return supercluster
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties: { points } }) => {
      const [lon = NaN, lat = NaN] = geometry.coordinates;
      return { position: { lat, lon }, points };
    });
}
