import { router } from 'expo-router';

import { useCore } from '@/core/core-context';
import { catchAsError } from '@/core/errors/app-error';
import {
  useLocationFeature,
  useLocationState,
} from '@/features/location/presentation/location-context';
import { openLocationSettings } from '@/features/location/presentation/open-location-settings';
import { useNotificationsFeature } from '@/features/notifications/presentation/notifications-context';

import type { Remedy } from '../../domain/readiness-checks';
import { useReadinessFeature } from '../readiness-context';

export function useRemedies(): Record<Remedy, () => void> {
  const { reportFailure } = useCore().toasts;
  const { powerMonitor } = useReadinessFeature();
  const { requestPermission } = useNotificationsFeature();
  const { requestAccess, refreshAccess } = useLocationFeature();
  const access = useLocationState((state) => state.access);

  function runSystemCall(call: () => Promise<void>): void {
    reportFailure(catchAsError('error.unexpected', call));
  }

  return {
    'request-location': () => reportFailure(requestAccess()),
    'open-location-settings': () => reportFailure(openLocationSettings(access)),
    'restart-updates': () => reportFailure(refreshAccess()),
    'open-power-saving-settings': () =>
      runSystemCall(() => powerMonitor.openPowerSavingSettings()),
    'open-optimization-settings': () =>
      runSystemCall(() => powerMonitor.openOptimizationSettings()),
    'request-notifications': () => reportFailure(requestPermission()),
    'open-offline-maps': () => router.navigate('/offline-maps'),
    'open-map': () => router.dismissTo('/'),
    'open-server': () => router.navigate('/server'),
  };
}
