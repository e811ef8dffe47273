import {
  convertObjectsToContent,
  type ExchangeFile,
  type ImportedContent,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
  MAX_SHARE_TEXT_LENGTH,
  parseExchangeFileInSteps,
  parseShareText,
  type SharedPosition,
  type SkippedLine,
} from '@northing/formats';
import { err, ok, type Result } from 'neverthrow';

import {
  type AppError,
  type AppResult,
  catchAsError,
} from '@/core/errors/app-error';

import type { IncomingFile } from './import-reader';

/** A timer costs a frame, so parsing yields only after this much work. */
const TIME_SLICE_MS = 100;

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

interface ReadOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

export function isDraftEmpty(draft: ImportDraft): boolean {
  const { hasTagMismatch, ...lists } = draft;
  return !hasTagMismatch && Object.values(lists).every(({ length }) => length === 0);
}

export function parseTextDraft(text: string): Result<ImportDraft, AppError> {
  if (text.length > MAX_SHARE_TEXT_LENGTH) {
    return err({ textKey: 'import.error.textTooLarge' });
  }

  const { objects, ...lines } = parseShareText(text);
  return ok({ ...convertObjectsToContent(objects), ...lines });
}

/**
 * Reads and parses `file`. Resolves with the text of a saved message, which may
 * be one part of several, and with `null` once `signal` is aborted.
 */
export async function readFileDraft(
  file: IncomingFile,
  options: ReadOptions
): AppResult<ImportDraft | string | null> {
  if ((file.sizeBytes ?? 0) > MAX_EXCHANGE_FILE_SIZE_BYTES) {
    return err({ textKey: 'import.error.too-large' });
  }

  const bytes = await catchAsError('import.error.readFailed', () =>
    file.readBytes()
  );
  if (bytes.isErr()) return err(bytes.error);
  return parseFileDraft({ fileName: file.name, bytes: bytes.value }, options);
}

async function parseFileDraft(
  file: ExchangeFile,
  { signal, onProgress }: ReadOptions
): AppResult<ImportDraft | string | null> {
  const steps = parseExchangeFileInSteps(file);
  let sliceStartMs = performance.now();
  let step = steps.next();

  while (!step.done) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = performance.now();
    }
    if (signal.aborted) return ok(null);
    step = steps.next();
  }

  if (step.value.isOk()) return ok({ ...EMPTY_DRAFT, ...step.value.value });

  const { code, lineNumber = 0 } = step.value.error;
  const savedMessage =
    code === 'unknown-format' ? decodeSavedMessage(file) : null;
  return savedMessage
    ? ok(savedMessage)
    : err({ textKey: `import.error.${code}`, values: { lineNumber } });
}

/** Returns the text of a message that was saved as a file, or `null`. */
function decodeSavedMessage({ bytes }: ExchangeFile): string | null {
  if (bytes.length > MAX_SHARE_TEXT_LENGTH) return null;

  const text = new TextDecoder().decode(bytes);
  const draft = parseTextDraft(text).unwrapOr(null);
  return draft && !isDraftEmpty({ ...draft, skippedLines: [] }) ? text : null;
}
