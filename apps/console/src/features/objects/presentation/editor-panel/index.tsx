import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../../../core/components/confirm-dialog';
import { t } from '../../../../core/i18n/translate';
import { useEditor } from '../editor-context';
import { DraftForm } from './_draft-form';

export function EditorPanel(): ReactNode {
  const editor = useEditor();
  const { draft, replacement } = useStore(editor.store);
  if (draft === null) return null;

  return (
    <>
      <DraftForm key={draft.object.id} draft={draft} />
      {replacement && (
        <ConfirmDialog
          title={t('objects.discard.title')}
          message={t('objects.discard.message')}
          confirmLabel={t('objects.discard.confirm')}
          cancelLabel={t('objects.discard.cancel')}
          onConfirm={() => editor.store.setState(replacement)}
          onClose={() => editor.store.setState({ replacement: null })}
        />
      )}
    </>
  );
}
