import type { Bounds } from '@northing/geo';
import { imageMeta } from 'image-meta';
import { err, fromThrowable, ok, Result } from 'neverthrow';

import type { MapArchiveError } from './map-archive-error';
import {
  calculateTileBounds,
  flipBoundsRows,
  type RowOrder,
} from './tile-bounds';
import {
  type ArchiveEntry,
  findMostCommonExtension,
  listTileRenames,
  listTiles,
  normalizeEntryPath,
  type Tile,
  type TileRename,
} from './tile-listing';
import {
  parseMetadataJson,
  parseTileMapResource,
  type TileMetadata,
} from './tile-metadata';

export const MAX_MAP_ARCHIVE_ENTRY_COUNT = 500_000;

/** The largest entry that inspection reads into memory. */
const MAX_READ_SIZE_BYTES = 16 * 1024 * 1024;

export interface MapArchive {
  readonly entries: readonly ArchiveEntry[];
  readonly readEntry: (path: string) => Promise<Uint8Array>;
}

export interface MapArchiveLayout {
  readonly name: string | null;
  readonly attribution: string | null;
  readonly minZoom: number;
  readonly maxZoom: number;
  /** The extent of the tiles at `maxZoom`. */
  readonly bounds: Bounds;
  readonly tileCount: number;
  readonly rowOrder: RowOrder;
  /** `false` if no metadata states the row order and `xyz` is assumed. */
  readonly isRowOrderStated: boolean;
  readonly rootPrefix: string;
  readonly tileExtension: string;
  /** The edge length of a tile in pixels. */
  readonly tileSize: number;
  readonly unpackedSizeBytes: number;
  /** Renames after which one path template matches every tile. */
  readonly tileRenames: readonly TileRename[];
  /** Zero-byte tiles, relative to `rootPrefix`. They are not counted. */
  readonly emptyTilePaths: readonly string[];
}

/**
 * Validates a tile archive from its listing, reading at most the metadata
 * files and one tile. A rejection of `readEntry` is passed on.
 */
export async function inspectMapArchive(
  archive: MapArchive
): Promise<Result<MapArchiveLayout, MapArchiveError>> {
  const listing = validateEntryCount(archive.entries).andThen(listTiles);
  if (listing.isErr()) return err(listing.error);
  const { rootPrefix, tiles, emptyTilePaths } = listing.value;

  if (tiles.some(isOutsideTileGrid)) {
    return err({
      code: 'unsupported-projection',
      message: 'a tile column or row is outside the Web Mercator grid',
    });
  }
  const metadata = await readMetadata(archive, rootPrefix);
  if (metadata.isErr()) return err(metadata.error);
  const tileSize = await readTileSize(archive, tiles[0]);
  if (tileSize.isErr()) return err(tileSize.error);

  const { name, attribution, rowOrder } = metadata.value;
  const zooms = new Set(tiles.map(({ zoom }) => zoom));
  const maxZoom = Math.max(...zooms);
  const xyzBounds = calculateTileBounds(tiles, maxZoom);
  const tileExtension = findMostCommonExtension(listing.value);

  return ok({
    name: name ?? null,
    attribution: attribution ?? null,
    minZoom: Math.min(...zooms),
    maxZoom,
    bounds: rowOrder === 'tms' ? flipBoundsRows(xyzBounds) : xyzBounds,
    tileCount: tiles.length,
    rowOrder: rowOrder ?? 'xyz',
    isRowOrderStated: rowOrder !== undefined,
    rootPrefix,
    tileExtension,
    tileSize: tileSize.value,
    unpackedSizeBytes: archive.entries.reduce((sum, { size }) => sum + size, 0),
    tileRenames: listTileRenames(tiles, tileExtension),
    emptyTilePaths,
  });
}

/** Returns the name in the metadata, or else `fileName` without `.zip`. */
export function getMapName(layout: MapArchiveLayout, fileName: string): string {
  return layout.name ?? fileName.replace(/\.zip$/i, '');
}

function validateEntryCount(
  entries: readonly ArchiveEntry[]
): Result<readonly ArchiveEntry[], MapArchiveError> {
  if (entries.length === 0) {
    return err({ code: 'empty', message: 'the archive has no entries' });
  }
  if (entries.length > MAX_MAP_ARCHIVE_ENTRY_COUNT) {
    return err({
      code: 'too-many-entries',
      message: `entry count must be at most ${MAX_MAP_ARCHIVE_ENTRY_COUNT}, received ${entries.length}`,
    });
  }
  return ok(entries);
}

function isOutsideTileGrid({ zoom, column, row }: Tile): boolean {
  return Math.max(column, row) >= 2 ** zoom;
}

async function readMetadata(
  archive: MapArchive,
  rootPrefix: string
): Promise<Result<TileMetadata, MapArchiveError>> {
  const readFile = async (namePattern: RegExp): Promise<Uint8Array | null> => {
    const entry = archive.entries.find(
      ({ path, size }) =>
        namePattern.test(path) &&
        size > 0 &&
        size <= MAX_READ_SIZE_BYTES &&
        isAtOrAboveRoot(path, rootPrefix)
    );
    return entry === undefined ? null : archive.readEntry(entry.path);
  };
  const jsonBytes = await readFile(/(^|[/\\])metadata\.json$/i);
  const xmlBytes = await readFile(/(^|[/\\])tilemapresource\.xml$/i);

  return Result.combine([
    jsonBytes === null ? ok<TileMetadata>({}) : parseMetadataJson(jsonBytes),
    xmlBytes === null ? ok<TileMetadata>({}) : parseTileMapResource(xmlBytes),
  ]).map(([json, xml]) => ({
    ...json,
    rowOrder: json.rowOrder ?? xml.rowOrder,
  }));
}

function isAtOrAboveRoot(path: string, rootPrefix: string): boolean {
  const directory = normalizeEntryPath(path).replace(/[^/]*$/, '');
  return rootPrefix.startsWith(directory);
}

async function readTileSize(
  archive: MapArchive,
  { entry }: Tile
): Promise<Result<number, MapArchiveError>> {
  const error: MapArchiveError = {
    code: 'invalid-tile',
    message: 'the first tile must be a square PNG or JPEG image',
  };
  if (entry.size > MAX_READ_SIZE_BYTES) return err(error);

  const bytes = await archive.readEntry(entry.path);
  return fromThrowable(
    imageMeta,
    () => error
  )(bytes).andThen(({ width, height }) =>
    width && width === height ? ok(width) : err(error)
  );
}
