import { latLonSchema } from '@northing/protocol';
import { z } from 'zod';

import {
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from '@/core/storage/stored-value';

import type { OwnEmergency } from '../domain/emergency-state';
import type { SharingConsent } from '../domain/group-state';

const estimateSchema = z.object({
  position: latLonSchema,
  timeMs: z.number(),
  accuracyM: z.number(),
  isCurrent: z.boolean(),
  note: z.string(),
});

/** The first stored format is one such record, without the defaulted fields. */
const ownEmergencySchema = z.object({
  id: z.string(),
  isAwaitingFix: z.boolean(),
  generatedNote: z.string(),
  userId: z.string().nullable().default(null),
  groupId: z.string().nullable().default(null),
  estimate: estimateSchema.nullable().default(null),
  replacedPositions: z.array(latLonSchema).default([]),
  replacedNotes: z.array(z.string()).default([]),
  isAssumedActive: z.boolean().default(false),
});

interface StoredGroupValues {
  readonly storedSharingConsent: StoredValue<SharingConsent | null>;
  readonly storedOwnEmergencies: StoredValue<readonly OwnEmergency[]>;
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
    storedOwnEmergencies: createStoredValue<readonly OwnEmergency[]>(storage, {
      key: 'ownEmergency.v1',
      schema: z.union([
        z.array(ownEmergencySchema),
        ownEmergencySchema.transform((ownEmergency) => [ownEmergency]),
      ]),
      defaultValue: [],
    }),
  };
}
