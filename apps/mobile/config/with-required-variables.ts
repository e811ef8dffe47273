import { parseServerAddress } from '@northing/client';
import { signingKeySchema } from '@northing/protocol';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { z } from 'zod';

const variableSchema = z
  .string('is not set')
  .trim()
  .min(1, { error: 'is not set', abort: true });

const commonSchema = z.object({
  DEFAULT_SERVER_URL: variableSchema.refine(
    (text) => parseServerAddress(text).isOk(),
    'must be an https address, or an http address on a private network'
  ),
  LICENCE_PUBLIC_KEY: variableSchema.refine(
    (text) => signingKeySchema.safeParse(text).success,
    'is not an Ed25519 public key'
  ),
  PRIVACY_POLICY_URL: z
    .url({ protocol: /^https$/, error: 'must be an https address' })
    .optional(),
});

const ENVIRONMENT_SCHEMAS = {
  android: commonSchema.extend({
    FIREBASE_ANDROID_FILE: variableSchema,
    GOOGLE_MAPS_ANDROID_KEY: variableSchema,
  }),
  ios: commonSchema.extend({
    FIREBASE_IOS_FILE: variableSchema,
    GOOGLE_MAPS_IOS_KEY: variableSchema,
  }),
};

type Platform = keyof typeof ENVIRONMENT_SCHEMAS;

const withPlatformCheck: ConfigPlugin<Platform> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      const { error } = ENVIRONMENT_SCHEMAS[platform].safeParse(process.env);
      if (error === undefined) return modConfig;

      const problems = error.issues.map(
        ({ path, message }) => `  ${path.join('.')} ${message}\n`
      );
      throw new Error(
        `cannot build a release (see docs/building.md):\n${problems.join('')}`
      );
    },
  ]);

/** Stops a prebuild with an incomplete environment. An export runs no mod. */
const withRequiredVariables: ConfigPlugin = (config) =>
  withPlatformCheck(withPlatformCheck(config, 'android'), 'ios');

export default withRequiredVariables;
