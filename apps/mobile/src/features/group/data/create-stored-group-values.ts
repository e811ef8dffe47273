import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from '@/core/storage/stored-value';

import type { StoredEmergencyValues } from '../domain/emergency-store';
import type { SharingConsent } from '../domain/group-state';

const ownEmergencySchema = z.object({
  id: z.string(),
  isAwaitingFix: z.boolean(),
  accuracyM: z.number().nullable().default(null),
  generatedNote: z.string(),
  accuracyNotes: z.array(z.string()).readonly().default([]),
  isAssumedActive: z.boolean().default(false),
});

interface StoredGroupValues extends StoredEmergencyValues {
  readonly storedSharingConsent: StoredValue<SharingConsent | null>;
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
    storedOwnEmergencies: createStoredValue(storage, {
      key: 'ownEmergencies.v1',
      schema: z.record(z.string(), ownEmergencySchema),
      defaultValue: {},
    }),
    storedLegacyEmergency: createStoredValue(storage, {
      key: 'ownEmergency.v1',
      schema: ownEmergencySchema.nullable(),
      defaultValue: null,
    }),
  };
}
