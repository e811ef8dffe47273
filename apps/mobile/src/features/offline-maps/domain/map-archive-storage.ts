import type { ArchiveEntry } from '@northing/formats';

export interface PickedArchive {
  readonly uri: string;
  readonly name: string;
  readonly sizeBytes: number | null;
}

export interface RemoteArchive {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
}

export interface Download {
  readonly archive: RemoteArchive;
  readonly toPath: string;
  readonly signal: AbortSignal;
  readonly onProgress: (writtenByteCount: number) => void;
}

export interface Extraction {
  readonly archivePath: string;
  readonly outputDirectory: string;
  /** The default is every entry. */
  readonly entryPath?: string;
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

/** File and zip operations. Paths are relative to the app's own storage. */
export interface MapArchiveStorage {
  /** Resolves with `null` if the user closes the picker. */
  pickArchive(): Promise<PickedArchive | null>;
  /** Deletes any temporary copy that the picker made. */
  releaseArchive(archive: PickedArchive): Promise<void>;
  copyArchive(archive: PickedArchive, toPath: string): Promise<void>;
  /** Rejects after an abort, and for an HTTP status other than 2xx. */
  downloadArchive(download: Download): Promise<void>;
  getFreeBytes(): Promise<number>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /**
   * Settles only when nothing is written any more, also after an abort. A
   * backslash in an entry path may stay part of the file name.
   */
  extractArchive(extraction: Extraction): Promise<void>;
  /** Returns the child names, or none if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  readFile(path: string): Promise<Uint8Array>;
  /** Moves a file or a directory, creating the parent of `toPath`. */
  movePath(fromPath: string, toPath: string): Promise<void>;
  /** Deletes recursively. A missing `path` is no error. */
  deletePath(path: string): Promise<void>;
  /** Returns the percent-encoded URI of `path`, without a trailing slash. */
  getUri(path: string): string;
}
