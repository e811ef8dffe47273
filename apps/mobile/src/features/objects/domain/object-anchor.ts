import {
  calculateBounds,
  calculateBoundsCenter,
  type LatLon,
} from '@northing/geo';
import type { MapObject } from '@northing/protocol';

/**
 * Returns the position of the marker: the point, the middle vertex of a line or
 * the centre of an area. It is `null` for an emergency without coordinates.
 */
export function calculateAnchor({ kind, coords }: MapObject): LatLon | null {
  if (kind !== 'area') return coords[Math.ceil(coords.length / 2) - 1] ?? null;

  const bounds = calculateBounds(coords);
  return bounds && calculateBoundsCenter(bounds);
}
