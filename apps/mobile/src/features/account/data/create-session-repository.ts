import { accountSchema } from '@northing/protocol';
import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';

import type { SessionRepository, TokenStorage } from '../domain/session';

/**
 * Stores the token apart from the profile that names its server. A token counts
 * only with a profile, because the iOS keychain survives a reinstall.
 */
export function createSessionRepository(
  keyValueStorage: KeyValueStorage,
  tokenStorage: TokenStorage
): SessionRepository {
  const storedProfile = createStoredValue(keyValueStorage, {
    key: 'serverProfile.v1',
    schema: z
      .object({ baseUrl: z.string(), account: accountSchema })
      .nullable(),
    defaultValue: null,
  });

  return {
    async readSession() {
      const profile = await storedProfile.read();
      if (profile === null) {
        await tokenStorage.deleteToken();
        return null;
      }
      const token = await tokenStorage.readToken();
      return token === null ? null : { ...profile, token };
    },

    async writeSession({ baseUrl, token, account }) {
      // An interrupted write must not pair the token with another server.
      await storedProfile.write(null);
      await tokenStorage.writeToken(token);
      await storedProfile.write({ baseUrl, account });
    },

    writeAccount: ({ baseUrl, account }) =>
      storedProfile.write({ baseUrl, account }),

    async deleteSession() {
      await tokenStorage.deleteToken();
      await storedProfile.write(null);
    },
  };
}
