import { err, ok, type Result } from 'neverthrow';

import type { MapArchiveError } from './map-archive-error';

const MAX_TILE_ZOOM = 24;
const TILE_PATH_PATTERN =
  /(?:^|\/)((\d{1,2})\/(\d{1,8})\/(\d{1,8})(\.(?:png|jpe?g)(?:\.tile)?))$/i;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(?:^|\/)\.\.(?:\/|$)/i;

export interface ArchiveEntry {
  /** The name as stored in the archive, possibly with backslashes. */
  readonly path: string;
  /** The uncompressed size in bytes. */
  readonly size: number;
}

export interface Tile<Entry = ArchiveEntry> {
  readonly entry: Entry;
  /** The path below the root prefix, with forward slashes. */
  readonly relativePath: string;
  readonly zoom: number;
  readonly column: number;
  readonly row: number;
  readonly extension: string;
}

export interface TileListing<Entry = ArchiveEntry> {
  /** The directories above the zoom level: empty, or ending in a slash. */
  readonly rootPrefix: string;
  readonly tiles: readonly [Tile<Entry>, ...Tile<Entry>[]];
  readonly emptyTilePaths: readonly string[];
}

/** Both paths are relative to the root prefix. */
export interface TileRename {
  readonly fromPath: string;
  readonly toPath: string;
}

export function normalizeEntryPath(path: string): string {
  return path.replaceAll('\\', '/').replace(/^\.\//, '');
}

/** Finds the one `z/x/y` tile set among `entries`. */
export function listTiles<Entry extends ArchiveEntry>(
  entries: readonly Entry[]
): Result<TileListing<Entry>, MapArchiveError> {
  const rootPrefixes = new Set<string>();
  const allTiles: Tile<Entry>[] = [];

  for (const entry of entries) {
    const path = normalizeEntryPath(entry.path);
    if (UNSAFE_PATH_PATTERN.test(path)) {
      return err({
        code: 'unsafe-path',
        message: 'an entry path is absolute or contains ".."',
      });
    }
    const tile = parseTilePath(path, entry);
    if (tile === null) continue;

    rootPrefixes.add(path.slice(0, -tile.relativePath.length));
    allTiles.push(tile);
  }

  const [rootPrefix = ''] = rootPrefixes;
  const [firstTile, ...otherTiles] = allTiles.filter(
    ({ entry }) => entry.size > 0
  );
  if (firstTile === undefined) {
    return err({ code: 'no-tiles', message: 'no entry is a z/x/y tile' });
  }
  if (rootPrefixes.size > 1) {
    return err({
      code: 'multiple-tile-sets',
      message: `expected 1 tile directory, found ${rootPrefixes.size}`,
    });
  }

  return ok({
    rootPrefix,
    tiles: [firstTile, ...otherTiles],
    emptyTilePaths: allTiles
      .filter(({ entry }) => entry.size === 0)
      .map(({ relativePath }) => relativePath),
  });
}

function parseTilePath<Entry>(path: string, entry: Entry): Tile<Entry> | null {
  const match = TILE_PATH_PATTERN.exec(path);
  if (match === null || path.includes('__MACOSX/')) return null;

  const zoom = Number(match[2]);
  if (zoom > MAX_TILE_ZOOM) return null;
  return {
    entry,
    relativePath: match[1] ?? '',
    zoom,
    column: Number(match[3]),
    row: Number(match[4]),
    extension: match[5] ?? '',
  };
}

export function findMostCommonExtension({ tiles }: TileListing): string {
  const counts = new Map<string, number>();
  for (const { extension } of tiles) {
    counts.set(extension, (counts.get(extension) ?? 0) + 1);
  }
  const [extension] = [...counts].reduce((a, b) => (b[1] > a[1] ? b : a));
  return extension;
}

/**
 * Lists the renames after which every tile matches `{z}/{x}/{y}` followed by
 * `extension`. Image decoders detect the format from the content.
 */
export function listTileRenames(
  tiles: readonly Tile[],
  extension: string
): TileRename[] {
  const renames: TileRename[] = [];
  for (const { relativePath, zoom, column, row } of tiles) {
    const toPath = `${zoom}/${column}/${row}${extension}`;
    if (relativePath !== toPath) {
      renames.push({ fromPath: relativePath, toPath });
    }
  }
  return renames;
}
