import { useCore } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import type { EditStep } from '../domain/edit-history';
import { useEditor } from './editor-context';

interface Undo {
  readonly undoStep: (step: EditStep) => void;
  /** Shows `message` with a button that undoes `step`. */
  readonly offerUndo: (message: string, step: EditStep) => void;
}

export function useUndo(): Undo {
  const { toasts } = useCore();
  const { history } = useEditor();

  function undoStep(step: EditStep): void {
    toasts.showMessage(
      t(history.undoStep(step) ? 'plan.undone' : 'plan.undoConflict')
    );
  }
  return {
    undoStep,
    offerUndo: (message, step) =>
      toasts.showMessage(message, {
        label: t('common.undo'),
        onClick: () => undoStep(step),
      }),
  };
}
