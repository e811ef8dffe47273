import { t } from '@/core/i18n/translate';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import {
  useFreshFix,
  useLocationState,
} from '@/features/location/presentation/location-context';
import { useNotificationsState } from '@/features/notifications/presentation/notifications-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';
import { useOfflineMapsState } from '@/features/offline-maps/presentation/offline-maps-context';

import {
  evaluateChecks,
  type ReadinessCheck,
  summarizeChecks,
} from '../domain/readiness-checks';
import { useReadinessFeature } from './readiness-context';

/** The system sends no event when one of these settings changes. */
const POLL_INTERVAL_MS = 2000;

type Readiness =
  | { readonly status: 'loading' | 'error' }
  | { readonly status: 'loaded'; readonly checks: readonly ReadinessCheck[] };

export function useReadiness(): Readiness {
  const { readDeviceStatus } = useReadinessFeature();
  const { data: deviceStatus, isError } = useResultQuery({
    queryKey: ['device-status'],
    load: readDeviceStatus,
    refetchIntervalMs: POLL_INTERVAL_MS,
  });
  const appStatus = {
    access: useLocationState((state) => state.access) ?? 'undetermined',
    hasBackgroundFailure: useLocationState(
      (state) => state.hasBackgroundFailure
    ),
    hasNotificationPermission: useNotificationsState(
      (state) => state.status === 'granted'
    ),
    position: useFreshFix(),
    maps: useOfflineMapsState((state) => state.maps),
    pendingCount: useObjectsState((state) => state.pendingById.size),
  };

  if (isError) return { status: 'error' };
  if (deviceStatus === undefined) return { status: 'loading' };
  return {
    status: 'loaded',
    checks: evaluateChecks({ ...deviceStatus, ...appStatus }),
  };
}

/** Returns the status line of the menu item. */
export function useReadinessStatus(): string {
  const readiness = useReadiness();
  if (readiness.status !== 'loaded') return t('readiness.menuStatus');
  return summarizeChecks(readiness.checks).title;
}
