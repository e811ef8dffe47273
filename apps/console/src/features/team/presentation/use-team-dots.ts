import type { Feature } from 'geojson';
import { useMemo } from 'react';

import {
  convertLngLat,
  convertToGeometry,
} from '../../../core/map/convert-geometry';
import { findClickedId } from '../../../core/map/find-clicked-id';
import { useMapEvent } from '../../../core/map/map-context';
import { useFeatureLayers } from '../../../core/map/use-feature-layers';
import type {
  LayerOptions,
  LayerStyle,
} from '../../../core/map/use-map-layers';
import {
  findNearestReport,
  type VisibleReports,
} from '../domain/visible-reports';

const FEATURE_IDS = ['stale', 'fresh'] as const;

const LAYER_OPTIONS: LayerOptions = {
  slot: 'team',
  buildLayers: ({ stale, onStale, team, card }) => [
    buildDotLayer('stale', { color: stale, outlineColor: onStale }),
    buildDotLayer('fresh', { color: team, outlineColor: card }),
  ],
};

/**
 * Draws `reports` as two MultiPoint features, so that an update needs no
 * comparison with the previous one.
 */
export function useTeamDots(
  reports: VisibleReports,
  onClick: (entityId: string) => void
): void {
  const features = useMemo(
    () =>
      FEATURE_IDS.map((id): Feature => ({
        type: 'Feature',
        geometry: convertToGeometry({ kind: 'point', coords: reports[id] }),
        properties: { id },
      })),
    [reports]
  );
  useFeatureLayers(features, LAYER_OPTIONS);

  useMapEvent('click', (event) => {
    const id = findClickedId(event);
    if (id !== 'fresh' && id !== 'stale') return;
    const report = findNearestReport(reports[id], convertLngLat(event.lngLat));
    if (report) onClick(report.entityId);
  });
}

function buildDotLayer(
  id: keyof VisibleReports,
  { color, outlineColor }: { color: string; outlineColor: string }
): LayerStyle {
  return {
    type: 'circle',
    filter: ['==', ['get', 'id'], id],
    paint: {
      'circle-radius': 5,
      'circle-color': color,
      'circle-stroke-width': 1.5,
      'circle-stroke-color': outlineColor,
    },
  };
}
