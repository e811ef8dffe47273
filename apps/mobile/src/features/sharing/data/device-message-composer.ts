import type { ExportedFile } from '@northing/formats';
import * as Clipboard from 'expo-clipboard';
import { Paths } from 'expo-file-system';
// The legacy functions write without blocking the JavaScript thread.
import * as FileSystem from 'expo-file-system/legacy';
import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';

import { createId } from '@/core/create-id';

import type { MessageComposer } from '../domain/message-composer';

/**
 * Writes `file` to the cache and returns its URI. Each file has its own
 * directory, because another app may read it long after the composer closed.
 */
async function writeCacheFile({
  fileName,
  text,
}: ExportedFile): Promise<string> {
  const directoryUri = `${Paths.cache.uri.replace(/\/$/, '')}/exports/${createId()}`;
  const uri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  await FileSystem.makeDirectoryAsync(directoryUri, { intermediates: true });
  await FileSystem.writeAsStringAsync(uri, text);
  return uri;
}

export const deviceMessageComposer: MessageComposer = {
  isSmsAvailable: () => Sms.isAvailableAsync(),
  isMailAvailable: () => MailComposer.isAvailableAsync(),

  async composeSms(text) {
    const { result } = await Sms.sendSMSAsync([], text);
    return { isCancelled: result === 'cancelled' };
  },

  async composeMail({ subject, body, attachment }) {
    const attachments = attachment ? [await writeCacheFile(attachment)] : [];
    await MailComposer.composeAsync({ subject, body, attachments });
  },

  // expo-sharing takes files only.
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile(file) {
    await Sharing.shareAsync(await writeCacheFile(file), {
      mimeType: file.mimeType,
    });
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
