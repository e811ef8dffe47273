import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../apps/mobile/app.config';

const config: ExpoConfig = {
  ...appConfig,
  name: 'Northing Dev',
  platforms: ['android', 'ios', 'web'],
  android: { ...appConfig.android, package: 'app.northing.dev' },
  ios: { ...appConfig.ios, bundleIdentifier: 'app.northing.dev' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
