import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../apps/mobile/config/base-config';

const baseConfig = createBaseConfig('../apps/mobile/assets');

/** Needs no variable. `package.json` excludes Firebase from autolinking. */
const config: ExpoConfig = {
  ...baseConfig,
  name: 'Northing Dev',
  platforms: ['android', 'ios', 'web'],
  android: { ...baseConfig.android, package: 'app.northing.dev' },
  ios: { ...baseConfig.ios, bundleIdentifier: 'app.northing.dev' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
