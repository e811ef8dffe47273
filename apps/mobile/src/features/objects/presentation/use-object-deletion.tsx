import type { MapObject } from '@northing/protocol';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useObjectsFeature } from './objects-context';

interface ObjectDeletion {
  /** Deletes and offers Undo. For a group object it opens `dialog` first. */
  readonly requestDeletion: () => void;
  readonly dialog: ReactNode;
}

export function useObjectDeletion(object: MapObject): ObjectDeletion {
  const { toasts } = useCore();
  const { deleteObject, restoreObject, editor } = useObjectsFeature();
  // An id, because a recycled list row keeps its state for another `object`.
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const { id, name, groupId } = object;

  async function deleteWithUndo(): Promise<void> {
    const result = await deleteObject(object);
    result.match((deletedObject) => {
      const { draft } = editor.store.getState();
      if (draft?.original?.id === id) editor.setDraft(null);
      toasts.showMessage(t('objects.deleted', { name }), {
        label: t('common.undo'),
        onPress: () => toasts.reportFailure(restoreObject(deletedObject)),
      });
    }, toasts.showError);
  }

  return {
    requestDeletion:
      groupId === null ? deleteWithUndo : () => setRequestedId(id),
    dialog: requestedId === id && (
      <ConfirmDialog
        title={t('objects.groupDeletion.title', { name })}
        message={t('objects.groupDeletion.message')}
        confirmLabel={t('objects.groupDeletion.confirm')}
        isDestructive
        onConfirm={deleteWithUndo}
        onClose={() => setRequestedId(null)}
      />
    ),
  };
}
