import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  buildEmergency,
  isActiveEmergency,
  type MapObject,
} from '@northing/protocol';
import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { lockGroup } from '../groups/lock-group';
import { findStoredObject } from '../objects/object-queries';
import { storeObject } from '../objects/store-object';
import { latestPositions } from '../positions/position-tables';
import type { RegisteredTracker } from './tracker-registry';
import { trackerAlarms } from './tracker-tables';

/** Devices repeat an SOS at intervals of up to 3 minutes. */
const REPETITION_WINDOW_MS = 10 * 60_000;

interface TrackerSos {
  readonly tracker: RegisteredTracker;
  readonly deviceTimeMs: number | null;
}

type TrackerAlarm = typeof trackerAlarms.$inferSelect;

/**
 * Raises an emergency at the tracker's latest stored position. A repeated SOS
 * moves that emergency, and a retransmission does not undo its cancellation.
 */
export function raiseTrackerEmergency(
  database: Database,
  sos: TrackerSos
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockGroup(transaction, sos.tracker.groupId);
    const alarm: TrackerAlarm = {
      trackerId: sos.tracker.id,
      emergencyId: await upsertEmergency(transaction, sos),
      receivedAt: new Date(),
      deviceTimeMs: sos.deviceTimeMs,
    };
    await transaction
      .insert(trackerAlarms)
      .values(alarm)
      .onConflictDoUpdate({ target: trackerAlarms.trackerId, set: alarm });
  });
}

/** Returns the id of the emergency to which the SOS belongs. */
async function upsertEmergency(
  transaction: Database,
  { tracker, deviceTimeMs }: TrackerSos
): Promise<string> {
  const { groupId, name: updatedBy } = tracker;
  const alarm = await findRecentAlarm(transaction, tracker.id);
  if (deviceTimeMs !== null && alarm?.deviceTimeMs === deviceTimeMs) {
    return alarm.emergencyId;
  }

  const emergency = await buildTrackerEmergency(transaction, tracker);
  const stored =
    alarm &&
    (await findStoredObject(transaction, { groupId, id: alarm.emergencyId }));
  if (!stored || !isActiveEmergency(stored.object)) {
    await storeObject(transaction, { groupId, updatedBy, object: emergency });
    return emergency.id;
  }

  const { coords, note, updatedAt } = emergency;
  if (!isDeepStrictEqual(coords, stored.object.coords)) {
    const object = { ...stored.object, coords, note, updatedAt };
    await storeObject(transaction, { groupId, updatedBy, object });
  }
  return stored.object.id;
}

async function findRecentAlarm(
  database: Database,
  trackerId: string
): Promise<TrackerAlarm | undefined> {
  const windowStart = new Date(Date.now() - REPETITION_WINDOW_MS);
  const [alarm] = await database
    .select()
    .from(trackerAlarms)
    .where(
      and(
        eq(trackerAlarms.trackerId, trackerId),
        gt(trackerAlarms.receivedAt, windowStart)
      )
    );
  return alarm;
}

async function buildTrackerEmergency(
  database: Database,
  { id, groupId, name }: RegisteredTracker
): Promise<MapObject> {
  const [row] = await database
    .select()
    .from(latestPositions)
    .where(
      and(
        eq(latestPositions.groupId, groupId),
        eq(latestPositions.entityId, id)
      )
    );
  const emergency = buildEmergency({
    id: randomUUID(),
    groupId,
    name,
    position: row ? { ...row, at: row.at.toISOString() } : null,
    nowMs: Date.now(),
  });
  return { ...emergency, source: 'server' };
}
