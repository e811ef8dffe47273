export const MARKER_Z_INDEX = {
  object: 1,
  entity: 2,
  ownPosition: 3,
  draft: 4,
} as const;
