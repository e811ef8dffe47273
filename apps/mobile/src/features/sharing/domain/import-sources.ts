import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { TextKey } from '@/core/i18n/translate';

import type { ImportReader, IncomingFile } from './import-reader';
import type { ImportRequest } from './import-request';
import type { ImportStore } from './import-store';

type IncomingItem = string | IncomingFile | null;

/** Each operation ends in the preview or in an error, and writes nothing. */
export interface ImportSources {
  readonly previewClipboard: () => Promise<void>;
  readonly pickAndPreviewFile: () => Promise<void>;
  readonly previewRequest: (request: ImportRequest) => Promise<void>;
}

export function createImportSources(
  reader: ImportReader,
  { previewText, previewFile, showError }: ImportStore
): ImportSources {
  async function previewItem(
    pendingItem: AppResult<IncomingItem>,
    emptyTextKey?: TextKey
  ): Promise<void> {
    const item = await pendingItem;
    if (item.isErr()) {
      showError(item.error);
    } else if (!item.value) {
      if (emptyTextKey) showError({ textKey: emptyTextKey });
    } else if (typeof item.value === 'string') {
      await previewText(item.value);
    } else {
      await previewFile(item.value);
      // A copy that remains takes storage, but does not affect the import.
      await Promise.allSettled([item.value.deleteCopy()]);
    }
  }

  async function readRequest(request: ImportRequest): Promise<IncomingItem> {
    switch (request.type) {
      case 'text':
        return request.text;
      case 'file':
        return reader.openFile(request.uri);
      case 'share':
        return reader.takeSharedItem();
    }
  }

  return {
    previewClipboard: () =>
      previewItem(
        catchAsError('import.error.emptyClipboard', () =>
          reader.readClipboard()
        ),
        'import.error.emptyClipboard'
      ),
    pickAndPreviewFile: () =>
      previewItem(
        catchAsError('import.error.readFailed', () => reader.pickFile())
      ),
    previewRequest: (request) =>
      previewItem(
        catchAsError('import.error.readFailed', () => readRequest(request)),
        'import.error.emptyShare'
      ),
  };
}
