import { parseServerAddress } from '@northing/client';
import { signingKeySchema } from '@northing/protocol';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extraSchema = z.object({
  defaultServerUrl: z.string().default(''),
  licencePublicKey: z
    .string()
    .trim()
    .pipe(signingKeySchema)
    .nullable()
    .catch(null),
  hasMapKey: z.record(z.string(), z.boolean()),
});

export interface BuildConfig {
  readonly defaultServerUrl: string | null;
  readonly licencePublicKey: string | null;
  readonly hasMapKey: boolean;
}

/** Reads the values that `app.config.ts` takes from the environment. */
export function readBuildConfig(): BuildConfig {
  const extra = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    defaultServerUrl: parseServerAddress(extra.defaultServerUrl).unwrapOr(null),
    licencePublicKey: extra.licencePublicKey,
    hasMapKey: extra.hasMapKey[Platform.OS] ?? false,
  };
}

export function readPrivacyPolicyUrl(): string | null {
  return Constants.expoConfig?.extra?.privacyPolicyUrl || null;
}
