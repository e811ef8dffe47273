import type { ArchiveEntry } from '@northing/formats';
import { unzipSync } from 'fflate';

import type {
  Download,
  Extraction,
  MapArchiveStorage,
  PickedArchive,
} from '@/features/offline-maps/domain/map-archive-storage';

export const FAKE_FILE_SCHEME = 'stored';

/** An extraction reports its progress, and can be aborted, between batches. */
const EXTRACTION_BATCH_COUNT = 4;

type FileEntry = [path: string, bytes: Uint8Array | undefined];

/** File contents by path. Each call is one IndexedDB transaction. */
interface FileTable {
  getMany(paths: string[]): Promise<(Uint8Array | undefined)[]>;
  setMany(entries: FileEntry[]): Promise<void>;
  deleteMany(paths: string[]): Promise<void>;
  listPaths(): Promise<string[]>;
}

interface ArchivePicker {
  pickArchive(): Promise<PickedArchive | null>;
  readArchive(archive: PickedArchive): Promise<Uint8Array>;
}

/** Unpacks real zip files into a flat table, in place of a file system. */
export class FakeMapArchiveStorage implements MapArchiveStorage {
  freeBytes = 8e9;

  constructor(
    private readonly files: FileTable,
    private readonly picker: ArchivePicker
  ) {}

  pickArchive(): Promise<PickedArchive | null> {
    return this.picker.pickArchive();
  }

  /** The picker makes no temporary copy. */
  releaseArchive(): Promise<void> {
    return Promise.resolve();
  }

  async copyArchive(archive: PickedArchive, toPath: string): Promise<void> {
    const bytes = await this.picker.readArchive(archive);
    await this.files.setMany([[toPath, bytes]]);
  }

  async downloadArchive({
    archive: { url, headers },
    toPath,
    signal,
    onProgress,
  }: Download): Promise<void> {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    const bytes = await response.bytes();
    await this.files.setMany([[toPath, bytes]]);
    onProgress(bytes.length);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    unzipSync(await this.readFile(archivePath), {
      filter: ({ name, originalSize }) => {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return entries.filter(({ path }) => !path.endsWith('/'));
  }

  async extractArchive({
    archivePath,
    outputDirectory,
    entryPath,
    signal,
    onProgress,
  }: Extraction): Promise<void> {
    const entries = Object.entries(
      unzipSync(await this.readFile(archivePath), {
        filter: ({ name }) =>
          entryPath === undefined ? !name.endsWith('/') : name === entryPath,
      })
    ).map(([name, bytes]): FileEntry => [
      `${outputDirectory}/${name.replace(/^\.\//, '')}`,
      bytes,
    ]);
    const batchSize = Math.ceil(entries.length / EXTRACTION_BATCH_COUNT);
    for (let start = 0; start < entries.length; start += batchSize) {
      if (signal?.aborted) throw new Error('extraction was aborted');
      const batch = entries.slice(start, start + batchSize);
      await this.files.setMany(batch);
      onProgress?.((start + batch.length) / entries.length);
    }
  }

  async listDirectory(path: string): Promise<string[]> {
    const paths = await this.listFilesAt(path);
    const names = paths.map((filePath) =>
      filePath.slice(path.length + 1).replace(/\/.*/, '')
    );
    return [...new Set(names)];
  }

  async readFile(path: string): Promise<Uint8Array> {
    const [bytes] = await this.files.getMany([path]);
    if (bytes === undefined) throw new Error(`no file at ${path}`);
    return bytes;
  }

  async movePath(fromPath: string, toPath: string): Promise<void> {
    const paths = await this.listFilesAt(fromPath);
    const contents = await this.files.getMany(paths);
    await this.files.setMany(
      paths.map((path, index) => [
        toPath + path.slice(fromPath.length),
        contents[index],
      ])
    );
    await this.deletePath(fromPath);
  }

  async deletePath(path: string): Promise<void> {
    await this.files.deleteMany(await this.listFilesAt(path));
  }

  getUri(path: string): string {
    return `${FAKE_FILE_SCHEME}://${path}`;
  }

  private async listFilesAt(path: string): Promise<string[]> {
    return (await this.files.listPaths()).filter(
      (key) => key === path || key.startsWith(`${path}/`)
    );
  }
}
