import {
  type ExchangeFile,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
  MAX_SHARE_TEXT_LENGTH,
  parseExchangeFileInSteps,
} from '@northing/formats';
import { err, ok } from 'neverthrow';

import { type AppResult, catchAsError } from '@/core/errors/app-error';

import {
  EMPTY_DRAFT,
  type ImportDraft,
  isDraftEmpty,
  parseTextDraft,
} from './import-draft';
import type { IncomingFile } from './import-reader';

/** A timer costs a frame, so parsing yields only after this much work. */
const TIME_SLICE_MS = 100;

interface ReadOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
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
