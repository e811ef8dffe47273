import { containsSmsPart } from '@northing/formats';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '@/core/errors/app-error';

import {
  EMPTY_DRAFT,
  isDraftEmpty,
  isMessageIncomplete,
  parseTextDraft,
} from './import-draft';
import { buildPreview, type ImportPreview } from './import-preview';
import type { IncomingFile } from './import-reader';
import { readFileDraft } from './read-file-draft';
import {
  type ImportTargets,
  writeImport,
  type WrittenImport,
} from './write-import';

type ImportStep =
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

export interface ImportStore {
  readonly store: StoreApi<ImportState>;
  readonly setFieldText: (fieldText: string) => void;
  readonly previewText: (text: string) => Promise<void>;
  readonly previewFile: (file: IncomingFile) => Promise<void>;
  readonly showError: (error: AppError) => void;
  readonly requestNextPart: () => void;
  readonly discardIncompleteMessage: () => void;
  /** Stops reading or drops the preview. Keeps the text of the field. */
  readonly rejectImport: () => void;
  readonly acceptImport: (preview: ImportPreview) => AppResult<WrittenImport>;
}

const INPUT_STEP: ImportStep = { status: 'input', error: null };

export function createImportStore(targets: ImportTargets): ImportStore {
  const store = createStore<ImportState>(() => ({
    step: INPUT_STEP,
    fieldText: '',
    incompleteMessage: null,
  }));
  const setStep = (step: ImportStep) => store.setState({ step });
  const showError = (error: AppError) => setStep({ status: 'input', error });
  const discardIncompleteMessage = () =>
    store.setState({ incompleteMessage: null });
  let readController = new AbortController();

  /** Aborts the running read, and returns the signal for the next one. */
  function restartRead(): AbortSignal {
    readController.abort();
    readController = new AbortController();
    return readController.signal;
  }

  async function previewText(newText: string): Promise<void> {
    const signal = restartRead();
    const { incompleteMessage } = store.getState();
    const isNextPart = incompleteMessage !== null && containsSmsPart(newText);
    // `newText` is first, so that the numbers of its skipped lines are right.
    const text = isNextPart ? `${newText}\n${incompleteMessage.text}` : newText;

    const draft = parseTextDraft(text);
    if (draft.isErr()) return showError(draft.error);

    const step = await buildPreviewStep(
      { draft: draft.value, fileName: null },
      targets
    );
    if (signal.aborted) return;
    setStep(step);

    const { missingParts } = draft.value;
    if (missingParts.length > 0) {
      store.setState({ incompleteMessage: { text, missingParts } });
    } else if (isNextPart) {
      discardIncompleteMessage();
    }
  }

  async function previewFile(file: IncomingFile): Promise<void> {
    const signal = restartRead();
    const onProgress = (fraction: number) => {
      const percent = Math.floor(fraction * 100);
      if (!signal.aborted)
        setStep({ status: 'reading', fileName: file.name, percent });
    };

    onProgress(0);
    const result = await readFileDraft(file, { signal, onProgress });
    if (signal.aborted) return;

    if (result.isErr()) {
      showError(result.error);
    } else if (typeof result.value === 'string') {
      await previewText(result.value);
    } else if (result.value !== null) {
      const step = await buildPreviewStep(
        { draft: result.value, fileName: file.name },
        targets
      );
      if (!signal.aborted) setStep(step);
    }
  }

  async function acceptImport(
    preview: ImportPreview
  ): AppResult<WrittenImport> {
    const signal = restartRead();
    setStep({ status: 'saving' });
    const result = await writeImport(preview, targets);
    // Another app may have opened a file during the write.
    if (signal.aborted) return result;

    if (result.isErr()) {
      setStep({ status: 'preview', preview });
      return result;
    }

    if (isMessageIncomplete(preview.draft)) discardIncompleteMessage();
    if (preview.fileName === null) store.setState({ fieldText: '' });
    setStep(buildAcceptedStep(preview));
    return result;
  }

  function rejectImport(): void {
    readController.abort();
    const { step } = store.getState();
    if (step.status === 'preview' && isMessageIncomplete(step.preview.draft)) {
      discardIncompleteMessage();
    }
    setStep(INPUT_STEP);
  }

  return {
    store,
    previewText,
    previewFile,
    acceptImport,
    showError,
    rejectImport,
    discardIncompleteMessage,
    setFieldText: (fieldText) =>
      store.setState({ fieldText, step: INPUT_STEP }),
    requestNextPart: () => store.setState({ fieldText: '', step: INPUT_STEP }),
  };
}

async function buildPreviewStep(
  source: Omit<ImportPreview, 'sameNameTracks'>,
  { tracks }: ImportTargets
): Promise<ImportStep> {
  const preview = await buildPreview(source, tracks);
  return preview.isOk()
    ? { status: 'preview', preview: preview.value }
    : { status: 'input', error: preview.error };
}

/** Accepting writes no position, so positions remain to be saved or relayed. */
function buildAcceptedStep(preview: ImportPreview): ImportStep {
  const draft = { ...EMPTY_DRAFT, positions: preview.draft.positions };
  return isDraftEmpty(draft)
    ? INPUT_STEP
    : { status: 'preview', preview: { ...preview, draft } };
}
