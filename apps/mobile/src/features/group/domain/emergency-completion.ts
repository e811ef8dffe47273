import { stampEdit } from '@northing/client';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '@/core/clock/clock';
import type { Database, Transaction } from '@/core/database/database';
import { catchAsError } from '@/core/errors/app-error';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import type {
  ObjectsState,
  ObjectsStore,
} from '@/features/objects/domain/objects-store';

import {
  buildAccuracyNote,
  isFixApproximate,
  isFixImprovement,
} from './emergency-accuracy';
import { selectOwnObject } from './emergency-state';
import type { EmergencyStore } from './emergency-store';

interface CompletionDependencies extends EmergencyStore {
  readonly database: Database;
  readonly objects: ObjectsStore;
  readonly location: LocationFeature;
  readonly clock: Clock;
  readonly toasts: Toasts;
}

/**
 * Adds fresh fixes to an own emergency until one is precise. Until the server
 * has the emergency with that fix, background location updates are held,
 * because only they make a locked phone reconnect.
 */
export function startEmergencyCompletion({
  emergencyStore,
  setOwnEmergency,
  database,
  objects,
  location,
  clock,
  toasts,
}: CompletionDependencies): void {
  function isFixMissing(): boolean {
    const state = emergencyStore.getState();
    const object = selectOwnObject(state);
    if (!object || !state.ownEmergency) return false;
    return state.ownEmergency.isAwaitingFix || object.coords.length === 0;
  }

  async function writeFix(transaction: Transaction, fix: Fix): Promise<void> {
    const { ownEmergency } = emergencyStore.getState();
    const object = selectOwnObject(emergencyStore.getState());
    if (!object || !ownEmergency) return;
    const { accuracyM, generatedNote, accuracyNotes } = ownEmergency;
    if (!isFixImprovement(fix, { position: object.coords[0], accuracyM })) {
      return;
    }

    const note = buildAccuracyNote(fix);
    const isNoteGenerated = [generatedNote, ...accuracyNotes].includes(
      object.note
    );
    await objects.writeObjects(transaction, [
      {
        ...object,
        coords: [{ lat: fix.lat, lon: fix.lon }],
        note: isNoteGenerated ? note : object.note,
        // The earliest possible stamp loses to a cancellation that this phone
        // has not received yet.
        updatedAt: stampEdit(object, 0),
      },
    ]);
    transaction.afterCommit(() =>
      setOwnEmergency({
        ...ownEmergency,
        isAwaitingFix: isFixApproximate(fix),
        accuracyM: fix.accuracyM,
        accuracyNotes: [...accuracyNotes, note],
      })
    );
  }

  async function handleFix(fix: Fix): Promise<void> {
    if (!isFixMissing() || !isFixFresh(fix, clock.now())) return;

    // The next fix repeats a failed write.
    await catchAsError('error.saveFailed', () =>
      database.runTransaction((transaction) => writeFix(transaction, fix))
    );
  }

  /** A teammate's edit also beats the version with the fix. */
  function detectSupersededFix(
    { pendingById }: ObjectsState,
    previous: ObjectsState
  ): void {
    const { ownEmergency } = emergencyStore.getState();
    const object = selectOwnObject(emergencyStore.getState());
    if (!object || !ownEmergency || pendingById.has(object.id)) return;

    const sentVersion = previous.pendingById.get(object.id);
    if (sentVersion && !shallow(sentVersion.coords[0], object.coords[0])) {
      setOwnEmergency({
        ...ownEmergency,
        isAwaitingFix: true,
        accuracyM: null,
      });
    }
  }

  function updateBackgroundHold(): void {
    const object = selectOwnObject(emergencyStore.getState());
    const { pendingById } = objects.store.getState();
    const isPending = object !== undefined && pendingById.has(object.id);
    toasts.reportFailure(
      isPending || isFixMissing()
        ? location.holdBackgroundUpdates('emergency')
        : location.releaseBackgroundUpdates('emergency')
    );
  }

  location.fixStream.subscribe(handleFix);
  objects.store.subscribe(detectSupersededFix);
  objects.store.subscribe(updateBackgroundHold);
  emergencyStore.subscribe(updateBackgroundHold);
  updateBackgroundHold();
}
