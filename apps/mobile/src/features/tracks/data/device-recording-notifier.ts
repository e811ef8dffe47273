import {
  AndroidImportance,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { t } from '@/core/i18n/translate';

import {
  RECORDING_NOTIFICATION_ID,
  type RecordingNotifier,
} from '../domain/recording-notifier';

const CHANNEL_ID = 'tracks';

export const deviceRecordingNotifier: RecordingNotifier = {
  async showStoppedNotification(body) {
    if (AppState.currentState === 'active') return;
    if (!(await getPermissionsAsync()).granted) return;

    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: t('tracks.title'),
        importance: AndroidImportance.HIGH,
      });
    }
    await scheduleNotificationAsync({
      identifier: RECORDING_NOTIFICATION_ID,
      content: { title: t('tracks.recorder.stopped'), body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
