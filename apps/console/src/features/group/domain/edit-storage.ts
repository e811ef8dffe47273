import type { MapObject } from '@northing/protocol';

/**
 * Holds unsent edits beyond the lifetime of the page. Tabs share it, so each
 * version of an object is an entry of its own, which no other tab overwrites.
 */
export interface EditStorage {
  readonly loadEdits: () => Promise<MapObject[]>;
  readonly saveEdits: (edits: readonly MapObject[]) => void;
  readonly deleteEdit: (edit: MapObject) => void;
}
