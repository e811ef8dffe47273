import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';

/** While it is mounted, leaving the screen needs a confirmation. */
export function DiscardGuard(): ReactNode {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setAction(data.action));
  if (action === null) return null;

  return (
    <ConfirmDialog
      isDestructive
      title={t('tracker.discard.title')}
      message={t('tracker.discard.message')}
      confirmLabel={t('tracker.discard.confirm')}
      cancelLabel={t('tracker.discard.cancel')}
      onConfirm={() => navigation.dispatch(action)}
      onClose={() => setAction(null)}
    />
  );
}
