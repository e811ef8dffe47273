import {
  isBatteryOptimizationEnabledAsync,
  isLowPowerModeEnabledAsync,
} from 'expo-battery';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { PowerMonitor } from '../domain/power-monitor';

export const devicePowerMonitor: PowerMonitor = {
  async readStatus() {
    // Low Power Mode on iOS does not end running location updates.
    if (Platform.OS === 'ios') {
      return { isBatteryOptimized: null, isPowerSaving: false };
    }
    return {
      isBatteryOptimized: await isBatteryOptimizationEnabledAsync(),
      isPowerSaving: await isLowPowerModeEnabledAsync(),
    };
  },

  // The direct dialog needs a permission that Google Play restricts.
  openOptimizationSettings: () => openSettings(),

  openPowerSavingSettings: () =>
    sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
};
