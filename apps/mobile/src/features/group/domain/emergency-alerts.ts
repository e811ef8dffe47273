import type { StoreApi } from 'zustand/vanilla';

import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { Toasts } from '@/core/toasts/toasts';
import type { ObjectsStore } from '@/features/objects/domain/objects-store';

import type {
  EmergencyNotification,
  EmergencyNotifier,
} from './emergency-notifier';
import { type EmergencyState, selectOtherEmergencies } from './emergency-state';

const INTERRUPTION_NOTIFICATION_ID = 'own-emergency-interruption';

interface AlertDependencies {
  readonly emergencyStore: StoreApi<EmergencyState>;
  readonly emergencyNotifier: EmergencyNotifier;
  readonly objects: ObjectsStore;
  readonly toasts: Toasts;
}

export function startEmergencyAlerts({
  emergencyStore,
  emergencyNotifier,
  objects,
  toasts,
}: AlertDependencies): void {
  /** An emergency notifies when it appears, and with its first position. */
  function updateNotifications(
    state: EmergencyState,
    previousState: EmergencyState
  ): void {
    const current = buildNotificationsById(state);
    const previous = buildNotificationsById(previousState);
    const endedIds = [...previous.keys()].filter((id) => !current.has(id));
    const dueNotifications = [...current.values()].filter((notification) => {
      const shown = previous.get(notification.emergencyId);
      return !shown || (notification.hasPosition && !shown.hasPosition);
    });

    toasts.reportFailure(
      catchAsError('emergency.error.notification', () =>
        Promise.all([
          ...endedIds.map((id) => emergencyNotifier.dismissNotification(id)),
          ...dueNotifications.map((notification) =>
            emergencyNotifier.showNotification(notification)
          ),
        ])
      )
    );
  }

  function announceCancellations(previousState: EmergencyState): void {
    const { objectsById, editorNamesById } = objects.store.getState();
    for (const { id, name } of selectOtherEmergencies(previousState)) {
      const editor = editorNamesById.get(id);
      if (editor === undefined || objectsById.has(id)) continue;

      const actor = editor === name ? 'sender' : 'teammate';
      toasts.showMessage(t(`emergency.cancelledBy.${actor}`, { editor, name }));
    }
  }

  emergencyStore.subscribe((state, previousState) => {
    updateNotifications(state, previousState);
    announceCancellations(previousState);
  });
}

function buildNotificationsById(
  state: EmergencyState
): Map<string, EmergencyNotification> {
  const notifications = selectOtherEmergencies(state).map(
    ({ id, name, note, coords }) => ({
      emergencyId: id,
      title: t('emergency.needsHelp', { name }),
      body: note || t('emergency.notificationBody'),
      hasPosition: coords.length > 0,
    })
  );
  if (state.interruption !== null) {
    notifications.push({
      emergencyId: INTERRUPTION_NOTIFICATION_ID,
      title: t(`emergency.interruption.${state.interruption}.title`),
      body: t(`emergency.interruption.${state.interruption}.detail`),
      hasPosition: false,
    });
  }
  return new Map(notifications.map((entry) => [entry.emergencyId, entry]));
}
