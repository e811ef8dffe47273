import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import { t } from '@/core/i18n/translate';
import { RECORDING_NOTIFICATION_ID } from '@/features/tracks/domain/recording-notifier';

import type { EmergencyNotifier } from '../domain/emergency-notifier';

const CHANNEL_ID = 'emergency';
const CATEGORY_ID = 'emergency';
const GO_TO_ACTION_ID = 'goTo';

/** Pauses and pulses alternate on Android; on iOS each value is a pause. */
const VIBRATION_PATTERN_MS = [0, 800, 500, 800, 500, 800];

export const deviceEmergencyNotifier: EmergencyNotifier = {
  async showNotification({ emergencyId, title, body, hasPosition }) {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    if (!(await getPermissionsAsync()).granted) return;

    await registerNotificationType();
    await scheduleNotificationAsync({
      identifier: emergencyId,
      content: {
        title,
        body,
        sound: true,
        interruptionLevel: 'timeSensitive',
        ...(hasPosition && { categoryIdentifier: CATEGORY_ID }),
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotification: (emergencyId) => dismissNotificationAsync(emergencyId),

  subscribeToResponses(listener) {
    function handleResponse(response: NotificationResponse): void {
      const { identifier } = response.notification.request;
      if (identifier === RECORDING_NOTIFICATION_ID) return;

      clearLastNotificationResponse();
      listener({
        emergencyId: identifier,
        action:
          response.actionIdentifier === GO_TO_ACTION_ID ? 'go-to' : 'open',
      });
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Idempotent. */
async function registerNotificationType(): Promise<void> {
  // Without a handler, a visible app shows no notification.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: GO_TO_ACTION_ID,
      buttonTitle: t('group.goTo'),
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;

  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('emergency.channelName'),
    importance: AndroidImportance.MAX,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}
