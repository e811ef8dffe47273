import {
  calculateAreaM2,
  calculateLineLengthM,
  calculatePerimeterM,
  formatArea,
  formatCoordinate,
  formatDistance,
  type UnitSystem,
} from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { useMemo } from 'react';

import { formatCount, t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { MIN_VERTEX_COUNTS } from '../domain/validate-draft';

type Geometry = Pick<MapObject, 'kind' | 'coords'>;

/** Returns the coordinate of a point, or the size of a line or an area. */
export function useGeometrySummary({ kind, coords }: Geometry): string {
  const units = useSetting('units');
  const coordFormat = useSetting('coordFormat');

  return useMemo(() => {
    if (kind !== 'point') return formatShapeSize({ kind, coords }, units);
    return coords[0]
      ? formatCoordinate(coords[0], coordFormat)
      : t('objects.positionUnknown');
  }, [kind, coords, units, coordFormat]);
}

function formatShapeSize(
  { kind, coords }: Geometry,
  units: UnitSystem
): string {
  if (coords.length < MIN_VERTEX_COUNTS[kind]) {
    return formatCount('objects.vertexCount', coords.length);
  }
  if (kind === 'line') {
    const length = formatDistance(calculateLineLengthM(coords), units);
    return t('objects.lineSize', { length });
  }
  return t('objects.areaSize', {
    area: formatArea(calculateAreaM2(coords), units),
    perimeter: formatDistance(calculatePerimeterM(coords), units),
  });
}
