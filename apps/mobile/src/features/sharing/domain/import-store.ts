import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '@/core/errors/app-error';

import { EMPTY_DRAFT, isDraftEmpty, isMessageIncomplete } from './import-draft';
import type { ImportPreview } from './import-preview';
import {
  createImportPreviewer,
  type ImportPreviewer,
} from './import-previewer';
import type { ImportState, ImportStep } from './import-state';
import {
  type ImportTargets,
  writeImport,
  type WrittenImport,
} from './write-import';

export interface ImportStore extends ImportPreviewer {
  readonly store: StoreApi<ImportState>;
  readonly setFieldText: (fieldText: string) => void;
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
    ...createImportPreviewer({ store, targets, restartRead, showError }),
    store,
    acceptImport,
    showError,
    rejectImport,
    discardIncompleteMessage,
    setFieldText: (fieldText) =>
      store.setState({ fieldText, step: INPUT_STEP }),
    requestNextPart: () => store.setState({ fieldText: '', step: INPUT_STEP }),
  };
}

/** Accepting writes no position, so positions remain to be saved or relayed. */
function buildAcceptedStep(preview: ImportPreview): ImportStep {
  const draft = { ...EMPTY_DRAFT, positions: preview.draft.positions };
  return isDraftEmpty(draft)
    ? INPUT_STEP
    : { status: 'preview', preview: { ...preview, draft } };
}
