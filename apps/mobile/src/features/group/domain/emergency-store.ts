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

import type { EmergencyState, OwnEmergency } from './emergency-state';

export interface EmergencyStore {
  readonly emergencyStore: StoreApi<EmergencyState>;
  /** Takes effect at once, and reports a failure to store `ownEmergency`. */
  readonly setOwnEmergency: (ownEmergency: OwnEmergency) => void;
  readonly confirmEmergencyEnd: () => void;
}

export interface StoredEmergencyValues {
  /** By user id, because several users can share a phone. */
  readonly storedOwnEmergencies: StoredValue<Record<string, OwnEmergency>>;
  /** The earlier format, which does not name its user. It is only read. */
  readonly storedLegacyEmergency: StoredValue<OwnEmergency | null>;
}

interface StoreDependencies extends StoredEmergencyValues {
  readonly objects: ObjectsStore;
  readonly account: AccountFeature;
  readonly toasts: Toasts;
}

/** Derives the emergencies from the objects, and tracks the user's own. */
export async function createEmergencyStore(
  dependencies: StoreDependencies
): Promise<EmergencyStore> {
  const { objects, account, toasts, storedOwnEmergencies } = dependencies;
  const emergenciesByUserId = { ...(await storedOwnEmergencies.read()) };
  const legacyEmergency = await dependencies.storedLegacyEmergency.read();
  const store = createStore<EmergencyState>(() => ({
    emergencies: [],
    ownEmergency: null,
  }));
  // Outlives the session, so that its end can be reported to its user.
  let latestUser: Account | null = null;

  function findOwnEmergency({ userId, name }: Account): OwnEmergency | null {
    const { objectsById } = objects.store.getState();
    const legacyObject = legacyEmergency && objectsById.get(legacyEmergency.id);
    return (
      emergenciesByUserId[userId] ??
      (legacyObject?.name === name ? legacyEmergency : null)
    );
  }

  function setOwnEmergency(ownEmergency: OwnEmergency): void {
    if (latestUser === null) return;

    emergenciesByUserId[latestUser.userId] = ownEmergency;
    toasts.reportFailure(
      catchAsError('error.saveFailed', () =>
        storedOwnEmergencies.write(emergenciesByUserId)
      )
    );
    updateState();
  }

  function updateState(): void {
    const user = selectAccount(account.store.getState());
    latestUser = user ?? latestUser;
    const emergencies = listEmergencies(objects, user);
    const ownEmergency = latestUser && findOwnEmergency(latestUser);

    if (ownEmergency !== null) {
      const isAssumedActive =
        emergencies.some(({ id }) => id === ownEmergency.id) ||
        (ownEmergency.isAssumedActive && !hasPendingEnd(objects, ownEmergency));
      if (isAssumedActive !== ownEmergency.isAssumedActive) {
        return setOwnEmergency({ ...ownEmergency, isAssumedActive });
      }
    }
    const previous = store.getState();
    const isUnchanged =
      ownEmergency === previous.ownEmergency &&
      shallow(emergencies, previous.emergencies);
    if (!isUnchanged) store.setState({ emergencies, ownEmergency });
  }

  objects.store.subscribe(updateState);
  account.store.subscribe(updateState);
  updateState();

  return {
    emergencyStore: store,
    setOwnEmergency,
    confirmEmergencyEnd: () => {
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

/** Only an edit that was made on this phone is pending. */
function hasPendingEnd(objects: ObjectsStore, { id }: OwnEmergency): boolean {
  const pendingVersion = objects.store.getState().pendingById.get(id);
  return pendingVersion !== undefined && !isActiveEmergency(pendingVersion);
}
