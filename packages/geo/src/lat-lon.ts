/** A WGS84 position in degrees. */
export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

/** Compares exactly. A missing `second` equals no position. */
export function isSamePosition(
  first: LatLon,
  second: LatLon | undefined
): boolean {
  return first.lat === second?.lat && first.lon === second.lon;
}
