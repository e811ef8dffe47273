import type { ReactNode } from 'react';

import { RootNavigator } from '@/core/navigation/root-navigator';
import { useSessionRefresh } from '@/features/account/presentation/use-session-refresh';
import {
  useEmergencyResponses,
  useForegroundReconnect,
} from '@/features/group/presentation/use-group-lifecycle';
import { UpgradePrompt } from '@/features/licence/presentation/upgrade-prompt';
import { LocationAccessPrompt } from '@/features/location/presentation/location-access-prompt';
import { useForegroundLocation } from '@/features/location/presentation/use-foreground-location';
import { NotificationPrompt } from '@/features/notifications/presentation/notification-prompt';
import { useNotificationStatusRefresh } from '@/features/notifications/presentation/use-notification-status-refresh';
import { useReadinessOffer } from '@/features/readiness/presentation/use-readiness-offer';
import { GuidanceWakeLock } from '@/features/routes/presentation/guidance-wake-lock';

/** Puts the map beneath a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  useForegroundLocation();
  useNotificationStatusRefresh();
  useSessionRefresh();
  useForegroundReconnect();
  useEmergencyResponses();
  useReadinessOffer();

  return (
    <>
      <RootNavigator />
      <UpgradePrompt />
      <GuidanceWakeLock />
      <LocationAccessPrompt />
      <NotificationPrompt />
    </>
  );
}
