import {
  formatByteSize,
  inspectMapArchive,
  type MapArchiveLayout,
  normalizeEntryPath,
} from '@northing/formats';
import { err, ok } from 'neverthrow';

import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { ArchiveSource } from './archive-source';
import type { Extraction, MapArchiveStorage } from './map-archive-storage';
import { STAGING_DIRECTORY } from './offline-map';

const ARCHIVE_PATH = `${STAGING_DIRECTORY}/archive.zip`;
const SAMPLE_DIRECTORY = `${STAGING_DIRECTORY}/samples`;
const CONTENT_DIRECTORY = `${STAGING_DIRECTORY}/content`;

/** A file occupies up to one file system block more than its size. */
const FILE_OVERHEAD_BYTES = 4096;

/** Stays free, so that a map cannot prevent saving objects and tracks. */
const RESERVED_BYTES = 20_000_000;

export type ImportPhase = 'downloading' | 'checking' | 'unpacking';

export interface StagingRequest {
  readonly archive: ArchiveSource;
  readonly signal: AbortSignal;
  readonly onProgress: (phase: ImportPhase, fraction: number) => void;
}

interface StagedMap {
  readonly layout: MapArchiveLayout;
  /** Every tile in it matches `{z}/{x}/{y}` plus `layout.tileExtension`. */
  readonly tileDirectory: string;
}

/**
 * Validates and unpacks an archive into the staging directory, which the caller
 * deletes. Resolves with `null` if `signal` aborts before unpacking starts.
 */
export async function stageArchive(
  storage: MapArchiveStorage,
  request: StagingRequest
): AppResult<StagedMap | null> {
  const copyResult = await copyToStaging(storage, request);
  if (copyResult.isErr()) return err(copyResult.error);

  request.onProgress('checking', 0);
  const inspection = await inspectStagedArchive(storage);
  if (inspection.isErr()) return err(inspection.error);
  const layout = inspection.value;

  const spaceCheck = await checkFreeSpace(
    storage,
    layout.unpackedSizeBytes + layout.tileCount * FILE_OVERHEAD_BYTES
  );
  if (spaceCheck.isErr()) return err(spaceCheck.error);
  if (request.signal.aborted) return ok(null);

  return catchAsError('offlineMaps.error.corrupt', async () => ({
    layout,
    tileDirectory: await extractTiles(storage, { ...request, layout }),
  }));
}

async function checkFreeSpace(
  storage: MapArchiveStorage,
  sizeBytes: number
): AppResult {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const freeBytes = await storage.getFreeBytes();
  if (requiredBytes <= freeBytes) return ok();

  return err({
    textKey: 'offlineMaps.error.insufficientStorage',
    values: {
      required: formatByteSize(requiredBytes),
      free: formatByteSize(freeBytes),
    },
  });
}

async function copyToStaging(
  storage: MapArchiveStorage,
  { archive, signal, onProgress }: StagingRequest
): AppResult {
  const spaceCheck = await checkFreeSpace(storage, archive.sizeBytes ?? 0);
  if (spaceCheck.isErr()) return spaceCheck;

  if ('groupMap' in archive) {
    onProgress('downloading', 0);
    return catchAsError('offlineMaps.error.downloadFailed', () =>
      storage.downloadArchive({
        archive,
        toPath: ARCHIVE_PATH,
        signal,
        onProgress: (writtenByteCount) =>
          onProgress('downloading', writtenByteCount / archive.sizeBytes),
      })
    );
  }
  return catchAsError('offlineMaps.error.unreadableFile', () =>
    storage.copyArchive(archive, ARCHIVE_PATH)
  );
}

async function inspectStagedArchive(
  storage: MapArchiveStorage
): AppResult<MapArchiveLayout> {
  async function readEntry(entryPath: string): Promise<Uint8Array> {
    await extractEntries(storage, {
      entryPath,
      outputDirectory: SAMPLE_DIRECTORY,
    });
    return storage.readFile(
      `${SAMPLE_DIRECTORY}/${normalizeEntryPath(entryPath)}`
    );
  }

  const result = await catchAsError('offlineMaps.error.corrupt', async () =>
    inspectMapArchive({
      entries: await storage.listEntries(ARCHIVE_PATH),
      readEntry,
    })
  );
  return result.andThen((inspection) =>
    inspection.mapErr(
      ({ code }) => ({ textKey: `offlineMaps.error.${code}` }) as const
    )
  );
}

async function extractTiles(
  storage: MapArchiveStorage,
  { layout, signal, onProgress }: StagingRequest & { layout: MapArchiveLayout }
): Promise<string> {
  await extractEntries(storage, {
    outputDirectory: CONTENT_DIRECTORY,
    signal,
    onProgress: (fraction) => onProgress('unpacking', fraction),
  });

  const root = `${CONTENT_DIRECTORY}/${layout.rootPrefix}`;
  // Android's tile provider throws when it scales an undecodable tile.
  for (const path of layout.emptyTilePaths) {
    if (signal.aborted) break;
    await storage.deletePath(root + path);
  }
  for (const { fromPath, toPath } of layout.tileRenames) {
    if (signal.aborted) break;
    await storage.movePath(root + fromPath, root + toPath);
  }
  return root.slice(0, -1);
}

async function extractEntries(
  storage: MapArchiveStorage,
  extraction: Omit<Extraction, 'archivePath'>
): Promise<void> {
  const { outputDirectory, signal } = extraction;
  await storage.extractArchive({ ...extraction, archivePath: ARCHIVE_PATH });

  // iOS writes the entry `1\0\0.png` as one file of that name.
  const names = await storage.listDirectory(outputDirectory);
  for (const name of names.filter((name) => name.includes('\\'))) {
    if (signal?.aborted) break;
    const path = `${outputDirectory}/${name}`;
    if (name.endsWith('\\')) await storage.deletePath(path);
    else
      await storage.movePath(
        path,
        `${outputDirectory}/${normalizeEntryPath(name)}`
      );
  }
}
