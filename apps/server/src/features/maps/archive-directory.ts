import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { MapKey } from './map-queries';
import { type EntryLocation, readZipEntry } from './zip-entries';

const UPLOAD_EXTENSION = '.upload';

/** Another server process may still be writing a more recent upload. */
const ABANDONED_UPLOAD_AGE_MS = 24 * 3_600_000;

/** The files in `MAP_DIRECTORY`: `<groupId>/<mapId>.zip`, and running uploads. */
export class ArchiveDirectory {
  constructor(private readonly directory: string) {}

  getUploadPath(mapId: string): string {
    return path.join(this.directory, mapId + UPLOAD_EXTENSION);
  }

  async writeUpload(mapId: string, content: Readable): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await this.deleteAbandonedUploads();
    await pipeline(
      content,
      createWriteStream(this.getUploadPath(mapId), { flush: true })
    );
  }

  async commitUpload(key: MapKey): Promise<void> {
    await mkdir(path.join(this.directory, key.groupId), { recursive: true });
    await rename(this.getUploadPath(key.mapId), this.getArchivePath(key));
  }

  deleteUpload(mapId: string): Promise<void> {
    return rm(this.getUploadPath(mapId), { force: true });
  }

  async openArchiveStream(key: MapKey): Promise<Readable> {
    return (await open(this.getArchivePath(key))).createReadStream();
  }

  async readTile(key: MapKey, location: EntryLocation): Promise<Buffer> {
    const file = await open(this.getArchivePath(key));
    try {
      return await readZipEntry(file, location);
    } finally {
      await file.close();
    }
  }

  deleteArchive(key: MapKey): Promise<void> {
    return rm(this.getArchivePath(key), { force: true });
  }

  deleteGroupArchives(groupId: string): Promise<void> {
    return rm(path.join(this.directory, groupId), {
      recursive: true,
      force: true,
    });
  }

  private getArchivePath({ groupId, mapId }: MapKey): string {
    return path.join(this.directory, groupId, `${mapId}.zip`);
  }

  /** Deletes the partial files of a process that was killed. */
  private async deleteAbandonedUploads(): Promise<void> {
    const names = await readdir(this.directory);
    const deletions = names
      .filter((name) => name.endsWith(UPLOAD_EXTENSION))
      .map(async (name) => {
        const uploadPath = path.join(this.directory, name);
        const ageMs = Date.now() - (await stat(uploadPath)).mtimeMs;
        if (ageMs > ABANDONED_UPLOAD_AGE_MS) await rm(uploadPath);
      });
    // A concurrent upload can end between the listing and `stat`.
    await Promise.allSettled(deletions);
  }
}
