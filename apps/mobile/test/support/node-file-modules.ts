import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { unzipSync } from 'fflate';

// The space checks that every URI is percent-encoded, and every path is not.
export const documentDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'northing files ')
);

export function convertUriToPath(uri) {
  if (/[ \\]/.test(uri)) throw new Error(`URI is not percent-encoded: ${uri}`);
  return decodeURIComponent(uri.replace('file://', ''));
}

/** expo-file-system and its legacy functions, on a real directory. */
export const fileSystemModule = {
  Paths: {
    document: { uri: encodeURI(`file://${documentDirectory}/`) },
    info: (uri) => ({ exists: fs.existsSync(convertUriToPath(uri)) }),
  },
  File: class {
    constructor(uri) {
      this.uri = uri;
      this.path = convertUriToPath(uri);
    }
    get size() {
      return fs.statSync(this.path).size;
    }
    copy = async (destination) => fs.copyFileSync(this.path, destination.path);
    delete = () => fs.rmSync(this.path);
    bytes = async () => Uint8Array.from(fs.readFileSync(this.path));
  },
  getFreeDiskStorageAsync: async () => 1e9,
  makeDirectoryAsync: async (uri, { intermediates }) =>
    fs.mkdirSync(convertUriToPath(uri), { recursive: intermediates }),
  readDirectoryAsync: async (uri) => fs.readdirSync(convertUriToPath(uri)),
  moveAsync: async ({ from, to }) =>
    fs.renameSync(convertUriToPath(from), convertUriToPath(to)),
  deleteAsync: async (uri, { idempotent }) =>
    fs.rmSync(convertUriToPath(uri), { recursive: true, force: idempotent }),
};

/** react-native-zip-archive. Only Android converts backslashes in names. */
export function createZipModule(platform) {
  const readEntries = (source) =>
    Object.entries(unzipSync(Uint8Array.from(fs.readFileSync(source))));
  let onProgress;

  return {
    cancel: jest.fn(),
    subscribe: (listener) => {
      onProgress = listener;
      return { remove: jest.fn() };
    },
    listContents: async (source) =>
      readEntries(source).map(([name, bytes]) => ({
        path: name,
        size: bytes.length,
      })),
    unzip: async (source, target, { entries }) => {
      for (const [name, bytes] of readEntries(source)) {
        if (entries && !entries.includes(name)) continue;
        const file = path.join(
          target,
          platform === 'android' ? name.replaceAll('\\', '/') : name
        );
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, bytes);
        onProgress({ progress: 0.5 });
      }
    },
  };
}
