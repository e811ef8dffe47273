import {
  calculateBearingDeg,
  calculateDistanceM,
  formatBearing,
  formatDistance,
  type LatLon,
} from '@northing/geo';

import { useCore } from '@/core/core-context';

import { useSetting } from './settings-context';

type FormatLeg = (
  from: LatLon,
  to: LatLon
) => { readonly distance: string; readonly bearing: string };

/** Returns a formatter that applies the user's units and north reference. */
export function useLegFormatter(): FormatLeg {
  const { clock } = useCore();
  const units = useSetting('units');
  const northReference = useSetting('northReference');

  return (from, to) => ({
    distance: formatDistance(calculateDistanceM(from, to), units),
    bearing: formatBearing(calculateBearingDeg(from, to), {
      northReference,
      position: from,
      timeMs: clock.now(),
    }),
  });
}
