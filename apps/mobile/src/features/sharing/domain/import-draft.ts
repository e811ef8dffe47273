import {
  convertObjectsToContent,
  type ImportedContent,
  MAX_SHARE_TEXT_LENGTH,
  parseShareText,
  type SharedPosition,
  type SkippedLine,
} from '@northing/formats';
import { err, ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

/** Everything that was read from a text or a file. */
export interface ImportDraft extends ImportedContent {
  readonly positions: readonly SharedPosition[];
  readonly skippedLines: readonly SkippedLine[];
  readonly missingParts: readonly number[];
  readonly hasTagMismatch?: true;
}

export const EMPTY_DRAFT: ImportDraft = {
  objects: [],
  routes: [],
  tracks: [],
  warnings: [],
  positions: [],
  skippedLines: [],
  missingParts: [],
};

export function isDraftEmpty(draft: ImportDraft): boolean {
  const { hasTagMismatch, ...lists } = draft;
  return (
    !hasTagMismatch && Object.values(lists).every(({ length }) => length === 0)
  );
}

export function isMessageIncomplete(draft: ImportDraft): boolean {
  return draft.missingParts.length > 0;
}

export function parseTextDraft(text: string): Result<ImportDraft, AppError> {
  if (text.length > MAX_SHARE_TEXT_LENGTH) {
    return err({ textKey: 'import.error.textTooLarge' });
  }

  const { objects, ...lines } = parseShareText(text);
  return ok({ ...convertObjectsToContent(objects), ...lines });
}
