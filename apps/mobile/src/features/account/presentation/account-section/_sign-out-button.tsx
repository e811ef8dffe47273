import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { ConfirmedAction } from '@/core/components/confirmed-action';
import { t } from '@/core/i18n/translate';

import { useAccountFeature } from '../account-context';

export function SignOutButton(): ReactNode {
  const { signOut } = useAccountFeature();

  return (
    <ConfirmedAction
      button={{ icon: LogOut, label: t('account.signOut') }}
      dialog={{
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        confirmLabel: t('account.signOut'),
      }}
      run={signOut}
    />
  );
}
