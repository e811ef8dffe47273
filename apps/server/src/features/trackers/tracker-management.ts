import { randomUUID } from 'node:crypto';

import {
  MAX_GROUP_TRACKER_COUNT,
  type Tracker,
  type TrackerCreation,
} from '@northing/protocol';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { publishBusEvent } from '../../core/event-bus';
import { memoizeByInstance } from '../../core/memoize-by-instance';
import { type Caller, requireGroup } from '../auth/caller';
import { lockGroup } from '../groups/lock-group';
import { deleteEntityPositions } from '../positions/delete-positions';
import { latestPositions } from '../positions/position-tables';
import { trackers } from './tracker-tables';

export function addTracker(
  database: Database,
  fields: TrackerCreation & { groupId: string }
): Promise<Tracker> {
  const { groupId } = fields;
  return database.transaction(async (transaction) => {
    await lockGroup(transaction, groupId);
    const trackerCount = await transaction.$count(
      trackers,
      eq(trackers.groupId, groupId)
    );
    if (trackerCount >= MAX_GROUP_TRACKER_COUNT) {
      throw new RequestError(
        'tracker-limit',
        `a group has at most ${MAX_GROUP_TRACKER_COUNT} trackers`
      );
    }

    const tracker = { ...fields, id: randomUUID() };
    const { rowCount } = await transaction
      .insert(trackers)
      .values(tracker)
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new RequestError('imei-in-use', 'imei is already registered');
    }
    await publishBusEvent(transaction, { type: 'group-changed', groupId });
    return { ...tracker, lastSeenAt: null, lastContactAt: null };
  });
}

const getTrackersQuery = memoizeByInstance((database: Database) =>
  database
    .select({ tracker: trackers, lastSeenAt: latestPositions.at })
    .from(trackers)
    .leftJoin(
      latestPositions,
      and(
        eq(latestPositions.groupId, trackers.groupId),
        eq(latestPositions.entityId, trackers.id)
      )
    )
    .where(eq(trackers.groupId, sql.placeholder('groupId')))
    .orderBy(trackers.name, trackers.id)
    .prepare('list_trackers')
);

/** Returns the trackers of the group of `caller`. */
export async function listTrackers(
  database: Database,
  caller: Caller
): Promise<Tracker[]> {
  const groupId = requireGroup(caller).id;
  const rows = await getTrackersQuery(database).execute({ groupId });
  return rows.map(({ tracker, lastSeenAt }) => ({
    ...tracker,
    imei: caller.role === 'leader' ? tracker.imei : null,
    lastSeenAt: lastSeenAt?.toISOString() ?? null,
    lastContactAt: tracker.lastContactAt?.toISOString() ?? null,
  }));
}

export function removeTracker(
  database: Database,
  { groupId, id }: { groupId: string; id: string }
): Promise<void> {
  return deleteTracker(database, [
    eq(trackers.groupId, groupId),
    eq(trackers.id, id),
  ]);
}

/** Removes the tracker with `imei` from whichever group has it. */
export function releaseTracker(
  database: Database,
  imei: string
): Promise<void> {
  return deleteTracker(database, [eq(trackers.imei, imei)]);
}

function deleteTracker(
  database: Database,
  conditions: readonly SQL[]
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [tracker] = await transaction
      .delete(trackers)
      .where(and(...conditions))
      .returning();
    if (tracker === undefined) {
      throw new RequestError('not-found', 'no such tracker is registered');
    }
    await deleteEntityPositions(transaction, tracker.id);
    await publishBusEvent(transaction, {
      type: 'entity-removed',
      groupId: tracker.groupId,
      entityId: tracker.id,
    });
  });
}
