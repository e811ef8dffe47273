import type { MapObject } from '@northing/protocol';
import { describeGeometry } from '@northing/text';
import { useMemo } from 'react';

import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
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
        preventUnitWrapping(
          describeGeometry({ kind, coords }, { units, coordFormat })
        )
      ),
    [kind, coords, units, coordFormat]
  );
}
