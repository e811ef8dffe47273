import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';

import { useIsSharing } from '../group-context';
import { useSetSharing } from './_use-set-sharing';

/** Asks a new member to share. The `joined` parameter opens it. */
export function SharingPrompt({
  groupName,
}: {
  readonly groupName: string;
}): ReactNode {
  const { joined } = useLocalSearchParams<{ joined?: string }>();
  const isSharing = useIsSharing();
  const setSharing = useSetSharing();
  if (joined === undefined || isSharing) return null;

  return (
    <ConfirmDialog
      title={t('group.sharePrompt.title')}
      message={t('group.sharePrompt.message', { name: groupName })}
      confirmLabel={t('group.sharePrompt.confirm')}
      cancelLabel={t('group.sharePrompt.decline')}
      onConfirm={() => setSharing(true)}
      onClose={() => router.setParams({ joined: undefined })}
    />
  );
}
