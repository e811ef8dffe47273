import {
  type Account,
  buildEmergency,
  type OwnPosition,
} from '@northing/protocol';
import { err } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { ServerClock } from '@/core/clock/server-clock';
import { createId } from '@/core/create-id';
import type { Database } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { isFixFresh } from '@/features/location/domain/fix';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';

import { buildAccuracyNote, isFixApproximate } from './emergency-accuracy';
import type { EmergencyStore } from './emergency-store';
import type { GroupState } from './group-state';
import { convertToOwnPosition } from './position-sender';

/** Queues an emergency of `user` like any other group object. */
export type RaiseEmergency = (user: Account) => AppResult;

interface EmergencyDependencies {
  readonly store: StoreApi<GroupState>;
  readonly setOwnEmergency: EmergencyStore['setOwnEmergency'];
  readonly database: Database;
  readonly objects: ObjectsFeature;
  readonly location: LocationFeature;
  readonly clock: Clock;
  readonly serverClock: ServerClock;
}

export function createRaiseEmergency(
  dependencies: EmergencyDependencies
): RaiseEmergency {
  const { database, objects, location, clock, serverClock } = dependencies;

  function findLastKnownPosition(userId: string): OwnPosition | null {
    const { fix } = location.store.getState();
    if (fix) return convertToOwnPosition(fix, serverClock.getOffsetMs());
    return dependencies.store.getState().reportsByEntityId.get(userId) ?? null;
  }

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
    const isFresh = fix !== null && isFixFresh(fix, clock.now());
    const note = [emergency.note, fix && buildAccuracyNote(fix)]
      .filter(Boolean)
      .join('. ');
    dependencies.setOwnEmergency({
      id,
      isAwaitingFix: !isFresh || isFixApproximate(fix),
      accuracyM: isFresh ? fix.accuracyM : null,
      generatedNote: note,
      accuracyNotes: [],
      // The commit sets this.
      isAssumedActive: false,
    });

    return catchAsError('emergency.error.raise', () =>
      database.runTransaction((transaction) =>
        objects.writeObjects(transaction, [{ ...emergency, note }])
      )
    );
  };
}
