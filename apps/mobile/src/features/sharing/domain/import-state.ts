import type { AppError } from '@/core/errors/app-error';

import type { ImportPreview } from './import-preview';

export type ImportStep =
  | { readonly status: 'input'; readonly error: AppError | null }
  | {
      readonly status: 'reading';
      readonly fileName: string;
      readonly percent: number;
    }
  | { readonly status: 'preview'; readonly preview: ImportPreview }
  | { readonly status: 'saving' };

/** The SMS parts so far, to which the next part is added. */
interface IncompleteMessage {
  readonly text: string;
  readonly missingParts: readonly number[];
}

/** Outlives the screen, because the user leaves it to copy the next part. */
export interface ImportState {
  readonly step: ImportStep;
  readonly fieldText: string;
  readonly incompleteMessage: IncompleteMessage | null;
}
