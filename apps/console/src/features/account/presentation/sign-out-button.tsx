import { LogOutIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../../../core/components/button';
import { t } from '../../../core/i18n/translate';
import { useApiMutation } from '../../../core/server-calls/use-api-mutation';
import { reloadConsole } from './reload-console';

export function SignOutButton(): ReactNode {
  const { mutate, isPending } = useApiMutation({
    call: (api) => api.signOut(),
    onSuccess: reloadConsole,
  });
  return (
    <Button
      variant="plain"
      icon={LogOutIcon}
      label={t('account.signOut')}
      isPending={isPending}
      onClick={() => mutate()}
    />
  );
}
