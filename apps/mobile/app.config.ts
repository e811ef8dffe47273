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
          'Northing shows your position on the map and measures distances from it.',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // parseServerAddress restricts cleartext traffic to private hosts.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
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
