import fs from 'node:fs';
import path from 'node:path';

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { cancel } from 'react-native-zip-archive';

import { openDatabase } from '@/core/database/database';
import { createOfflineMapsFeature } from '@/features/offline-maps/create-offline-maps-feature';
import { deviceMapArchiveStorage } from '@/features/offline-maps/data/device-map-archive-storage';

import { buildTileArchive } from './support/builders';
import {
  convertUriToPath,
  documentDirectory,
} from './support/node-file-modules';
import { openSqlJsConnection } from './support/sql-js-connection';

jest.mock('expo-document-picker');
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/node-file-modules').fileSystemModule
);
jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('./support/node-file-modules').fileSystemModule
);
jest.mock('react-native-zip-archive', () =>
  jest
    .requireActual('./support/node-file-modules')
    .createZipModule(process.env.EXPO_OS)
);

const pickedPath = path.join(documentDirectory, 'picked.zip');

let offlineMaps;

beforeEach(async () => {
  fs.mkdirSync(documentDirectory, { recursive: true });
  offlineMaps = await createOfflineMapsFeature({
    database: await openDatabase(await openSqlJsConnection()),
    mapArchiveStorage: deviceMapArchiveStorage,
  });
});
afterEach(() => fs.rmSync(documentDirectory, { recursive: true }));

async function importTiles(tilePaths) {
  fs.writeFileSync(pickedPath, buildTileArchive(tilePaths));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: encodeURI(`file://${pickedPath}`), name: 'map.zip' }],
  });
  return (await offlineMaps.pickAndImportArchive())._unsafeUnwrap();
}

it.each([
  ['Kart 100% #1/Tromsø/1/0/0.png', 'Kart 100% #1/Tromsø/1/0/1.png'],
  ['tiles\\1\\0\\0.png', 'tiles\\1\\0\\1.png'],
  ['1/0/0.png.tile', '1/0/1.png.tile'],
  ['1/0/0.PNG', '1/0/1.jpg'],
  ['01/00/00.png', '01/00/01.png'],
])('installs %s and %s under one path template', async (...tilePaths) => {
  const template = offlineMaps.getTileUrlTemplate(await importTiles(tilePaths));

  const existingTiles = ['1/0/0', '1/0/1'].filter((tile) =>
    fs.existsSync(convertUriToPath(template.replace('{z}/{x}/{y}', tile)))
  );

  expect(existingTiles).toEqual(['1/0/0', '1/0/1']);
});

it('deletes the picked file only on iOS, where it is a copy', async () => {
  await importTiles(['1/0/0.png']);

  expect(fs.existsSync(pickedPath)).toBe(Platform.OS === 'android');
});

it('cancels the native extraction', async () => {
  offlineMaps.store.subscribe(({ mapImport }) => {
    if (mapImport.status === 'unpacking') offlineMaps.cancelImport();
  });

  await importTiles(['1/0/0.png', '1/0/1.png']);

  expect(cancel).toHaveBeenCalled();
});

it('downloads with the headers and the signal into a new directory', async () => {
  const { signal } = new AbortController();
  const archive = { url: 'https://northing.test/map', headers: { A: 'b' } };
  File.downloadFileAsync = jest.fn(async (_url, file) =>
    fs.writeFileSync(file.path, 'zip')
  );

  await deviceMapArchiveStorage.downloadArchive({
    archive,
    toPath: 'new/map.zip',
    signal,
  });

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    archive.url,
    expect.objectContaining({ path: `${documentDirectory}/new/map.zip` }),
    expect.objectContaining({ headers: archive.headers, signal })
  );
});
