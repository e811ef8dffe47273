import { applyAlpha, spacing } from '@northing/design';
import { calculateMgrsGrid } from '@northing/geo';
import { memo, type ReactNode } from 'react';

import { useCameraState, useMapFeature } from '../map-context';
import { useMapPalette } from '../use-map-palette';
import { GridLabelMarker } from './grid-label-marker';

/** Each label is a native marker, which is costly to draw. */
const MAX_LABEL_COUNT = 14;

const LINE_STYLES = {
  zone: { width: 2.5, alpha: 0.85 },
  square: { width: 1.5, alpha: 0.75 },
  cell: { width: 1, alpha: 0.7 },
};

interface GridLayerProps {
  /** The height around the camera's centre that no control covers. */
  readonly labelAreaHeight: number;
}

export const GridLayer = memo(function GridLayer({
  labelAreaHeight,
}: GridLayerProps): ReactNode {
  const { Line } = useMapFeature().engine;
  const color = useMapPalette().mapLine;
  const camera = useCameraState((state) => state.idleCamera);
  const viewport = useCameraState((state) => state.viewportSize);
  const { lines, labels } = calculateMgrsGrid({
    camera,
    viewport,
    labelArea: { width: viewport.width - spacing.lg, height: labelAreaHeight },
    maxLabelCount: MAX_LABEL_COUNT,
  });

  return (
    <>
      {lines.map(({ id, kind, positions }) => (
        <Line
          key={id}
          positions={positions}
          color={applyAlpha(color, LINE_STYLES[kind].alpha)}
          width={LINE_STYLES[kind].width}
        />
      ))}
      {labels.map((label) => (
        <GridLabelMarker key={label.id} {...label} />
      ))}
    </>
  );
});
