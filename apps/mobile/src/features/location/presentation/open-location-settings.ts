import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { type AppResult, catchAsError } from '@/core/errors/app-error';

import type { LocationAccess } from '../domain/location-provider';

export function openLocationSettings(access: LocationAccess | null): AppResult {
  return catchAsError('error.unexpected', async () => {
    if (access === 'services-off' && Platform.OS === 'android') {
      await sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await openSettings();
    }
  });
}
