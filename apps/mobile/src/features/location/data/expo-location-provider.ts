import * as Location from 'expo-location';

import type { LocationProvider } from '../domain/location-provider';
import { convertToCompassReading, convertToFix } from './convert-location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Android's default filter drops fixes within 25 m of the previous one.
  distanceInterval: 0,
  // Declining Android's accuracy dialog would reject the subscription.
  mayShowUserSettingsDialog: false,
};

export const expoLocationProvider: LocationProvider = {
  async getAccess() {
    const { status, android, ios } =
      await Location.getForegroundPermissionsAsync();
    if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
    if (status === Location.PermissionStatus.UNDETERMINED)
      return 'undetermined';
    if (status === Location.PermissionStatus.DENIED) return 'denied';

    const isApproximate =
      android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  watchFixes(onFix) {
    return Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      onFix(convertToFix(location))
    );
  },

  watchCompass(onReading) {
    return Location.watchHeadingAsync((heading) =>
      onReading(convertToCompassReading(heading))
    );
  },
};
