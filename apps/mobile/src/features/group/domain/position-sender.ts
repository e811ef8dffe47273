import type { OwnPosition } from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { ServerClock } from '@/core/clock/server-clock';
import type { Toasts } from '@/core/toasts/toasts';
import type { AccountFeature } from '@/features/account/create-account-feature';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import type { SettingsFeature } from '@/features/settings/create-settings-feature';

import type { GroupConnection } from './group-connection';
import type { GroupState } from './group-state';
import { isSharingActive } from './sharing-consent';

/** Resolves with `null` if the level is unknown. */
export type ReadBatteryPercent = () => Promise<number | null>;

interface SenderDependencies {
  readonly store: StoreApi<GroupState>;
  readonly connection: GroupConnection;
  readonly account: AccountFeature;
  readonly location: LocationFeature;
  readonly settings: SettingsFeature;
  readonly clock: Clock;
  readonly serverClock: ServerClock;
  readonly toasts: Toasts;
  readonly readBatteryPercent: ReadBatteryPercent;
}

/**
 * Reports the own position every `sendIntervalSec` while sharing is on. Fixes
 * drive the sending and the reconnection, because timers do not run in
 * Android's background.
 */
export function startPositionSender(dependencies: SenderDependencies): void {
  const { store, connection, location, settings, clock } = dependencies;
  let lastReportedTimeMs = 0;
  let consentTimeMs = 0;

  function isReportDue(fix: Fix): boolean {
    const predatesConsent =
      fix.timeMs < consentTimeMs && !isFixFresh(fix, clock.now());
    if (predatesConsent || !isSharingActive(dependencies)) return false;

    const intervalMs = settings.store.getState().sendIntervalSec * 1000;
    // The difference is negative after the phone's clock is set back.
    return Math.abs(fix.timeMs - lastReportedTimeMs) >= intervalMs;
  }

  async function handleFix(fix: Fix): Promise<void> {
    connection.runDueDeadlines();
    if (!isReportDue(fix)) return;

    lastReportedTimeMs = fix.timeMs;
    const batteryPercent = await dependencies.readBatteryPercent();
    if (!isSharingActive(dependencies)) return;

    const result = await connection.reportPosition({
      ...convertToOwnPosition(fix, dependencies.serverClock.getOffsetMs()),
      batteryPercent,
    });
    if (result.isErr()) dependencies.toasts.showError(result.error);
  }

  location.fixStream.subscribe(handleFix);

  store.subscribe((state, previous) => {
    if (state.sharingConsent === previous.sharingConsent) return;

    lastReportedTimeMs = 0;
    consentTimeMs = clock.now();
    const { fix } = location.store.getState();
    if (fix) void handleFix(fix);
  });
}

export function convertToOwnPosition(
  fix: Fix,
  clockOffsetMs: number
): OwnPosition {
  return {
    lat: fix.lat,
    lon: fix.lon,
    speed: fix.speedMps,
    heading: fix.courseDeg,
    accuracyM: fix.accuracyM,
    at: new Date(fix.timeMs + clockOffsetMs).toISOString(),
  };
}
