import {
  type Account,
  isActiveEmergency,
  type MapObject,
} from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';
import type { ObjectsStore } from '@/features/objects/domain/objects-store';

import type {
  EmergencyState,
  Interruption,
  OwnEmergency,
} from './emergency-state';

export interface EmergencyStore {
  readonly emergencyStore: StoreApi<EmergencyState>;
  /** Takes effect at once, and reports a failure to store `ownEmergency`. */
  readonly setOwnEmergency: (ownEmergency: OwnEmergency) => void;
  readonly confirmInterruption: () => void;
}

interface StoreDependencies {
  /** One for each user of the phone, the latest change first. */
  readonly storedOwnEmergencies: StoredValue<readonly OwnEmergency[]>;
  readonly objects: ObjectsStore;
  readonly account: AccountFeature;
  readonly toasts: Toasts;
}

/** Derives the emergencies from the objects, and tracks the user's own. */
export async function createEmergencyStore({
  storedOwnEmergencies,
  objects,
  account,
  toasts,
}: StoreDependencies): Promise<EmergencyStore> {
  let ownEmergencies = await storedOwnEmergencies.read();
  const store = createStore<EmergencyState>(() => ({
    emergencies: [],
    ownEmergency: null,
    interruption: null,
  }));

  function setOwnEmergency(ownEmergency: OwnEmergency): void {
    const others = ownEmergencies.filter(
      ({ userId }) => userId !== null && userId !== ownEmergency.userId
    );
    ownEmergencies = [ownEmergency, ...others];
    toasts.reportFailure(
      catchAsError('error.saveFailed', () =>
        storedOwnEmergencies.write(ownEmergencies)
      )
    );
    updateState();
  }

  function updateState(): void {
    const user = selectAccount(account.store.getState());
    const emergencies = listEmergencies(objects, user);
    const ownEmergency = findOwnEmergency(ownEmergencies, user);
    const isActive = emergencies.some(({ id }) => id === ownEmergency?.id);
    const isInterrupted = !isActive && ownEmergency?.isAssumedActive === true;

    if (isActive && user?.group && ownEmergency?.isAssumedActive === false) {
      return setOwnEmergency({
        ...ownEmergency,
        userId: user.userId,
        groupId: user.group.id,
        isAssumedActive: true,
      });
    }
    if (isInterrupted && hasPendingEnd(objects, ownEmergency)) {
      return setOwnEmergency({ ...ownEmergency, isAssumedActive: false });
    }

    const interruption = isInterrupted
      ? getInterruption(ownEmergency, user)
      : null;
    const previous = store.getState();
    const isUnchanged =
      ownEmergency === previous.ownEmergency &&
      interruption === previous.interruption &&
      shallow(emergencies, previous.emergencies);
    if (!isUnchanged)
      store.setState({ emergencies, ownEmergency, interruption });
  }

  objects.store.subscribe(updateState);
  account.store.subscribe(updateState);
  updateState();

  return {
    emergencyStore: store,
    setOwnEmergency,
    confirmInterruption: () => {
      const { ownEmergency } = store.getState();
      if (ownEmergency === null) return;
      setOwnEmergency({ ...ownEmergency, isAssumedActive: false });
    },
  };
}

function listEmergencies(
  objects: ObjectsStore,
  user: Account | null
): MapObject[] {
  const groupId = user?.group?.id;
  if (groupId === undefined) return [];

  return [...objects.store.getState().objectsById.values()]
    .filter((object) => object.groupId === groupId && isActiveEmergency(object))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Without a `user`, returns the one that the end of a session interrupted. */
function findOwnEmergency(
  ownEmergencies: readonly OwnEmergency[],
  user: Account | null
): OwnEmergency | null {
  const ownEmergency = ownEmergencies.find(({ userId, isAssumedActive }) =>
    user === null ? isAssumedActive : userId === null || userId === user.userId
  );
  return ownEmergency ?? null;
}

function getInterruption(
  { groupId }: OwnEmergency,
  user: Account | null
): Interruption {
  if (user === null) return 'signed-out';
  if (user.group === null) return 'no-group';

  const isInOtherGroup = groupId !== null && groupId !== user.group.id;
  return isInOtherGroup ? 'no-group' : 'cancelled';
}

/** Only an edit that was made on this phone is pending. */
function hasPendingEnd(objects: ObjectsStore, { id }: OwnEmergency): boolean {
  const pendingVersion = objects.store.getState().pendingById.get(id);
  return pendingVersion !== undefined && !isActiveEmergency(pendingVersion);
}
