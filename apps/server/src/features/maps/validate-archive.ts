import { type FileHandle, open } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import {
  inspectMapArchive,
  listTiles,
  type MapArchiveError,
  type MapArchiveLayout,
  type Tile,
} from '@northing/formats';
import { MAX_MAP_UPLOAD_SIZE_BYTES } from '@northing/protocol';
import { err, ok, type Result } from 'neverthrow';

import { describeError } from '../../core/errors/describe-error';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-entries';

/** Images hardly compress, so a larger content is a decompression bomb. */
const MAX_UNPACKED_SIZE_BYTES = 4 * MAX_MAP_UPLOAD_SIZE_BYTES;
const CONCURRENT_READ_COUNT = 16;

export interface ValidatedArchive {
  readonly layout: MapArchiveLayout;
  readonly tiles: readonly Tile<ZipEntry>[];
}

/**
 * Inspects the zip at `zipPath` as a phone does, and verifies the checksum of
 * every tile, so that nobody downloads an archive that cannot be installed.
 */
export async function validateArchive(
  zipPath: string
): Promise<Result<ValidatedArchive, MapArchiveError>> {
  const file = await open(zipPath);
  try {
    return await validateEntries(file, await listZipEntries(file));
  } catch (error) {
    return err({ code: 'corrupt', message: describeError(error) });
  } finally {
    await file.close();
  }
}

async function validateEntries(
  file: FileHandle,
  entries: readonly ZipEntry[]
): Promise<Result<ValidatedArchive, MapArchiveError>> {
  const layout = await inspectMapArchive({
    entries,
    readEntry: (path) => {
      const entry = entries.find((candidate) => candidate.path === path);
      if (entry === undefined) throw new Error('path must name an entry');
      return readZipEntry(file, entry);
    },
  });
  if (layout.isErr()) return err(layout.error);
  if (layout.value.unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) {
    throw new Error(`content exceeds ${MAX_UNPACKED_SIZE_BYTES} bytes`);
  }

  const listing = listTiles(entries);
  if (listing.isErr()) return err(listing.error);
  const { tiles } = listing.value;
  for (let index = 0; index < tiles.length; index += CONCURRENT_READ_COUNT) {
    const batch = tiles.slice(index, index + CONCURRENT_READ_COUNT);
    await Promise.all(batch.map(({ entry }) => verifyChecksum(file, entry)));
  }
  return ok({ layout: layout.value, tiles });
}

async function verifyChecksum(
  file: FileHandle,
  entry: ZipEntry
): Promise<void> {
  const bytes = await readZipEntry(file, entry);
  if (bytes.length !== entry.size || crc32(bytes) !== entry.crc32) {
    throw new Error('a tile does not match its size and CRC-32');
  }
}
