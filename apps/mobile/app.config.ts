import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from './config/base-config';

const baseConfig = createBaseConfig('./assets');

/** The release: the base configuration with crash reports. */
const config: ExpoConfig = {
  ...baseConfig,
  android: {
    ...baseConfig.android,
    googleServicesFile: process.env.FIREBASE_ANDROID_FILE,
  },
  ios: { ...baseConfig.ios, googleServicesFile: process.env.FIREBASE_IOS_FILE },
  plugins: [
    ...(baseConfig.plugins ?? []),
    // Firebase's Swift package refuses the static linkage that the map needs.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    './config/with-ios-source-map.ts',
    // The last plugin runs first.
    './config/with-required-variables.ts',
  ],
};

export default config;
