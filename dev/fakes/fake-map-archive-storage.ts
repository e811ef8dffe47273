import type { ArchiveEntry } from '@northing/formats';
import { unzipSync } from 'fflate';

import type {
  Download,
  Extraction,
  MapArchiveStorage,
  PickedArchive,
} from '@/features/offline-maps/domain/map-archive-storage';

export const FAKE_FILE_SCHEME = 'stored';

/** File contents by path. A `Map` satisfies it. */
interface FileTable {
  get(path: string): Promise<Uint8Array | undefined> | Uint8Array | undefined;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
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
    await this.files.set(toPath, await this.picker.readArchive(archive));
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
    await this.files.set(toPath, bytes);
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
    );
    for (const [index, [name, bytes]] of entries.entries()) {
      if (signal?.aborted) throw new Error('extraction was aborted');
      await this.files.set(
        `${outputDirectory}/${name.replace(/^\.\//, '')}`,
        bytes
      );
      onProgress?.((index + 1) / entries.length);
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
    const bytes = await this.files.get(path);
    if (bytes === undefined) throw new Error(`no file at ${path}`);
    return bytes;
  }

  async movePath(fromPath: string, toPath: string): Promise<void> {
    const paths = await this.listFilesAt(fromPath);
    await Promise.all(
      paths.map(async (path) =>
        this.files.set(
          toPath + path.slice(fromPath.length),
          await this.readFile(path)
        )
      )
    );
    await this.deletePath(fromPath);
  }

  async deletePath(path: string): Promise<void> {
    const paths = await this.listFilesAt(path);
    await Promise.all(paths.map((filePath) => this.files.delete(filePath)));
  }

  getUri(path: string): string {
    return `${FAKE_FILE_SCHEME}://${path}`;
  }

  private async listFilesAt(path: string): Promise<string[]> {
    return [...(await this.files.keys())].filter(
      (key) => key === path || key.startsWith(`${path}/`)
    );
  }
}
