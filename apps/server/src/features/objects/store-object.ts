import { isDeepStrictEqual } from 'node:util';

import {
  isActiveEmergency,
  type MapObject,
  MAX_GROUP_OBJECT_COUNT,
  type PublishRejectionCode,
  type PublishResult,
} from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { groups } from '../groups/group-tables';
import { lockGroup } from '../groups/lock-group';
import { findStoredObject, type StoredObject } from './object-queries';
import { groupObjects } from './object-tables';

const MAX_CLOCK_LEAD_MS = 5000;

interface ObjectEdit extends StoredObject {
  readonly groupId: string;
}

/** `object` and `updatedBy` describe the version that the group now has. */
export interface StoreOutcome extends Partial<StoredObject> {
  readonly status: PublishResult['status'];
  readonly code?: PublishRejectionCode;
}

/**
 * Stores `edit` unless the group has a version that is as late. On commit,
 * every server process sends the object to the group's sockets.
 */
export function storeObject(
  database: Database,
  edit: ObjectEdit
): Promise<StoreOutcome> {
  const { groupId, updatedBy } = edit;
  const { id } = edit.object;

  return database.transaction(async (transaction) => {
    // The lock makes the commit order equal to the revision order.
    const group = await lockGroup(transaction, groupId);
    const stored = await findStoredObject(transaction, { groupId, id });
    // PostgreSQL ignores the letter case of a UUID, but clients compare text.
    const object = { ...edit.object, groupId, id: stored?.object.id ?? id };

    const code = findRejectionCode(edit);
    if (code !== null) return { status: 'rejected', code, ...stored };
    if (stored && !isLaterVersion(object, stored.object)) {
      const isRetry = isDeepStrictEqual(object, stored.object);
      return { status: isRetry ? 'stored' : 'superseded', ...stored };
    }

    const addedCount = countLive(object) - countLive(stored?.object);
    const isFull = group.objectCount >= MAX_GROUP_OBJECT_COUNT;
    if (isFull && addedCount > 0 && !isActiveEmergency(object)) {
      return { status: 'rejected', code: 'object-limit', ...stored };
    }

    const revision = group.revision + 1;
    await upsertObject(transaction, { groupId, object, updatedBy, revision });
    await transaction
      .update(groups)
      .set({ revision, objectCount: group.objectCount + addedCount })
      .where(eq(groups.id, groupId));
    await publishBusEvent(transaction, { type: 'objects-changed', groupId });
    return { status: 'stored', object, updatedBy };
  });
}

function findRejectionCode({
  groupId,
  object,
}: ObjectEdit): PublishRejectionCode | null {
  if ((object.groupId?.toLowerCase() ?? groupId) !== groupId)
    return 'wrong-group';

  const clockLeadMs = Date.parse(object.updatedAt) - Date.now();
  return clockLeadMs > MAX_CLOCK_LEAD_MS ? 'timestamp-in-future' : null;
}

function isLaterVersion(object: MapObject, other: MapObject): boolean {
  return Date.parse(object.updatedAt) > Date.parse(other.updatedAt);
}

function countLive(object: MapObject | undefined): number {
  return object === undefined || object.deleted ? 0 : 1;
}

async function upsertObject(
  transaction: Database,
  edit: ObjectEdit & { revision: number }
): Promise<void> {
  const { id, coords } = edit.object;
  const row = { ...edit, id, vertexCount: coords.length };
  await transaction
    .insert(groupObjects)
    .values(row)
    .onConflictDoUpdate({
      target: [groupObjects.groupId, groupObjects.id],
      set: row,
    });
}
