import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
];

/**
 * Google Play infers required hardware from the permissions, and would hide the
 * app from a device without a camera.
 */
export const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map(
      (name) => ({ $: { 'android:name': name, 'android:required': 'false' } })
    );
    return manifestConfig;
  });
