import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';

import { useIsSharing } from '../group-context';
import { useSetSharing } from './_use-set-sharing';

interface SharingPromptProps {
  readonly groupName: string;
  readonly onClose: () => void;
}

export function SharingPrompt({
  groupName,
  onClose,
}: SharingPromptProps): ReactNode {
  const isSharing = useIsSharing();
  const setSharing = useSetSharing();
  if (isSharing) return null;

  return (
    <ConfirmDialog
      title={t('group.sharePrompt.title')}
      message={t('group.sharePrompt.message', { name: groupName })}
      confirmLabel={t('group.sharePrompt.confirm')}
      cancelLabel={t('group.sharePrompt.decline')}
      onConfirm={() => setSharing(true)}
      onClose={onClose}
    />
  );
}
