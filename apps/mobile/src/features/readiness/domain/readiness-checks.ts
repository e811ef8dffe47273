import { formatByteSize } from '@northing/formats';
import { isInsideBounds, type LatLon } from '@northing/geo';

import { formatCount, t } from '@/core/i18n/translate';
import type { LocationAccess } from '@/features/location/domain/location-provider';
import type { OfflineMap } from '@/features/offline-maps/domain/offline-map';

import type { PowerStatus } from './power-monitor';

/** Android starts to refuse background work at about this level. */
const MIN_FREE_BYTES = 500_000_000;

export interface DeviceStatus extends PowerStatus {
  readonly hasLoadedMapOnline: boolean;
  readonly freeBytes: number;
}

interface ReadinessInput extends DeviceStatus {
  readonly access: LocationAccess;
  readonly hasBackgroundFailure: boolean;
  readonly hasNotificationPermission: boolean;
  /** `null` without a fresh fix. */
  readonly position: LatLon | null;
  readonly maps: readonly OfflineMap[];
  readonly pendingCount: number;
}

export type Remedy =
  | 'request-location'
  | 'open-location-settings'
  | 'restart-updates'
  | 'open-power-saving-settings'
  | 'open-optimization-settings'
  | 'request-notifications'
  | 'open-offline-maps'
  | 'open-map'
  | 'open-server';

interface CheckOutcome {
  /** `unknown` if the check depends on a position or on another check. */
  readonly status: 'passed' | 'failed' | 'unknown';
  readonly message: string;
  readonly remedy?: Remedy;
}

export interface ReadinessCheck extends CheckOutcome {
  readonly title: string;
}

/** Each returns `null` if it does not apply to the platform. */
const CHECKS = [
  ['location', checkLocation],
  ['background', checkBackgroundUpdates],
  ['battery', checkBatteryOptimization],
  ['notifications', checkNotifications],
  ['offlineMap', checkOfflineMap],
  ['mapLoad', checkMapLoad],
  ['storage', checkStorage],
  ['pending', checkPendingItems],
] as const;

export function evaluateChecks(input: ReadinessInput): ReadinessCheck[] {
  return CHECKS.flatMap(([id, runCheck]) => {
    const outcome = runCheck(input);
    return outcome ? { ...outcome, title: t(`readiness.${id}.title`) } : [];
  });
}

/** Returns the overall result, which has the worst status of `checks`. */
export function summarizeChecks(
  checks: readonly ReadinessCheck[]
): ReadinessCheck {
  const failedCount = checks.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) {
    return {
      status: 'failed',
      title: formatCount('readiness.failedCount', failedCount),
      message: t('readiness.failed.message'),
    };
  }
  const isComplete = checks.every(({ status }) => status === 'passed');
  const status = isComplete ? 'passed' : 'unknown';
  return {
    status,
    title: t(`readiness.${status}.title`),
    message: t(`readiness.${status}.message`),
  };
}

function passCheck(message: string): CheckOutcome {
  return { status: 'passed', message };
}

function failCheck(message: string, remedy: Remedy): CheckOutcome {
  return { status: 'failed', message, remedy };
}

function checkLocation({ access }: ReadinessInput): CheckOutcome {
  const message = t(`readiness.location.${access}`);
  if (access === 'granted') return passCheck(message);
  return failCheck(
    message,
    access === 'undetermined' ? 'request-location' : 'open-location-settings'
  );
}

function checkBackgroundUpdates(input: ReadinessInput): CheckOutcome {
  if (input.isPowerSaving) {
    return failCheck(
      t('readiness.background.powerSaving'),
      'open-power-saving-settings'
    );
  }
  if (input.access !== 'granted') {
    return { status: 'unknown', message: t('readiness.background.unknown') };
  }
  return input.hasBackgroundFailure
    ? failCheck(t('readiness.background.failed'), 'restart-updates')
    : passCheck(t('readiness.background.passed'));
}

function checkBatteryOptimization({
  isBatteryOptimized,
}: ReadinessInput): CheckOutcome | null {
  if (isBatteryOptimized === null) return null;
  return isBatteryOptimized
    ? failCheck(t('readiness.battery.failed'), 'open-optimization-settings')
    : passCheck(t('readiness.battery.passed'));
}

function checkNotifications(input: ReadinessInput): CheckOutcome {
  return input.hasNotificationPermission
    ? passCheck(t('readiness.notifications.passed'))
    : failCheck(t('readiness.notifications.failed'), 'request-notifications');
}

function checkOfflineMap({ maps, position }: ReadinessInput): CheckOutcome {
  if (maps.length === 0) {
    return failCheck(t('readiness.offlineMap.none'), 'open-offline-maps');
  }
  if (position === null) {
    return { status: 'unknown', message: t('readiness.offlineMap.unknown') };
  }
  const localMaps = maps.filter(({ bounds }) =>
    isInsideBounds(position, bounds)
  );
  const map = localMaps.find(({ active }) => active) ?? localMaps[0];
  if (map === undefined) {
    return failCheck(t('readiness.offlineMap.outside'), 'open-offline-maps');
  }
  const values = { name: map.name };
  return map.active
    ? passCheck(t('readiness.offlineMap.passed', values))
    : failCheck(
        t('readiness.offlineMap.inactive', values),
        'open-offline-maps'
      );
}

function checkMapLoad({ hasLoadedMapOnline }: ReadinessInput): CheckOutcome {
  return hasLoadedMapOnline
    ? passCheck(t('readiness.mapLoad.passed'))
    : failCheck(t('readiness.mapLoad.failed'), 'open-map');
}

function checkStorage({ freeBytes }: ReadinessInput): CheckOutcome {
  const values = { size: formatByteSize(freeBytes) };
  return freeBytes >= MIN_FREE_BYTES
    ? passCheck(t('readiness.storage.passed', values))
    : failCheck(t('readiness.storage.failed', values), 'open-offline-maps');
}

function checkPendingItems({ pendingCount }: ReadinessInput): CheckOutcome {
  return pendingCount === 0
    ? passCheck(t('readiness.pending.passed'))
    : failCheck(formatCount('readiness.pending', pendingCount), 'open-server');
}
