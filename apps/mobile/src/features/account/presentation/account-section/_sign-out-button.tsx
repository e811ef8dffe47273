import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import { useAccountFeature } from '../account-context';

export function SignOutButton(): ReactNode {
  const { toasts } = useCore();
  const { signOut } = useAccountFeature();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={() => toasts.reportFailure(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
