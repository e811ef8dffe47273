export type {
  ExchangeContent,
  ExchangeObject,
  ExchangeRoute,
  ExchangeTrack,
  ImportedContent,
  ImportWarning,
  ShareObject,
} from './content/exchange-content';
export {
  convertContentToObjects,
  convertObjectsToContent,
  convertRouteToLine,
  convertTrackToLines,
  splitSegments,
} from './content/line-objects';
export * from './content/separate-duplicates';
export {
  convertToSingleLine,
  normalizeText,
  truncateText,
} from './content/text-fields';
export {
  type ExchangeFileError,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
} from './exchange-file/exchange-file-error';
export * from './exchange-file/format-exchange-file';
export * from './exchange-file/parse-exchange-file';
export * from './map-archive/format-byte-size';
export * from './map-archive/inspect-map-archive';
export type { MapArchiveError } from './map-archive/map-archive-error';
export { flipBoundsRows, type RowOrder } from './map-archive/tile-bounds';
export {
  type ArchiveEntry,
  listTiles,
  normalizeEntryPath,
  type Tile,
} from './map-archive/tile-listing';
export {
  formatCheckedShareText,
  formatPositionComment,
  formatPositionText,
  formatShareText,
  type SharedPosition,
} from './share-text/format-share-text';
export * from './share-text/parse-share-text';
export { containsSmsPart } from './share-text/read-sms-parts';
export { splitSmsParts } from './share-text/split-sms-parts';
