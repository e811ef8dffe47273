import { containsSmsPart } from '@northing/formats';
import type { StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

import { parseTextDraft } from './import-draft';
import { buildPreview, type ImportPreview } from './import-preview';
import type { IncomingFile } from './import-reader';
import type { ImportState, ImportStep } from './import-state';
import { readFileDraft } from './read-file-draft';
import type { ImportTargets } from './write-import';

export interface ImportPreviewer {
  readonly previewText: (text: string) => Promise<void>;
  readonly previewFile: (file: IncomingFile) => Promise<void>;
}

interface PreviewerDependencies {
  readonly store: StoreApi<ImportState>;
  readonly targets: ImportTargets;
  readonly restartRead: () => AbortSignal;
  readonly showError: (error: AppError) => void;
}

export function createImportPreviewer({
  store,
  targets,
  restartRead,
  showError,
}: PreviewerDependencies): ImportPreviewer {
  const setStep = (step: ImportStep) => store.setState({ step });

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
      store.setState({ incompleteMessage: null });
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

  return { previewText, previewFile };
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
