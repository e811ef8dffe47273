import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { ImportReader, IncomingFile } from '../domain/import-reader';

function describeFile(uri: string): Omit<IncomingFile, 'deleteCopy'> {
  const file = new File(uri);
  return {
    // A content URI often ends in a document id such as `msf:42`, not in a name.
    name: /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? '',
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
  };
}

/** iOS copies a file that another app opens into `Documents/Inbox`. */
function deleteInboxCopy(name: string): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (!inbox.exists) return;
  // A link can name any URI, so only an entry of the listing is deleted.
  inbox
    .list()
    .find((entry) => entry.name === name)
    ?.delete();
}

export const deviceImportReader: ImportReader = {
  readClipboard: () => Clipboard.getStringAsync(),

  async pickFile() {
    // Providers have no common MIME type for GPX, so every file is offered.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    return {
      ...describeFile(asset.uri),
      name: asset.name,
      deleteCopy: async () => {
        // iOS always makes a copy. On Android the URI is the user's document.
        if (Platform.OS === 'ios') new File(asset.uri).delete();
      },
    };
  },

  openFile: (uri) => ({
    ...describeFile(uri),
    deleteCopy: async () => deleteInboxCopy(new File(uri).name),
  }),

  takeSharedItem() {
    // iOS has a payload for each attachment, such as a caption and a file.
    const values = Sharing.getSharedPayloads().map(({ value }) => value);
    if (values.length === 0) return null;

    // Android reports a file with a `text/*` type as text that holds its URI.
    const uri = values.find((value) => /^(file|content):\/\//.test(value));
    if (uri !== undefined) {
      return {
        ...describeFile(uri),
        // Clearing also deletes the copy, so it follows the read.
        deleteCopy: async () => Sharing.clearSharedPayloads(),
      };
    }
    Sharing.clearSharedPayloads();
    return values.join('\n');
  },
};
