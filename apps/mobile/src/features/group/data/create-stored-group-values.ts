import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from '@/core/storage/stored-value';

import type { OwnEmergency } from '../domain/emergency-alerts';
import type { SharingConsent } from '../domain/group-state';

interface StoredGroupValues {
  readonly storedSharingConsent: StoredValue<SharingConsent | null>;
  readonly storedOwnEmergency: StoredValue<OwnEmergency | null>;
}

export function createStoredGroupValues(
  storage: KeyValueStorage
): StoredGroupValues {
  return {
    storedSharingConsent: createStoredValue(storage, {
      key: 'sharingConsent.v1',
      schema: z.object({ userId: z.string(), groupId: z.string() }).nullable(),
      defaultValue: null,
    }),
    storedOwnEmergency: createStoredValue(storage, {
      key: 'ownEmergency.v1',
      schema: z
        .object({
          id: z.string(),
          isAwaitingFix: z.boolean(),
          generatedNote: z.string(),
        })
        .nullable(),
      defaultValue: null,
    }),
  };
}
