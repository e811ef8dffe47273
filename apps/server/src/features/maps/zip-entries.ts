import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflateRaw } from 'node:zlib';

import { MAX_MAP_ARCHIVE_ENTRY_COUNT } from '@northing/formats';
import yauzl from 'yauzl';

import { ReadAheadReader } from './read-ahead-reader';

/** The largest entry that is read into memory. */
const MAX_ENTRY_SIZE_BYTES = 16 * 1024 * 1024;

const inflateBytes = promisify(inflateRaw);

/** Where the content of an entry lies in its zip file. */
export interface EntryLocation {
  readonly dataOffset: number;
  readonly compressedSize: number;
  readonly isDeflated: boolean;
}

export interface ZipEntry extends EntryLocation {
  readonly path: string;
  readonly size: number;
  readonly crc32: number;
}

/**
 * Lists the files in the zip `file`, stopping one beyond the entry limit.
 *
 * @throws {Error} If the file is no zip, is damaged or is encrypted.
 */
export async function listZipEntries(file: FileHandle): Promise<ZipEntry[]> {
  // With `decodeStrings`, yauzl would refuse unsafe paths without a reason code.
  const zipFile = await yauzl.fromRandomAccessReaderPromise(
    new ReadAheadReader(file),
    (await file.stat()).size,
    { decodeStrings: false }
  );
  const entries: ZipEntry[] = [];

  for await (const entry of zipFile.eachEntry()) {
    const path = entry.fileNameRaw.toString();
    if (path.endsWith('/')) continue;
    if (!entry.canDecodeFileData()) {
      throw new Error('an entry is encrypted or not compressed with Deflate');
    }
    const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, {
      minimal: true,
    });
    entries.push({
      path,
      size: entry.uncompressedSize,
      crc32: entry.crc32,
      dataOffset: fileDataStart,
      compressedSize: entry.compressedSize,
      isDeflated: entry.isCompressed(),
    });
    if (entries.length > MAX_MAP_ARCHIVE_ENTRY_COUNT) break;
  }
  return entries;
}

export async function readZipEntry(
  file: FileHandle,
  { dataOffset, compressedSize, isDeflated }: EntryLocation
): Promise<Buffer> {
  if (compressedSize > MAX_ENTRY_SIZE_BYTES) {
    throw new Error(`compressedSize must be at most ${MAX_ENTRY_SIZE_BYTES}`);
  }
  const { buffer } = await file.read({
    buffer: Buffer.alloc(compressedSize),
    position: dataOffset,
  });
  return isDeflated
    ? inflateBytes(buffer, { maxOutputLength: MAX_ENTRY_SIZE_BYTES })
    : buffer;
}
