import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Divider } from '@/core/components/divider';
import { Notice } from '@/core/components/notice';
import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useIsForeground } from '@/core/use-is-foreground';

import { useGroupFeature, useIsSharing } from '../group-context';

/** Names whatever would keep an emergency alert from reaching the user. */
export function AlertNotices(): ReactNode {
  const { emergencyNotifier } = useGroupFeature();
  const isSharing = useIsSharing();
  // Returning from the system's settings reads the permission again.
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ['notification-permission', isSharing],
    queryFn: () => emergencyNotifier.hasPermission(),
    enabled: useIsForeground(),
  });
  const { submit: requestPermission } = useResultMutation({
    run: () =>
      catchAsError('error.unexpected', async () => {
        if (await emergencyNotifier.requestPermission()) await refetch();
        else await openSettings();
      }),
  });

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
      {isPermitted === false && (
        <>
          <Divider />
          <Notice
            icon={BellOff}
            color="warning"
            message={t('emergency.notificationsOff')}
            action={{
              label: t('emergency.allowNotifications'),
              onPress: requestPermission,
            }}
          />
        </>
      )}
    </>
  );
}
