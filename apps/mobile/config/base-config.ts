import type { ExpoConfig } from 'expo/config';

import {
  FILE_INFO_PLIST,
  FILE_INTENT_FILTERS,
  INCOMING_SHARE_OPTIONS,
} from './file-types';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  PERMISSION_TEXTS,
} from './permissions';
import {
  PRIVACY_MANIFEST,
  withExtensionPrivacyManifest,
} from './privacy-manifest';
import { withOptionalHardware } from './with-optional-hardware';
import { withoutPushMessaging } from './without-push-messaging';

/** `primary` of the light palette, and the background of `assets/icon.svg`. */
const BRAND_COLOR = '#0E5A47';

const {
  DEFAULT_SERVER_URL,
  EAS_PROJECT_ID,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  LICENCE_PUBLIC_KEY,
  PRIVACY_POLICY_URL,
} = process.env;

/**
 * Returns what the release and the development build have in common.
 * `assetsDirectory` is relative to the Expo project.
 */
export function createBaseConfig(assetsDirectory: string): ExpoConfig {
  const adaptiveIcon = `${assetsDirectory}/adaptive-icon.png`;

  const config: ExpoConfig = {
    name: 'Northing',
    slug: 'northing',
    version: '0.2.0',
    scheme: 'northing',
    platforms: ['android', 'ios'],
    icon: `${assetsDirectory}/icon.png`,
    primaryColor: BRAND_COLOR,
    userInterfaceStyle: 'automatic',
    android: {
      package: 'app.northing',
      adaptiveIcon: {
        foregroundImage: adaptiveIcon,
        monochromeImage: adaptiveIcon,
        backgroundColor: BRAND_COLOR,
      },
      // A backup would copy positions and map tiles to a third party.
      allowBackup: false,
      intentFilters: FILE_INTENT_FILTERS,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: 'app.northing',
      supportsTablet: true,
      // The app uses only the system's TLS and a signature check.
      config: { usesNonExemptEncryption: false },
      // Lets an emergency alert break through a Focus mode.
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
      },
      infoPlist: {
        ...FILE_INFO_PLIST,
        NSLocalNetworkUsageDescription: PERMISSION_TEXTS.localNetwork,
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    plugins: listPlugins(assetsDirectory),
    // Read by src/core/build-config.ts and by EAS.
    extra: {
      defaultServerUrl: DEFAULT_SERVER_URL,
      licencePublicKey: LICENCE_PUBLIC_KEY,
      privacyPolicyUrl: PRIVACY_POLICY_URL,
      hasMapKey: {
        android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
        ios: Boolean(GOOGLE_MAPS_IOS_KEY),
      },
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
  // A plugin that is applied here runs after those of the libraries.
  return withExtensionPrivacyManifest(
    withOptionalHardware(withoutPushMessaging(config))
  );
}

function listPlugins(assetsDirectory: string): ExpoConfig['plugins'] {
  const notificationIcon = `${assetsDirectory}/notification-icon.png`;

  return [
    'expo-router',
    [
      'expo-build-properties',
      {
        // parseServerAddress restricts cleartext traffic to private hosts.
        android: { usesCleartextTraffic: true },
        ios: {
          // Xcode 27 requires the scene life cycle.
          enableSceneSupport: true,
          // Firebase needs frameworks, and Google Maps fails as a dynamic one.
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        // Updates start while the app is visible, so "when in use" is enough.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    ['expo-notifications', { icon: notificationIcon, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sharing', INCOMING_SHARE_OPTIONS],
    [
      'expo-splash-screen',
      {
        image: `${assetsDirectory}/adaptive-icon.png`,
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'react-native-ble-plx',
      { bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ];
}
