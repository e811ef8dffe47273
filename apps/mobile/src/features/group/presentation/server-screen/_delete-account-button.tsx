import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import type { Session } from '@/features/account/domain/session';

import { useGroupFeature } from '../group-context';

export function DeleteAccountButton({
  session,
}: {
  readonly session: Session;
}): ReactNode {
  const { toasts } = useCore();
  const { deleteAccount } = useGroupFeature();

  return (
    <ConfirmedAction
      button={{ variant: 'plainDestructive', label: t('account.delete') }}
      dialog={{
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage', { email: session.account.email }),
        confirmLabel: t('account.deleteConfirm'),
        isDestructive: true,
      }}
      run={() => deleteAccount(session)}
      onSuccess={() => toasts.showMessage(t('account.deleted'))}
    />
  );
}
