import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useLocationState } from '@/features/location/presentation/location-context';

import {
  useNotificationsFeature,
  useNotificationsState,
} from './notifications-context';

/**
 * Gives the reason for notifications once, when work that continues with the
 * screen off has started. That work does not wait for the answer.
 */
export function NotificationPrompt(): ReactNode {
  const { toasts } = useCore();
  const { requestPermission, dismissPrompt } = useNotificationsFeature();
  const canPrompt = useNotificationsState(
    ({ status, isPromptAnswered }) => status === 'denied' && !isPromptAnswered
  );
  // A user who has raised an emergency is not interrupted.
  const isNeeded = useLocationState(
    ({ backgroundSubscribers: subscribers }) =>
      subscribers.length > 0 && !subscribers.includes('emergency')
  );
  if (!canPrompt || !isNeeded) return null;

  return (
    <ConfirmDialog
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
      confirmLabel={t('permission.continue')}
      cancelLabel={t('notifications.prompt.decline')}
      onConfirm={() => toasts.reportFailure(requestPermission())}
      onClose={() => toasts.reportFailure(dismissPrompt())}
    />
  );
}
