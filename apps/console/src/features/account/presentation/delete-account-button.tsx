import type { Account } from '@northing/protocol';
import type { ReactNode } from 'react';

import { Button } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useConsoleReset } from './use-console-reset';

export function DeleteAccountButton({
  userId,
  email,
}: Pick<Account, 'userId' | 'email'>): ReactNode {
  const { mutate, isPending } = useApiMutation({
    call: (api) => api.deleteAccount(),
    onSuccess: useConsoleReset(userId),
  });

  return (
    <ConfirmedAction
      title={t('profile.deleteTitle')}
      message={t('profile.deleteMessage', { email })}
      confirmLabel={t('profile.deleteConfirm')}
      onConfirm={mutate}
    >
      {(openDialog) => (
        <Button
          variant="plain"
          label={t('profile.delete')}
          isPending={isPending}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}
