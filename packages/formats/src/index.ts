export * from './map-archive/inspect-map-archive';
export type { MapArchiveError } from './map-archive/map-archive-error';
export { flipBoundsRows, type RowOrder } from './map-archive/tile-bounds';
export {
  type ArchiveEntry,
  normalizeEntryPath,
} from './map-archive/tile-listing';
