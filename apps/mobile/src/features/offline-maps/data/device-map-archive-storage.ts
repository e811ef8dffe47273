import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
// The legacy functions do not block the JavaScript thread on large trees.
import * as FileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import * as Zip from 'react-native-zip-archive';

import type { MapArchiveStorage } from '../domain/map-archive-storage';

/** Document providers label zip files inconsistently. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

function getUri(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${Paths.document.uri.replace(/\/$/, '')}/${encodedPath}`;
}

/** The zip library strips `file://` without percent-decoding the rest. */
function getNativePath(path: string): string {
  return decodeURIComponent(getUri(path).replace(/^file:\/\//, ''));
}

function createParentDirectory(path: string): Promise<void> {
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  return FileSystem.makeDirectoryAsync(getUri(parentPath), {
    intermediates: true,
  });
}

export const deviceMapArchiveStorage: MapArchiveStorage = {
  getUri,

  async pickArchive() {
    // Android would make the copy on its main thread. iOS always makes one.
    const { assets } = await getDocumentAsync({
      type: ZIP_MIME_TYPES,
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    return { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null };
  },

  async releaseArchive({ uri }) {
    // On Android `uri` is the user's own document. On iOS it is a copy in
    // `tmp`, which the legacy `deleteAsync` does not treat as writable.
    if (Platform.OS === 'ios') new File(uri).delete();
  },

  async copyArchive({ uri }, toPath) {
    await createParentDirectory(toPath);
    const destination = new File(getUri(toPath));
    await new File(uri).copy(destination);
    // `copy` gives an empty file for a content provider that streams its data.
    if (destination.size === 0) {
      await FileSystem.copyAsync({ from: uri, to: destination.uri });
    }
  },

  async downloadArchive({ archive, toPath, signal, onProgress }) {
    await createParentDirectory(toPath);
    await File.downloadFileAsync(archive.url, new File(getUri(toPath)), {
      headers: archive.headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  // `Paths.availableDiskSpace` includes Android's system reserve.
  getFreeBytes: () => FileSystem.getFreeDiskStorageAsync(),

  async listEntries(archivePath) {
    const entries = await Zip.listContents(getNativePath(archivePath));
    return entries.filter(({ isDirectory }) => !isDirectory);
  },

  async extractArchive({
    archivePath,
    outputDirectory,
    entryPath,
    signal,
    onProgress,
  }) {
    const subscription = Zip.subscribe(({ progress }) => {
      // The library's own `signal` option rejects before extraction stops.
      if (signal?.aborted) void Zip.cancel();
      else onProgress?.(progress);
    });
    try {
      await Zip.unzip(
        getNativePath(archivePath),
        getNativePath(outputDirectory),
        {
          entries: entryPath === undefined ? undefined : [entryPath],
        }
      );
    } finally {
      subscription.remove();
    }
  },

  async listDirectory(path) {
    const isPresent = Paths.info(getUri(path)).exists;
    return isPresent ? FileSystem.readDirectoryAsync(getUri(path)) : [];
  },

  readFile: (path) => new File(getUri(path)).bytes(),

  async movePath(fromPath, toPath) {
    await createParentDirectory(toPath);
    await FileSystem.moveAsync({ from: getUri(fromPath), to: getUri(toPath) });
  },

  deletePath: (path) =>
    FileSystem.deleteAsync(getUri(path), { idempotent: true }),
};
