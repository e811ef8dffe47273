import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Divider } from '@/core/components/divider';
import { Notice } from '@/core/components/notice';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import {
  useNotificationsFeature,
  useNotificationsState,
} from '@/features/notifications/presentation/notifications-context';

import { useIsSharing } from '../group-context';

/** Names whatever would keep an emergency alert from reaching the user. */
export function AlertNotices(): ReactNode {
  const { toasts } = useCore();
  const { requestPermission } = useNotificationsFeature();
  const isSharing = useIsSharing();
  const isPermissionMissing = useNotificationsState(
    ({ status }) => status !== null && status !== 'granted'
  );

  return (
    <>
      {!isSharing && (
        <>
          <Divider />
          <Notice
            icon={Bell}
            color="secondaryText"
            message={t('emergency.lockedPhone')}
          />
        </>
      )}
      {isPermissionMissing && (
        <>
          <Divider />
          <Notice
            icon={BellOff}
            color="warning"
            message={t('emergency.notificationsOff')}
            action={{
              label: t('emergency.allowNotifications'),
              onPress: () => toasts.reportFailure(requestPermission()),
            }}
          />
        </>
      )}
    </>
  );
}
