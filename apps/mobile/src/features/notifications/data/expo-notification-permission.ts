import { openSettings } from 'expo-linking';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';

import type { NotificationPermission } from '../domain/notification-permission';

export const expoNotificationPermission: NotificationPermission = {
  async getStatus() {
    // Android's `status` is already `denied` before the first request.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async showSystemDialog() {
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },

  openSettings,
};
