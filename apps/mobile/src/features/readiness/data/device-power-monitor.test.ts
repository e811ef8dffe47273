import { sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { devicePowerMonitor } from './device-power-monitor';

jest.mock('expo-battery', () => ({
  isBatteryOptimizationEnabledAsync: async () => true,
  isLowPowerModeEnabledAsync: async () => true,
}));
jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));

it('reports restrictions only on Android', async () => {
  expect(await devicePowerMonitor.readStatus()).toEqual(
    Platform.select({
      android: { isBatteryOptimized: true, isPowerSaving: true },
      ios: { isBatteryOptimized: null, isPowerSaving: false },
    })
  );
});

it('opens the battery saver settings', async () => {
  await devicePowerMonitor.openPowerSavingSettings();

  expect(sendIntent).toHaveBeenCalledWith(
    'android.settings.BATTERY_SAVER_SETTINGS'
  );
});
