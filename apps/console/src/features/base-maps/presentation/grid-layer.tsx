import { spacing } from '@northing/design';
import {
  calculateMgrsGrid,
  type MgrsGridLine,
  type ViewportSize,
} from '@northing/geo';
import type { Feature } from 'geojson';
import type { MapLibreMap } from 'maplibre-gl';
import { type ReactNode, useMemo } from 'react';

import { useMapView } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { MapMarker } from '../../../core/map/map-marker';
import { useFeatureLayers } from '../../../core/map/use-feature-layers';
import type { LayerOptions } from '../../../core/map/use-map-layers';
import styles from './base-maps.module.css';

const MAX_LABEL_COUNT = 60;

const LAYER_OPTIONS: LayerOptions = {
  slot: 'grid',
  buildLayers: ({ mapLine, mapHalo }) => [
    {
      type: 'line',
      paint: { 'line-color': mapHalo, 'line-width': 2.5, 'line-opacity': 0.6 },
    },
    {
      type: 'line',
      paint: {
        'line-color': mapLine,
        'line-opacity': 0.55,
        'line-width': ['match', ['get', 'kind'], 'cell', 1, 2],
      },
    },
  ],
};

export function GridLayer(): ReactNode {
  const map = useMap();
  const { camera } = useMapView();

  const { features, labels } = useMemo(() => {
    const grid = calculateMgrsGrid({
      camera,
      ...measureAreas(map),
      maxLabelCount: MAX_LABEL_COUNT,
    });
    return { labels: grid.labels, features: grid.lines.map(convertGridLine) };
  }, [map, camera]);
  useFeatureLayers(features, LAYER_OPTIONS);

  return labels.map(({ id, position, text }) => (
    <MapMarker key={id} position={position} level="grid">
      <span className={styles.gridLabel}>{text}</span>
    </MapMarker>
  ));
}

/** The camera's centre is that of the area which the panels leave free. */
function measureAreas(map: MapLibreMap): {
  viewport: ViewportSize;
  labelArea: ViewportSize;
} {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const { top = 0, bottom = 0, left = 0, right = 0 } = map.getPadding();
  return {
    viewport: {
      width: width + Math.abs(left - right),
      height: height + Math.abs(top - bottom),
    },
    labelArea: {
      width: width - left - right - spacing.xxl,
      height: height - top - bottom - spacing.xxl,
    },
  };
}

function convertGridLine({ kind, positions }: MgrsGridLine): Feature {
  return {
    type: 'Feature',
    geometry: {
      type: 'LineString',
      coordinates: positions.map(({ lat, lon }) => [lon, lat]),
    },
    properties: { kind },
  };
}
