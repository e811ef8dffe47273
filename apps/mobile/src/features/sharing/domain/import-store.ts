import { normalizeText } from '@northing/formats';
import { err, ok, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '@/core/errors/app-error';

import {
  EMPTY_DRAFT,
  type ImportDraft,
  isDraftEmpty,
  parseTextDraft,
  readFileDraft,
} from './import-draft';
import type { IncomingFile } from './import-reader';
import { loadTracks } from './load-tracks';
import {
  type ImportPreview,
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

/** The SMS parts so far, to which the next text is added. */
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
  /** Stops reading or drops the preview. Keeps the text of the field. */
  readonly rejectImport: () => void;
  readonly acceptImport: (preview: ImportPreview) => AppResult<WrittenImport>;
}

const INPUT_STEP: ImportStep = { status: 'input', error: null };
const INITIAL_STATE = {
  step: INPUT_STEP,
  fieldText: '',
  incompleteMessage: null,
};

export function createImportStore(targets: ImportTargets): ImportStore {
  const store = createStore<ImportState>(() => INITIAL_STATE);
  const setStep = (step: ImportStep) => store.setState({ step });
  let readController = new AbortController();

  /** Aborts the running read, and returns the signal for the next one. */
  function restartRead(): AbortSignal {
    readController.abort();
    readController = new AbortController();
    return readController.signal;
  }

  async function buildStep(
    result: Result<ImportDraft, AppError>,
    fileName: string | null
  ): Promise<ImportStep> {
    if (result.isErr()) return { status: 'input', error: result.error };

    const preview = await buildPreview(
      { draft: result.value, fileName },
      targets
    );
    return preview.isOk()
      ? { status: 'preview', preview: preview.value }
      : { status: 'input', error: preview.error };
  }

  async function previewText(newText: string): Promise<void> {
    const signal = restartRead();
    const { incompleteMessage } = store.getState();
    const text = incompleteMessage
      ? `${newText}\n${incompleteMessage.text}`
      : newText;

    const step = await buildStep(parseTextDraft(text), null);
    if (signal.aborted) return;
    setStep(step);
    if (step.status !== 'preview') return;

    const { missingParts } = step.preview.draft;
    store.setState({
      incompleteMessage:
        missingParts.length > 0 ? { text, missingParts } : null,
    });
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
      setStep({ status: 'input', error: result.error });
    } else if (typeof result.value === 'string') {
      await previewText(result.value);
    } else if (result.value !== null) {
      const step = await buildStep(ok(result.value), file.name);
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

    if (result.isOk() && preview.fileName === null)
      store.setState(INITIAL_STATE);
    setStep(
      result.isOk()
        ? buildAcceptedStep(preview)
        : { status: 'preview', preview }
    );
    return result;
  }

  return {
    store,
    previewText,
    previewFile,
    acceptImport,
    setFieldText: (fieldText) =>
      store.setState({ fieldText, step: INPUT_STEP }),
    showError: (error) => setStep({ status: 'input', error }),
    requestNextPart: () => store.setState({ fieldText: '', step: INPUT_STEP }),
    rejectImport: () => {
      readController.abort();
      store.setState({ step: INPUT_STEP, incompleteMessage: null });
    },
  };
}

/** Accepting writes no position, so positions remain to be saved or relayed. */
function buildAcceptedStep(preview: ImportPreview): ImportStep {
  const draft = { ...EMPTY_DRAFT, positions: preview.draft.positions };
  return isDraftEmpty(draft)
    ? INPUT_STEP
    : { status: 'preview', preview: { ...preview, draft } };
}

async function buildPreview(
  { draft, fileName }: Omit<ImportPreview, 'sameNameTracks'>,
  { tracks }: ImportTargets
): AppResult<ImportPreview> {
  if (isDraftEmpty(draft)) return err({ textKey: 'import.error.nothingFound' });

  const names = new Set(draft.tracks.map(({ name }) => normalizeText(name)));
  const summaries = [...tracks.store.getState().tracksById.values()].filter(
    ({ name }) => names.has(normalizeText(name))
  );
  const loaded = await loadTracks(summaries, tracks);
  return loaded.map((sameNameTracks) => ({ draft, fileName, sameNameTracks }));
}
