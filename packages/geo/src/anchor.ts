import { calculateBounds, calculateBoundsCenter } from './bounds';
import type { LatLon } from './lat-lon';

interface Shape {
  readonly kind: 'point' | 'line' | 'area';
  readonly coords: readonly LatLon[];
}

/**
 * Returns the position of the marker: the point, the middle vertex of a line or
 * the centre of an area. It is `null` for an emergency without coordinates.
 */
export function calculateAnchor({ kind, coords }: Shape): LatLon | null {
  if (kind !== 'area') return coords[Math.ceil(coords.length / 2) - 1] ?? null;

  const bounds = calculateBounds(coords);
  return bounds && calculateBoundsCenter(bounds);
}
