import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { catchAsError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { Toasts } from '@/core/toasts/toasts';
import type { LocationFeature } from '@/features/location/create-location-feature';
import { type Fix, isFixFresh } from '@/features/location/domain/fix';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';

import type { EmergencyState, OwnEmergency } from './emergency-alerts';

interface CompletionDependencies {
  readonly emergencyStore: StoreApi<EmergencyState>;
  readonly storedOwnEmergency: StoredValue<OwnEmergency | null>;
  readonly objects: ObjectsFeature;
  readonly location: LocationFeature;
  readonly clock: Clock;
  readonly toasts: Toasts;
}

/**
 * Adds the first fresh fix to an own emergency that lacks one. Until the server
 * has the emergency with that fix, background location updates are held,
 * because only they make a locked phone reconnect.
 */
export function startEmergencyCompletion({
  emergencyStore,
  storedOwnEmergency,
  objects,
  location,
  clock,
  toasts,
}: CompletionDependencies): void {
  async function locateEmergency(fix: Fix): Promise<void> {
    const { emergencies, ownEmergency } = emergencyStore.getState();
    if (!ownEmergency?.isAwaitingFix || !isFixFresh(fix, clock.now())) return;
    const emergency = emergencies.find(({ id }) => id === ownEmergency.id);
    if (emergency === undefined) return;

    const result = await objects.updateObject(emergency, {
      coords: [{ lat: fix.lat, lon: fix.lon }],
      ...(emergency.note === ownEmergency.generatedNote && { note: '' }),
    });
    // The next fix repeats a failed update.
    if (result.isErr()) return;

    const located = { ...ownEmergency, isAwaitingFix: false };
    emergencyStore.setState({ ownEmergency: located });
    toasts.reportFailure(
      catchAsError('error.saveFailed', () => storedOwnEmergency.write(located))
    );
  }

  function isEmergencyIncomplete(): boolean {
    const { emergencies, ownEmergency } = emergencyStore.getState();
    const { pendingById } = objects.store.getState();
    return emergencies.some(
      ({ id }) =>
        id === ownEmergency?.id &&
        (ownEmergency.isAwaitingFix || pendingById.has(id))
    );
  }

  function updateBackgroundHold(): void {
    toasts.reportFailure(
      isEmergencyIncomplete()
        ? location.holdBackgroundUpdates('emergency')
        : location.releaseBackgroundUpdates('emergency')
    );
  }

  location.fixStream.subscribe(locateEmergency);
  emergencyStore.subscribe(updateBackgroundHold);
  objects.store.subscribe(updateBackgroundHold);
  updateBackgroundHold();
}
