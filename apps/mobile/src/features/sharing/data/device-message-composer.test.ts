import * as Clipboard from 'expo-clipboard';
import * as FileSystem from 'expo-file-system/legacy';
import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';

import { deviceMessageComposer as composer } from './device-message-composer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-file-system/legacy', () => ({
  makeDirectoryAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({
  sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
}));

const FILE = {
  fileName: 'Blå tur.gpx',
  mimeType: 'application/gpx+xml',
  text: '<gpx/>',
};

const listWrittenUris = () =>
  FileSystem.writeAsStringAsync.mock.calls.map(([uri]) => uri);

beforeEach(() => jest.clearAllMocks());

it('opens the SMS composer without recipients', async () => {
  await composer.composeSms('T1');

  expect(Sms.sendSMSAsync).toHaveBeenCalledWith([], 'T1');
});

it.each([
  ['cancelled', true],
  ['sent', false],
  ['unknown', false],
])(
  'reports the SMS result %s as isCancelled %s',
  async (result, isCancelled) => {
    Sms.sendSMSAsync.mockResolvedValueOnce({ result });

    expect(await composer.composeSms('T1')).toEqual({ isCancelled });
  }
);

it('writes a file to the cache under a percent-encoded name', async () => {
  await composer.shareFile(FILE);

  expect(FileSystem.writeAsStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(
      /^file:\/\/\/cache\/exports\/[\w-]+\/Bl%C3%A5%20tur\.gpx$/
    ),
    '<gpx/>'
  );
});

it('does not overwrite an earlier file of the same name', async () => {
  await composer.shareFile(FILE);
  await composer.shareFile(FILE);

  expect(new Set(listWrittenUris()).size).toBe(2);
});

it('shares the written file with its MIME type', async () => {
  await composer.shareFile(FILE);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(listWrittenUris()[0], {
    mimeType: 'application/gpx+xml',
  });
});

it('attaches the written file to an e-mail', async () => {
  await composer.composeMail({ subject: 'Trip', body: 'T1', attachment: FILE });

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    subject: 'Trip',
    body: 'T1',
    attachments: [listWrittenUris()[0]],
  });
});

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await composer.shareText('T1');

  expect(share).toHaveBeenCalledWith({ message: 'T1' });
});

it('copies text', async () => {
  await composer.copyText('T1');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('T1');
});
