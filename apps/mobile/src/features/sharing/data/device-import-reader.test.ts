import { getDocumentAsync } from 'expo-document-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceImportReader as reader } from './device-import-reader';

const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const File = jest.fn((uri) => ({
    name: decodeURIComponent(uri).split('/').at(-1),
    size: 3,
    bytes: async () => Uint8Array.of(1, 2, 3),
    delete: () => mockDelete(uri),
  }));
  const Directory = jest.fn(() => ({
    exists: true,
    list: () => [new File('file:///Documents/Inbox/Trip.gpx')],
  }));
  return { File, Directory, Paths: {} };
});

beforeEach(() => jest.clearAllMocks());

function pickFile() {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'content://documents/42', name: 'Trip.gpx' }],
  });
  return reader.pickFile();
}

it('reads a picked file', async () => {
  const file = await pickFile();

  expect(file).toMatchObject({ name: 'Trip.gpx', sizeBytes: 3 });
  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await reader.pickFile()).toBeNull();
});

it('deletes a picked file only where it is a copy', async () => {
  await (await pickFile()).deleteCopy();

  expect(mockDelete).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 })
  );
});

it.each([
  ['content://documents/primary%3AMy%20Trip.gpx', 'My Trip.gpx'],
  ['content://documents/msf%3A42', ''],
])('names %s "%s"', (uri, name) => {
  expect(reader.openFile(uri).name).toBe(name);
});

it('deletes an opened file from the inbox', async () => {
  await reader
    .openFile('file:///private/Documents/Inbox/Trip.gpx')
    .deleteCopy();

  expect(mockDelete).toHaveBeenCalledWith('file:///Documents/Inbox/Trip.gpx');
});

it('deletes no opened file outside the inbox', async () => {
  await reader.openFile('file:///Documents/SQLite/northing.db').deleteCopy();

  expect(mockDelete).not.toHaveBeenCalled();
});

it('takes shared text once', () => {
  Sharing.getSharedPayloads.mockReturnValueOnce([
    { shareType: 'text', value: 'T1' },
  ]);

  expect(reader.takeSharedItem()).toBe('T1');
  expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('keeps a shared file until it has been read', () => {
  Sharing.getSharedPayloads.mockReturnValueOnce([
    { shareType: 'text', value: 'content://mail/Trip.gpx' },
  ]);

  expect(reader.takeSharedItem()).toMatchObject({ name: 'Trip.gpx' });
  expect(Sharing.clearSharedPayloads).not.toHaveBeenCalled();
});

it('takes a file that follows a caption', () => {
  Sharing.getSharedPayloads.mockReturnValueOnce([
    { shareType: 'text', value: 'My trip' },
    { shareType: 'file', value: 'file:///group/Trip.gpx' },
  ]);

  expect(reader.takeSharedItem()).toMatchObject({ name: 'Trip.gpx' });
});

it('joins a shared title and its link', () => {
  Sharing.getSharedPayloads.mockReturnValueOnce([
    { shareType: 'text', value: 'Hut' },
    { shareType: 'url', value: 'https://maps.apple.com/?ll=59.9,10.7' },
  ]);

  expect(reader.takeSharedItem()).toBe(
    'Hut\nhttps://maps.apple.com/?ll=59.9,10.7'
  );
});

it('returns null when nothing was shared', () => {
  expect(reader.takeSharedItem()).toBeNull();
});
