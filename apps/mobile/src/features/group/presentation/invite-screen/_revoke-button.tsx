import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useAccountFeature } from '@/features/account/presentation/account-context';

export function RevokeButton(): ReactNode {
  const { toasts } = useCore();
  const { callServer } = useAccountFeature();

  return (
    <ConfirmedAction
      button={{ variant: 'plainDestructive', label: t('group.revoke') }}
      dialog={{
        title: t('group.revokeTitle'),
        message: t('group.revokeMessage'),
        confirmLabel: t('group.revokeConfirm'),
        isDestructive: true,
      }}
      run={() => callServer((api) => api.revokeInvites())}
      onSuccess={() => {
        router.dismissTo('/group');
        toasts.showMessage(t('group.revoked'));
      }}
    />
  );
}
