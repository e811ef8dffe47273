import { getDocumentAsync } from 'expo-document-picker';
import { createStore } from 'zustand/vanilla';

import type { ImportReader } from '@/features/sharing/domain/import-reader';
import type { MessageComposer } from '@/features/sharing/domain/message-composer';

import {
  type ComposedMessage,
  createFakeMessageComposer,
} from '../fakes/fake-message-composer';
import { simulatorStore } from './simulator-store';

/** The message that `ComposerDialog` shows. */
export const composerStore = createStore<{ message: ComposedMessage | null }>(
  () => ({ message: null })
);

export const browserMessageComposer: MessageComposer = {
  ...createFakeMessageComposer({
    hasMessagingApps: () =>
      simulatorStore.getState().messagingApps === 'installed',
    onMessage: (message) => composerStore.setState({ message }),
  }),
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const browserImportReader: ImportReader = {
  readClipboard: () => navigator.clipboard.readText(),
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      readBytes: async () => (await fetch(asset.uri)).bytes(),
      deleteCopy: async () => URL.revokeObjectURL(asset.uri),
    };
  },
  openFile: () => {
    throw new Error('a browser cannot open a file: or content: URI');
  },
  takeSharedItem: () => null,
};
