import type { ExpoConfig } from 'expo/config';

const {
  DEFAULT_SERVER_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  LICENCE_PUBLIC_KEY,
} = process.env;

const config: ExpoConfig = {
  name: 'Northing',
  slug: 'northing',
  version: '0.1.0',
  scheme: 'northing',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  android: {
    package: 'app.northing',
    // A backup would copy positions and map tiles to a third party.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // The task manager delivers locations as persisted jobs, which need it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  ios: {
    bundleIdentifier: 'app.northing',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Northing connects to your team’s server on this network.',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-camera',
      {
        cameraPermission:
          'Northing scans the QR codes of invites and licence keys.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: '#0E5A47' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Northing shows your position on the map, records your tracks and guides you along routes.',
        // Updates start while the app is visible, so "when in use" is enough.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        // parseServerAddress restricts cleartext traffic to private hosts.
        android: { usesCleartextTraffic: true },
        // Xcode 27 requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  // Read by src/core/build-config.ts.
  extra: {
    defaultServerUrl: DEFAULT_SERVER_URL,
    licencePublicKey: LICENCE_PUBLIC_KEY,
    hasMapKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
  },
};

export default config;
