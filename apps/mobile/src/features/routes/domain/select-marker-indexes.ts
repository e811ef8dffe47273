import { type Bounds, isInsideBounds, type LatLon } from '@northing/geo';

interface MarkerQuery {
  readonly bounds: Bounds;
  readonly maxCount: number;
  /** Selected before the ends of the route, which precede all others. */
  readonly preferredIndex: number | null;
}

/**
 * Returns, in order, the indexes of at most `maxCount` of the `positions` inside
 * `bounds`. Thinning by powers of two keeps the choice stable during a pan.
 */
export function selectMarkerIndexes(
  positions: readonly LatLon[],
  { bounds, maxCount, preferredIndex }: MarkerQuery
): number[] {
  const requiredIndexes = [preferredIndex, positions.length - 1, 0].slice(
    0,
    maxCount
  );
  let indexes = positions.flatMap((position, index) =>
    isInsideBounds(position, bounds) ? [index] : []
  );
  for (let stride = 2; indexes.length > maxCount; stride *= 2) {
    indexes = indexes.filter(
      (index) => (index + 1) % stride === 0 || requiredIndexes.includes(index)
    );
  }
  return indexes;
}
