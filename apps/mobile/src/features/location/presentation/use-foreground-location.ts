import { useEffect } from 'react';

import { useCore } from '@/core/core-context';
import { useIsForeground } from '@/core/use-is-foreground';

import { useLocationFeature } from './location-context';

/**
 * Android's quick settings switch location without an app state change. A poll
 * also restarts a subscription that an error has ended.
 */
const ACCESS_POLL_INTERVAL_MS = 5000;

/** Keeps the GPS and the compass running while the app is visible. */
export function useForegroundLocation(): void {
  const { toasts } = useCore();
  const { setForeground, refreshAccess } = useLocationFeature();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    toasts.reportFailure(setForeground(true));
    // A failed poll repeats the failure above, so it gets no second toast.
    const timer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void setForeground(false);
    };
  }, [isForeground, setForeground, refreshAccess, toasts]);
}
