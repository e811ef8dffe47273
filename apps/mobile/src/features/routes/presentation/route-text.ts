import {
  calculateLineLengthM,
  formatDistance,
  type LatLon,
  type UnitSystem,
} from '@northing/geo';

import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
import { formatCount, t } from '@/core/i18n/translate';

/** Returns, for example, `5 waypoints · 2.31 km`. */
export function formatRouteSummary(
  waypoints: readonly LatLon[],
  units: UnitSystem
): string {
  const count = formatCount('routes.waypointCount', waypoints.length);
  const distance = formatDistance(calculateLineLengthM(waypoints), units);
  return preventUnitWrapping(`${count} · ${distance}`);
}

export function formatWaypointName(name: string, number: number): string {
  return name.trim() || t('routes.defaultWaypointName', { number });
}
