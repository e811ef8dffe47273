import { LogOutIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../../../core/components/button';
import { ConfirmedAction } from '../../../core/components/confirm-dialog';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { useConsoleReset } from './use-console-reset';

interface SignOutButtonProps {
  readonly userId: string;
  /** Signing out erases them, so it needs a confirmation. */
  readonly hasUnsentChanges?: boolean;
}

export function SignOutButton({
  userId,
  hasUnsentChanges = false,
}: SignOutButtonProps): ReactNode {
  const { mutate, isPending } = useApiMutation({
    call: (api) => api.signOut(),
    onSuccess: useConsoleReset(userId),
  });

  return (
    <ConfirmedAction
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOutConfirm')}
      onConfirm={mutate}
    >
      {(openDialog) => (
        <Button
          variant="plain"
          icon={LogOutIcon}
          label={t('account.signOut')}
          isPending={isPending}
          onClick={hasUnsentChanges ? openDialog : () => mutate()}
        />
      )}
    </ConfirmedAction>
  );
}
