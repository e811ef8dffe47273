import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useGroupFeature } from '../group-context';

interface SharingPromptProps {
  readonly groupName: string;
  readonly onClose: () => void;
}

export function SharingPrompt({
  groupName,
  onClose,
}: SharingPromptProps): ReactNode {
  const { toasts } = useCore();
  const { setSharing } = useGroupFeature();
  return (
    <ConfirmDialog
      title={t('group.sharePrompt.title')}
      message={t('group.sharePrompt.message', { name: groupName })}
      confirmLabel={t('group.sharePrompt.confirm')}
      cancelLabel={t('group.sharePrompt.decline')}
      onConfirm={() => toasts.reportFailure(setSharing(true))}
      onClose={onClose}
    />
  );
}
