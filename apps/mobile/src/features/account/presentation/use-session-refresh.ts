import { router } from 'expo-router';
import { useEffect } from 'react';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useIsForeground } from '@/core/use-is-foreground';

import { useAccountFeature, useWasSessionRevoked } from './account-context';

/** Reloads the session when the app appears, and offers sign-in after a 401. */
export function useSessionRefresh(): void {
  const { toasts } = useCore();
  const { restoreSession, refreshAccount } = useAccountFeature();
  const isForeground = useIsForeground();
  const wasRevoked = useWasSessionRevoked();

  useEffect(() => {
    if (!isForeground) return;
    toasts.reportFailure(restoreSession());
    // Without coverage the stored account stays in use.
    void refreshAccount();
  }, [isForeground, restoreSession, refreshAccount, toasts]);

  useEffect(() => {
    if (!wasRevoked) return;
    toasts.showError(
      { textKey: 'serverError.unauthorized' },
      { label: t('account.signIn'), onPress: () => router.navigate('/server') }
    );
  }, [wasRevoked, toasts]);
}
