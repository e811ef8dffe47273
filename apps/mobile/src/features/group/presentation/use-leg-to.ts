import type { LatLon } from '@northing/geo';

import { useFreshFix } from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

type FormattedLeg = ReturnType<ReturnType<typeof useLegFormatter>>;

/** Returns `null` without a fresh fix or a `target`. */
export function useLegTo(target: LatLon | undefined): FormattedLeg | null {
  const fix = useFreshFix();
  const formatLeg = useLegFormatter();
  return fix && target ? formatLeg(fix, target) : null;
}
