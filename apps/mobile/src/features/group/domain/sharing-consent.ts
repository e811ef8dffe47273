import type { StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';
import type { LocationFeature } from '@/features/location/create-location-feature';

import type { GroupConnection } from './group-connection';
import {
  type GroupState,
  hasSharingConsent,
  type SharingConsent,
} from './group-state';

/**
 * The choice holds until the user leaves the group or signs out. After turning
 * it off, no position leaves the phone, not even one that waited for coverage.
 */
export type SetSharing = (isSharing: boolean) => AppResult;

interface ConsentDependencies {
  readonly store: StoreApi<GroupState>;
  readonly storedSharingConsent: StoredValue<SharingConsent | null>;
  readonly connection: GroupConnection;
  readonly account: AccountFeature;
  readonly location: LocationFeature;
  readonly toasts: Toasts;
}

export function isSharingActive({
  store,
  account,
}: Pick<ConsentDependencies, 'store' | 'account'>): boolean {
  return hasSharingConsent(
    store.getState(),
    selectAccount(account.store.getState())
  );
}

/** Holds background location updates for as long as sharing is active. */
export function startSharingConsent(
  dependencies: ConsentDependencies
): SetSharing {
  const { store, account, location, toasts } = dependencies;

  function updateBackgroundHold(): AppResult {
    return isSharingActive(dependencies)
      ? location.holdBackgroundUpdates('position-sharing')
      : location.releaseBackgroundUpdates('position-sharing');
  }

  async function setSharing(isSharing: boolean): AppResult {
    const user = selectAccount(account.store.getState());
    const sharingConsent =
      isSharing && user?.group
        ? { userId: user.userId, groupId: user.group.id }
        : null;
    // Sharing stops at once, even if the write fails.
    store.setState({ sharingConsent });

    const writeResult = await catchAsError('error.saveFailed', async () => {
      await dependencies.storedSharingConsent.write(sharingConsent);
      if (!isSharing) await dependencies.connection.discardUnsentPositions();
    });
    const holdResult = await updateBackgroundHold();
    return writeResult.andThen(() => holdResult);
  }

  account.store.subscribe(({ session }, previous) => {
    if (session === previous.session) return;

    const isInterrupted = session.status === 'signed-out' && session.wasRevoked;
    const hasConsentEnded =
      store.getState().sharingConsent !== null &&
      !isSharingActive(dependencies) &&
      !isInterrupted;
    toasts.reportFailure(
      hasConsentEnded ? setSharing(false) : updateBackgroundHold()
    );
  });
  toasts.reportFailure(updateBackgroundHold());

  return setSharing;
}
