import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from '@/core/storage/stored-value';

import type { SharingConsent } from '../domain/group-state';
import type { UnlocatedEmergency } from '../domain/raise-emergency';

interface StoredGroupValues {
  readonly storedSharingConsent: StoredValue<SharingConsent | null>;
  readonly storedOwnEmergencyId: StoredValue<string | null>;
  readonly storedUnlocatedEmergency: StoredValue<UnlocatedEmergency | null>;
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
    storedOwnEmergencyId: createStoredValue(storage, {
      key: 'ownEmergencyId.v1',
      schema: z.string().nullable(),
      defaultValue: null,
    }),
    storedUnlocatedEmergency: createStoredValue(storage, {
      key: 'unlocatedEmergency.v1',
      schema: z.object({ id: z.string(), note: z.string() }).nullable(),
      defaultValue: null,
    }),
  };
}
