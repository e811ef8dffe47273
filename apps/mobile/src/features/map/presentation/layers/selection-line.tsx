import { sizes } from '@northing/design';
import type { ReactNode } from 'react';

import { useFreshFix } from '@/features/location/presentation/location-context';

import { useMapFeature } from '../map-context';
import { useMapPalette } from '../use-map-palette';
import { useSelectedItem } from '../use-selected-item';

/** Joins the own position to the selection. */
export function SelectionLine(): ReactNode {
  const { Line } = useMapFeature().engine;
  const { mapLine } = useMapPalette();
  const fix = useFreshFix();
  const item = useSelectedItem();
  if (fix === null || item === null) return null;

  return (
    <Line
      positions={[fix, item.position]}
      color={mapLine}
      width={sizes.outline}
    />
  );
}
