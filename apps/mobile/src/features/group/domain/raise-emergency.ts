import {
  type Account,
  buildEmergency,
  MAX_NAME_LENGTH,
  type OwnPosition,
} from '@northing/protocol';
import { err } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { ServerClock } from '@/core/clock/server-clock';
import { createId } from '@/core/create-id';
import type { Database } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';

import type { EmergencyStore } from './emergency-store';
import type { GroupState } from './group-state';
import { buildEstimate, isEstimateFinal } from './position-estimate';
import { convertToOwnPosition } from './position-sender';

/** Queues an emergency of `user` like any other group object. */
export type RaiseEmergency = (user: Account) => AppResult;

interface EmergencyDependencies {
  readonly store: StoreApi<GroupState>;
  readonly setOwnEmergency: EmergencyStore['setOwnEmergency'];
  readonly database: Database;
  readonly objects: ObjectsFeature;
  readonly location: LocationFeature;
  readonly serverClock: ServerClock;
}

export function createRaiseEmergency(
  dependencies: EmergencyDependencies
): RaiseEmergency {
  const { database, objects, location, serverClock } = dependencies;

  function findLastKnownPosition(userId: string): OwnPosition | null {
    const { fix } = location.store.getState();
    if (fix) return convertToOwnPosition(fix, serverClock.getOffsetMs());
    return dependencies.store.getState().reportsByEntityId.get(userId) ?? null;
  }

  /** The server would reject a tagged name that exceeds `MAX_NAME_LENGTH`. */
  function findLabel(userId: string): string | null {
    const label = dependencies.store.getState().labelsByEntityId.get(userId);
    return label && label.length <= MAX_NAME_LENGTH ? label : null;
  }

  return async ({ userId, name, group }) => {
    if (group === null) return err({ textKey: 'serverError.group-required' });

    const id = createId();
    const nowMs = serverClock.now();
    const position = findLastKnownPosition(userId);
    const estimate =
      position && buildEstimate(position, { raisedAtMs: nowMs, nowMs });
    const emergency = buildEmergency({
      id,
      name: findLabel(userId) ?? name,
      groupId: group.id,
      position,
      nowMs,
    });
    const note = estimate?.note ?? emergency.note;
    dependencies.setOwnEmergency({
      id,
      userId,
      groupId: group.id,
      estimate,
      isAwaitingFix: estimate === null || !isEstimateFinal(estimate),
      generatedNote: note,
      replacedPositions: [],
      replacedNotes: [],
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
