import { FileUpIcon } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '../../../core/components/empty-state';
import { useCore } from '../../../core/core-context';
import { t } from '../../../core/i18n/translate';
import styles from './exchange.module.css';
import type { ImportInput } from './import-dialog';

interface DropTargetProps {
  readonly onInput: (input: ImportInput) => void;
}

/** Takes a file dropped on the page, and text pasted outside a field. */
export function DropTarget({ onInput }: DropTargetProps): ReactNode {
  const { toasts } = useCore();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    }
    function handleDrop(event: DragEvent): void {
      const [file, ...otherFiles] = event.dataTransfer?.files ?? [];
      setIsDragging(false);
      if (file === undefined) return;
      event.preventDefault();
      if (otherFiles.length > 0) toasts.showError(t('exchange.oneFile'));
      else onInput(file);
    }
    function handlePaste({ target, clipboardData }: ClipboardEvent): void {
      if (target instanceof Element && target.closest('input, textarea'))
        return;
      const input = clipboardData?.files[0] ?? clipboardData?.getData('text');
      if (input) onInput(input);
    }

    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('dragover', handleDragOver, { signal });
    document.addEventListener('dragleave', () => setIsDragging(false), {
      signal,
    });
    document.addEventListener('drop', handleDrop, { signal });
    document.addEventListener('paste', handlePaste, { signal });
    return () => controller.abort();
  }, [onInput, toasts]);

  if (!isDragging) return null;
  return (
    <div className={styles.dropOverlay}>
      <div className="card">
        <EmptyState
          icon={FileUpIcon}
          title={t('exchange.drop')}
          message={t('import.pickFile.hint')}
        />
      </div>
    </div>
  );
}
