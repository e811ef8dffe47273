import { shallow } from 'zustand/vanilla/shallow';

import type { ServerClock } from '@/core/clock/server-clock';
import type { Database, Transaction } from '@/core/database/database';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { Fix } from '@/features/location/domain/fix';
import type {
  ObjectsState,
  ObjectsStore,
} from '@/features/objects/domain/objects-store';

import {
  type ActiveEmergency,
  applyEstimate,
  hasOwnEstimate,
  isFixMissing,
  isImprovement,
  isPositionObsolete,
} from './emergency-position';
import { selectOwnObject } from './emergency-state';
import type { EmergencyStore } from './emergency-store';
import { buildEstimate, type PositionEstimate } from './position-estimate';
import { convertToOwnPosition } from './position-sender';

interface CompletionDependencies extends EmergencyStore {
  readonly database: Database;
  readonly objects: ObjectsStore;
  readonly location: LocationFeature;
  readonly serverClock: ServerClock;
  readonly toasts: Toasts;
}

/**
 * Keeps an own emergency at the best position that this phone has measured.
 * Until the server has it with a final estimate, background location updates
 * are held, because only they make a locked phone reconnect.
 */
export function startEmergencyCompletion({
  emergencyStore,
  setOwnEmergency,
  database,
  objects,
  location,
  serverClock,
  toasts,
}: CompletionDependencies): void {
  function findActiveEmergency(): ActiveEmergency | null {
    const state = emergencyStore.getState();
    const object = selectOwnObject(state);
    const { ownEmergency } = state;
    return object && ownEmergency ? { object, ownEmergency } : null;
  }

  async function writeEstimate(
    transaction: Transaction,
    estimate: PositionEstimate
  ): Promise<void> {
    const emergency = findActiveEmergency();
    if (emergency === null || !isImprovement(emergency, estimate)) return;

    const { object, ownEmergency } = applyEstimate(emergency, estimate);
    await objects.writeObjects(transaction, [object]);
    transaction.afterCommit(() => setOwnEmergency(ownEmergency));
  }

  function saveIfBetter(estimate: PositionEstimate): AppResult {
    return catchAsError('error.saveFailed', () =>
      database.runTransaction((transaction) =>
        writeEstimate(transaction, estimate)
      )
    );
  }

  async function handleFix(fix: Fix): Promise<void> {
    const emergency = findActiveEmergency();
    if (emergency === null || !isFixMissing(emergency)) return;

    // The next fix repeats a failed write.
    await saveIfBetter(
      buildEstimate(convertToOwnPosition(fix, serverClock.getOffsetMs()), {
        raisedAtMs: Date.parse(emergency.object.createdAt),
        nowMs: serverClock.now(),
      })
    );
  }

  /** An edit replaces the whole object, even if its author lacks the estimate. */
  function restoreEstimate(
    { pendingById }: ObjectsState,
    previous: ObjectsState
  ): void {
    const emergency = findActiveEmergency();
    const estimate = emergency?.ownEmergency.estimate;
    if (!estimate || pendingById.has(emergency.object.id)) return;

    const sentVersion = previous.pendingById.get(emergency.object.id);
    const isSuperseded =
      shallow(sentVersion?.coords[0], estimate.position) &&
      !hasOwnEstimate(emergency);
    if (isSuperseded || isPositionObsolete(emergency)) {
      toasts.reportFailure(saveIfBetter(estimate));
    }
  }

  function updateBackgroundHold(): void {
    const emergency = findActiveEmergency();
    const { pendingById } = objects.store.getState();
    const isIncomplete =
      emergency !== null &&
      (pendingById.has(emergency.object.id) || isFixMissing(emergency));
    toasts.reportFailure(
      isIncomplete
        ? location.holdBackgroundUpdates('emergency')
        : location.releaseBackgroundUpdates('emergency')
    );
  }

  location.fixStream.subscribe(handleFix);
  objects.store.subscribe(restoreEstimate);
  objects.store.subscribe(updateBackgroundHold);
  emergencyStore.subscribe(updateBackgroundHold);
  // The previous process may have ended before its restoration was committed.
  restoreEstimate(objects.store.getState(), objects.store.getState());
  updateBackgroundHold();
}
