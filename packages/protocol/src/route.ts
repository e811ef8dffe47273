export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 200;

export interface Waypoint {
  readonly lat: number;
  readonly lon: number;
  /** Empty for a waypoint that is known only by its number. */
  readonly name: string;
}

export interface Route {
  readonly id: string;
  readonly name: string;
  readonly waypoints: readonly Waypoint[];
  readonly createdAt: string;
}
