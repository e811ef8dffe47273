import { isActiveEmergency, type MapObject } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { Toasts } from '@/core/toasts/toasts';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';
import type { ObjectsStore } from '@/features/objects/domain/objects-store';

import type {
  EmergencyNotification,
  EmergencyNotifier,
} from './emergency-notifier';

export interface OwnEmergency {
  readonly id: string;
  /** Whether the emergency still lacks a fresh fix. */
  readonly isAwaitingFix: boolean;
  /** The note about the position's age, as opposed to one that a user wrote. */
  readonly generatedNote: string;
}

export interface EmergencyState {
  /** The active emergencies of the current group, newest first. */
  readonly emergencies: readonly MapObject[];
  /** The latest emergency that was raised on this phone. */
  readonly ownEmergency: OwnEmergency | null;
}

interface AlertDependencies {
  readonly objects: ObjectsStore;
  readonly account: AccountFeature;
  readonly emergencyNotifier: EmergencyNotifier;
  readonly toasts: Toasts;
}

/** Derives the emergencies from the objects, and announces each new one. */
export function startEmergencyAlerts(
  { objects, account, emergencyNotifier, toasts }: AlertDependencies,
  ownEmergency: OwnEmergency | null
): StoreApi<EmergencyState> {
  const store = createStore<EmergencyState>(() => ({
    emergencies: listEmergencies(),
    ownEmergency,
  }));

  function listEmergencies(): MapObject[] {
    const groupId = selectAccount(account.store.getState())?.group?.id;
    if (groupId === undefined) return [];

    return [...objects.store.getState().objectsById.values()]
      .filter(
        (object) => object.groupId === groupId && isActiveEmergency(object)
      )
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  function updateEmergencies(): void {
    const previous = store.getState();
    const emergencies = listEmergencies();
    if (shallow(emergencies, previous.emergencies)) return;

    store.setState({ emergencies });
    const calls = [
      ...subtractById(previous.emergencies, emergencies).map(({ id }) =>
        emergencyNotifier.dismissNotification(id)
      ),
      ...subtractById(emergencies, previous.emergencies)
        .filter(({ id }) => id !== previous.ownEmergency?.id)
        .map((object) =>
          emergencyNotifier.showNotification(buildNotification(object))
        ),
    ];
    toasts.reportFailure(
      catchAsError('emergency.error.notification', () => Promise.all(calls))
    );
  }

  objects.store.subscribe(updateEmergencies);
  account.store.subscribe(updateEmergencies);
  return store;
}

function subtractById(
  objects: readonly MapObject[],
  excluded: readonly MapObject[]
): MapObject[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return objects.filter(({ id }) => !excludedIds.has(id));
}

function buildNotification(emergency: MapObject): EmergencyNotification {
  return {
    emergencyId: emergency.id,
    title: t('emergency.needsHelp', { name: emergency.name }),
    body: emergency.note || t('emergency.notificationBody'),
    hasPosition: emergency.coords.length > 0,
  };
}
