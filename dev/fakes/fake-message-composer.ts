import type { ExportedFile } from '@northing/formats';

import type { MessageComposer } from '@/features/sharing/domain/message-composer';

/** What the app handed to a composer, the share sheet or the clipboard. */
export interface ComposedMessage {
  readonly target: 'sms' | 'mail' | 'share-sheet' | 'clipboard';
  readonly subject?: string;
  readonly text?: string;
  readonly file?: ExportedFile;
}

interface FakeComposerOptions {
  readonly hasMessagingApps: () => boolean;
  readonly onMessage: (message: ComposedMessage) => void;
}

export function createFakeMessageComposer({
  hasMessagingApps,
  onMessage,
}: FakeComposerOptions): MessageComposer {
  return {
    isSmsAvailable: async () => hasMessagingApps(),
    isMailAvailable: async () => hasMessagingApps(),
    composeSms: async (text) => {
      onMessage({ target: 'sms', text });
      return { isCancelled: false };
    },
    composeMail: async ({ subject, body, attachment }) =>
      onMessage({ target: 'mail', subject, text: body, file: attachment }),
    shareText: async (text) => onMessage({ target: 'share-sheet', text }),
    shareFile: async (file) => onMessage({ target: 'share-sheet', file }),
    copyText: async (text) => onMessage({ target: 'clipboard', text }),
  };
}
