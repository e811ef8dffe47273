import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import {
  flipBoundsRows,
  getMapName,
  type MapArchiveError,
} from '@northing/formats';
import {
  type GroupMap,
  MAX_GROUP_MAP_COUNT,
  MAX_MAP_UPLOAD_SIZE_BYTES,
} from '@northing/protocol';
import { eq, sql } from 'drizzle-orm';
import { err, ok, type Result } from 'neverthrow';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import type { ArchiveDirectory } from './archive-directory';
import { convertMapRow, type MapRow } from './map-queries';
import { groupMaps, groupMapTiles } from './map-tables';
import { validateArchive, type ValidatedArchive } from './validate-archive';

const MAX_METADATA_TEXT_LENGTH = 200;

export interface MapStorage {
  readonly database: Database;
  readonly archives: ArchiveDirectory;
}

interface Upload {
  readonly groupId: string;
  readonly fileName: string;
  /** The `Content-Length`, beyond which Node delivers no byte of `content`. */
  readonly sizeBytes: number;
  readonly content: Readable;
}

/** Stores a valid archive. A refused or aborted upload leaves nothing behind. */
export async function uploadMap(
  { database, archives }: MapStorage,
  upload: Upload
): Promise<Result<GroupMap, MapArchiveError>> {
  await enforceLimits(database, upload);
  const id = randomUUID();
  try {
    await archives.writeUpload(id, upload.content);
    const archive = await validateArchive(archives.getUploadPath(id));
    if (archive.isErr()) return err(archive.error);

    const row = { id, ...buildMapRow(upload, archive.value) };
    await database.transaction(async (transaction) => {
      await transaction.insert(groupMaps).values(row);
      await insertTiles(transaction, { mapId: id, ...archive.value });
      await archives.commitUpload({ groupId: row.groupId, mapId: id });
    });
    return ok(convertMapRow(row));
  } finally {
    await archives.deleteUpload(id);
  }
}

async function enforceLimits(
  database: Database,
  { groupId, sizeBytes }: Upload
): Promise<void> {
  if (sizeBytes > MAX_MAP_UPLOAD_SIZE_BYTES) {
    throw new RequestError(
      'map-too-large',
      `Content-Length must be at most ${MAX_MAP_UPLOAD_SIZE_BYTES}, received ${sizeBytes}`
    );
  }
  const isInGroup = eq(groupMaps.groupId, groupId);
  if ((await database.$count(groupMaps, isInGroup)) >= MAX_GROUP_MAP_COUNT) {
    throw new RequestError(
      'too-many-maps',
      `a group has at most ${MAX_GROUP_MAP_COUNT} maps`
    );
  }
}

function buildMapRow(
  { groupId, fileName, sizeBytes }: Upload,
  { layout }: ValidatedArchive
): Omit<MapRow, 'id'> {
  const { attribution, bounds, rowOrder } = layout;
  return {
    groupId,
    name: sanitizeText(getMapName(layout, fileName)),
    attribution: attribution && sanitizeText(attribution),
    minZoom: layout.minZoom,
    maxZoom: layout.maxZoom,
    xyzBounds: rowOrder === 'xyz' ? bounds : flipBoundsRows(bounds),
    tileSize: layout.tileSize,
    rowOrder,
    isRowOrderStated: layout.isRowOrderStated,
    sizeBytes,
    createdAt: new Date(),
  };
}

/** PostgreSQL cannot store U+0000, and metadata has no length limit. */
function sanitizeText(text: string): string {
  return text.slice(0, MAX_METADATA_TEXT_LENGTH).replace(/\p{Cc}/gu, ' ');
}

async function insertTiles(
  transaction: Database,
  { mapId, tiles }: ValidatedArchive & { mapId: string }
): Promise<void> {
  await transaction
    .insert(groupMapTiles)
    .select(
      sql`select ${mapId}::uuid, * from unnest(
      ${sql.param(tiles.map(({ zoom }) => zoom))}::smallint[],
      ${sql.param(tiles.map(({ column }) => column))}::integer[],
      ${sql.param(tiles.map(({ row }) => row))}::integer[],
      ${sql.param(tiles.map(({ entry }) => entry.dataOffset))}::integer[],
      ${sql.param(tiles.map(({ entry }) => entry.compressedSize))}::integer[],
      ${sql.param(tiles.map(({ entry }) => entry.isDeflated))}::boolean[]
    )`
    )
    // An archive can hold one tile in two image formats.
    .onConflictDoNothing();
}
