import type { LatLon } from '@northing/geo';

import { useFreshFix } from '@/features/location/presentation/location-context';
import { useLegFormatter } from '@/features/settings/presentation/use-leg-formatter';

type FormattedLeg = ReturnType<ReturnType<typeof useLegFormatter>>;

/** Returns `null` without a fresh fix or a `target`. */
export function useLegTo(target: LatLon | undefined): FormattedLeg | null {
  const fix = useFreshFix();
  const formatLeg = useLegFormatter();
  if (!fix || !target) return null;

  const { distance, bearing } = formatLeg(fix, target);
  return {
    distance: preventWrapping(distance),
    bearing: preventWrapping(bearing),
  };
}

/** Keeps a figure on one line with its unit. */
function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
