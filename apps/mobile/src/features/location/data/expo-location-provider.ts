import { palettes } from '@northing/design';
import * as Location from 'expo-location';
import { AppState, Dimensions } from 'react-native';

import type { Clock } from '@/core/clock/clock';
import { loadStoredOffset } from '@/core/clock/stored-offset';
import { t } from '@/core/i18n/translate';
import type { KeyValueStorage } from '@/core/storage/stored-value';

import { createFixTimeConverter } from '../domain/fix-time-converter';
import type {
  LocationAccess,
  LocationProvider,
} from '../domain/location-provider';
import {
  convertToCompassReading,
  convertToFix,
  hasValidPosition,
} from './convert-location';
import { LOCATION_TASK_NAME, setBackgroundListener } from './location-task';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Android's default filter drops fixes within 25 m of the previous one.
  distanceInterval: 0,
  // Declining Android's accuracy dialog would reject the subscription.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  // The native default is `true`, and iOS then ends updates during a rest.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: t('location.service.title'),
    notificationBody: t('location.service.body'),
    notificationColor: palettes.light.primary,
    killServiceOnDestroy: false,
  },
};

export async function createExpoLocationProvider(
  clock: Clock,
  keyValueStorage: KeyValueStorage
): Promise<LocationProvider> {
  // Android dates a satellite fix by the satellites, however `clock` is set.
  const { convertLiveFixes, convertDeferredFixes } = createFixTimeConverter(
    clock,
    await loadStoredOffset(keyValueStorage, 'fixTimeOffsetMs.v1')
  );

  return {
    getAccess,

    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    watchFixes(onFix, onEnd) {
      return Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => {
          if (!hasValidPosition(location)) return;
          for (const fix of convertLiveFixes([convertToFix(location)]))
            onFix(fix);
        },
        onEnd
      );
    },

    watchCompass(onReading, onEnd) {
      return Location.watchHeadingAsync((heading) => {
        // The heading is that of the device's top edge, which in landscape is 90°
        // to an unknown side of the screen's.
        const { width, height } = Dimensions.get('screen');
        onReading(width > height ? null : convertToCompassReading(heading));
      }, onEnd);
    },

    setBackgroundListener(listener) {
      setBackgroundListener((fixes) => listener(convertDeferredFixes(fixes)));
    },

    startBackgroundUpdates() {
      return Location.startLocationUpdatesAsync(
        LOCATION_TASK_NAME,
        TASK_OPTIONS
      );
    },

    async stopBackgroundUpdates() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },

    isAppInBackground() {
      return AppState.currentState === 'background';
    },
  };
}

async function getAccess(): Promise<LocationAccess> {
  const { granted, canAskAgain, android, ios } =
    await Location.getForegroundPermissionsAsync();
  if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
  // Android's `status` is `denied` when an "Only this time" grant has expired.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';

  const isApproximate =
    android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}
