import type { ReactNode } from 'react';

import { Button } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { reloadConsole } from './reload-console';

export function DeleteAccountButton({
  email,
}: {
  readonly email: string;
}): ReactNode {
  const { mutate, isPending } = useApiMutation({
    call: (api) => api.deleteAccount(),
    onSuccess: reloadConsole,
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
