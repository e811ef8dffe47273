import type { OwnPosition } from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import type { SettingsFeature } from '@/features/settings/create-settings-feature';

import type { GroupConnection } from './group-connection';
import type { GroupState } from './group-state';

interface SenderDependencies {
  readonly store: StoreApi<GroupState>;
  readonly connection: GroupConnection;
  readonly account: AccountFeature;
  readonly location: LocationFeature;
  readonly settings: SettingsFeature;
  readonly clock: Clock;
}

/**
 * Sends the own position every `sendIntervalSec` while sharing is on. Fixes
 * drive the sending, because timers do not run in Android's background.
 */
export function startPositionSender({
  store,
  connection,
  account,
  location,
  settings,
  clock,
}: SenderDependencies): void {
  let lastSentFixTimeMs = 0;

  function sendFix(fix: Fix): void {
    const { sharingGroupId, clockOffsetMs } = store.getState();
    const user = selectAccount(account.store.getState());
    if (user?.group?.id !== sharingGroupId || !isFixFresh(fix, clock.now()))
      return;

    const isSent = connection.sendEvent({
      type: 'position',
      entityId: user.userId,
      ...convertToOwnPosition(fix, clockOffsetMs),
    });
    if (isSent) lastSentFixTimeMs = fix.timeMs;
  }

  location.fixStream.subscribe((fix) => {
    const intervalMs = settings.store.getState().sendIntervalSec * 1000;
    // The difference is negative after the phone's clock is set back.
    if (Math.abs(fix.timeMs - lastSentFixTimeMs) >= intervalMs) sendFix(fix);
  });

  store.subscribe((state, previous) => {
    const { fix } = location.store.getState();
    if (state.connection !== previous.connection) lastSentFixTimeMs = 0;
    if (state.sharingGroupId !== previous.sharingGroupId && fix) sendFix(fix);
  });
}

function convertToOwnPosition(fix: Fix, clockOffsetMs: number): OwnPosition {
  return {
    lat: fix.lat,
    lon: fix.lon,
    speed: fix.speedMps,
    heading: fix.courseDeg,
    accuracyM: fix.accuracyM,
    at: new Date(fix.timeMs + clockOffsetMs).toISOString(),
  };
}
