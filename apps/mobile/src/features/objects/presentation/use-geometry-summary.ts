import type { MapObject } from '@northing/protocol';
import { describeGeometry } from '@northing/text';
import { useMemo } from 'react';

import { useSetting } from '@/features/settings/presentation/settings-context';

/** Returns the coordinate of a point, or the size of a line or an area. */
export function useGeometrySummary({
  kind,
  coords,
}: Pick<MapObject, 'kind' | 'coords'>): string {
  const units = useSetting('units');
  const coordFormat = useSetting('coordFormat');

  return useMemo(
    () =>
      preventAngleWrapping(
        describeGeometry({ kind, coords }, { units, coordFormat })
      ),
    [kind, coords, units, coordFormat]
  );
}

/** Joins `N 44° 26.340'` with no-break spaces. */
function preventAngleWrapping(text: string): string {
  return text.replace(/ (\d+°) /g, '\u00A0$1\u00A0');
}
