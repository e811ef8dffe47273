export const MARKER_Z_INDEX = {
  gridLabel: 0,
  object: 1,
  waypoint: 2,
  entity: 3,
  ownPosition: 4,
  draft: 5,
} as const;
