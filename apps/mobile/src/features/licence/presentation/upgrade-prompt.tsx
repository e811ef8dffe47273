import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

export function UpgradePrompt(): ReactNode {
  const { store, dismissUpgradePrompt } = useCore().toasts;
  const upgradeReason = useStore(store, (state) => state.upgradeReason);
  if (upgradeReason === null) return null;

  return (
    <ConfirmDialog
      title={t('licence.upgrade.title')}
      message={upgradeReason}
      confirmLabel={t('licence.upgrade.confirm')}
      cancelLabel={t('licence.upgrade.decline')}
      onConfirm={() => router.navigate('/buy-features')}
      onClose={dismissUpgradePrompt}
    />
  );
}
