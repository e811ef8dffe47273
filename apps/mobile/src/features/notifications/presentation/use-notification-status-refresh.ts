import { useEffect } from 'react';

import { useCore } from '@/core/core-context';
import { useIsForeground } from '@/core/use-is-foreground';

import { useNotificationsFeature } from './notifications-context';

/** Reads the status whenever the app appears, as after the system's settings. */
export function useNotificationStatusRefresh(): void {
  const { toasts } = useCore();
  const { refreshStatus } = useNotificationsFeature();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) toasts.reportFailure(refreshStatus());
  }, [isForeground, refreshStatus, toasts]);
}
