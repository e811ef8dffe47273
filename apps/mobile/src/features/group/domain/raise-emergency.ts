import {
  type Account,
  buildEmergency,
  type MapObject,
  type OwnPosition,
} from '@northing/protocol';
import { err } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { ServerClock } from '@/core/clock/server-clock';
import { createId } from '@/core/create-id';
import type { Database } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';

import type { EmergencyState } from './emergency-alerts';
import type { GroupState } from './group-state';
import { convertToOwnPosition } from './position-sender';

/** Queues an emergency of `user` like any other group object. */
export type RaiseEmergency = (user: Account) => AppResult;

/** An emergency that was raised without a fresh fix, as its `note` states. */
export type UnlocatedEmergency = Pick<MapObject, 'id' | 'note'>;

interface EmergencyDependencies {
  readonly store: StoreApi<GroupState>;
  readonly emergencyStore: StoreApi<EmergencyState>;
  readonly storedOwnEmergencyId: StoredValue<string | null>;
  readonly storedUnlocatedEmergency: StoredValue<UnlocatedEmergency | null>;
  readonly database: Database;
  readonly objects: ObjectsFeature;
  readonly location: LocationFeature;
  readonly clock: Clock;
  readonly serverClock: ServerClock;
  readonly toasts: Toasts;
}

export async function createRaiseEmergency(
  dependencies: EmergencyDependencies
): Promise<RaiseEmergency> {
  const { emergencyStore, objects, location, clock, serverClock } =
    dependencies;
  const { storedOwnEmergencyId, storedUnlocatedEmergency } = dependencies;
  let unlocated = await storedUnlocatedEmergency.read();

  function findLastKnownPosition(userId: string): OwnPosition | null {
    const { fix } = location.store.getState();
    if (fix) return convertToOwnPosition(fix, serverClock.getOffsetMs());
    return dependencies.store.getState().reportsByEntityId.get(userId) ?? null;
  }

  async function locateEmergency(fix: Fix): Promise<void> {
    const { emergencies } = emergencyStore.getState();
    const emergency = emergencies.find(({ id }) => id === unlocated?.id);
    if (!emergency || !isFixFresh(fix, clock.now())) return;

    const coords = [{ lat: fix.lat, lon: fix.lon }];
    // A note that a person has written since the alert stays.
    const note = emergency.note === unlocated?.note ? '' : emergency.note;
    const result = await objects.updateObject(emergency, { coords, note });
    if (result.isErr()) return;

    unlocated = null;
    dependencies.toasts.reportFailure(
      catchAsError('error.saveFailed', () =>
        storedUnlocatedEmergency.write(null)
      )
    );
  }

  location.fixStream.subscribe(locateEmergency);

  return async ({ userId, name, group }) => {
    if (group === null) return err({ textKey: 'serverError.group-required' });

    const id = createId();
    const emergency = buildEmergency({
      id,
      name,
      groupId: group.id,
      position: findLastKnownPosition(userId),
      nowMs: serverClock.now(),
    });
    const { fix } = location.store.getState();
    unlocated =
      fix && isFixFresh(fix, clock.now()) ? null : { id, note: emergency.note };
    emergencyStore.setState({ ownEmergencyId: id });

    return catchAsError('error.saveFailed', async () => {
      await dependencies.database.runTransaction((transaction) =>
        objects.writeObjects(transaction, [emergency])
      );
      await storedOwnEmergencyId.write(id);
      await storedUnlocatedEmergency.write(unlocated);
    });
  };
}
