import type { StoreApi } from 'zustand/vanilla';

import { catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { Toasts } from '@/core/toasts/toasts';

import type {
  EmergencyNotification,
  EmergencyNotifier,
} from './emergency-notifier';
import { type EmergencyState, hasUnconfirmedEnd } from './emergency-state';

const OWN_END_NOTIFICATION_ID = 'own-emergency-end';

interface AlertDependencies {
  readonly emergencyStore: StoreApi<EmergencyState>;
  readonly emergencyNotifier: EmergencyNotifier;
  readonly toasts: Toasts;
}

/**
 * Announces each emergency of another person, again when it gets its first
 * position, and an end of the user's own that the user has not confirmed.
 */
export function startEmergencyAlerts({
  emergencyStore,
  emergencyNotifier,
  toasts,
}: AlertDependencies): void {
  emergencyStore.subscribe((state, previousState) => {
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
  });
}

function buildNotificationsById(
  state: EmergencyState
): Map<string, EmergencyNotification> {
  const notifications = state.emergencies
    .filter(({ id }) => id !== state.ownEmergency?.id)
    .map(({ id, name, note, coords }) => ({
      emergencyId: id,
      title: t('emergency.needsHelp', { name }),
      body: note || t('emergency.notificationBody'),
      hasPosition: coords.length > 0,
    }));
  if (hasUnconfirmedEnd(state)) {
    notifications.push({
      emergencyId: OWN_END_NOTIFICATION_ID,
      title: t('emergency.end.title'),
      body: t('emergency.end.notificationBody'),
      hasPosition: false,
    });
  }
  return new Map(notifications.map((entry) => [entry.emergencyId, entry]));
}
