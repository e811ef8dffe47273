import type { MapObject } from '@northing/protocol';
import { Trash2Icon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../../core/components/button';
import { ConfirmDialog } from '../../../../core/components/confirm-dialog';
import { t } from '../../../../core/i18n/translate';
import { useShortcut } from '../../../../core/use-shortcut';
import { useEditor } from '../editor-context';
import { useUndo } from '../use-undo';

export function DeleteObjectButton({
  object,
}: {
  readonly object: MapObject;
}): ReactNode {
  const editor = useEditor();
  const { offerUndo } = useUndo();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = object;
  useShortcut('delete, backspace', { run: () => setIsConfirming(true) });

  return (
    <>
      <IconButton
        variant="danger"
        icon={Trash2Icon}
        label={t('objects.action.deleteNamed', { name })}
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('objects.groupDeletion.title', { name })}
          message={t('objects.groupDeletion.message')}
          confirmLabel={t('objects.groupDeletion.confirm')}
          onConfirm={() =>
            offerUndo(
              t('objects.deleted', { name }),
              editor.deleteObject(object)
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
