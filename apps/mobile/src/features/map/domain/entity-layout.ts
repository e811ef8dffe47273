import { getReportFreshness } from '@northing/client';
import {
  isInsideBounds,
  type LatLon,
  type MercatorPoint,
  projectToMercator,
} from '@northing/geo';
import type { PositionReport } from '@northing/protocol';

import { clusterPoints, type PointCluster } from './cluster-points';
import type { Viewport } from './viewport';

/** The entities' share of the 150 markers that the map mounts at most. */
export const MAX_ENTITY_MARKER_COUNT = 50;

interface EntityPoint extends MercatorPoint {
  readonly entityId: string;
  readonly position: LatLon;
}

export interface EntityLayout {
  /** The entities that get a marker of their own. */
  readonly entityIds: readonly string[];
  readonly clusters: readonly PointCluster<EntityPoint>[];
}

interface LayoutOptions {
  readonly viewport: Viewport;
  readonly serverNowMs: number;
  readonly ownId: string | undefined;
  /** Gets its own marker even if its position has expired. */
  readonly selectedId: string | undefined;
}

/** Every entity in the viewport is either in `entityIds` or in a cluster. */
export function calculateEntityLayout(
  reports: Iterable<PositionReport>,
  { viewport, serverNowMs, ownId, selectedId }: LayoutOptions
): EntityLayout {
  const entityIds: string[] = [];
  const candidates: PositionReport[] = [];
  for (const report of reports) {
    if (report.entityId === ownId) continue;
    if (report.entityId === selectedId) entityIds.push(selectedId);
    else if (getReportFreshness(report, serverNowMs) !== 'expired')
      candidates.push(report);
  }

  const maxCount = MAX_ENTITY_MARKER_COUNT - entityIds.length;
  const visibleReports =
    candidates.length > maxCount
      ? candidates.filter((report) => isInsideBounds(report, viewport.bounds))
      : candidates;
  // Within the limit, a teammate keeps the name even where markers overlap.
  if (visibleReports.length <= maxCount) {
    entityIds.push(...visibleReports.map(({ entityId }) => entityId));
    return { entityIds, clusters: [] };
  }

  const clusters = clusterPoints(visibleReports.map(convertToPoint), {
    zoom: viewport.zoom,
    maxCount,
  });
  for (const { points } of clusters) {
    if (points.length === 1)
      entityIds.push(...points.map(({ entityId }) => entityId));
  }
  return {
    entityIds,
    clusters: clusters.filter(({ points }) => points.length > 1),
  };
}

function convertToPoint(report: PositionReport): EntityPoint {
  const { x, y } = projectToMercator(report);
  return { entityId: report.entityId, position: report, x, y };
}
