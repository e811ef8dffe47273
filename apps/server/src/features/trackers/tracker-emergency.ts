import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  buildEmergency,
  isActiveEmergency,
  type MapObject,
} from '@northing/protocol';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { lockGroup } from '../groups/lock-group';
import { findStoredObject } from '../objects/object-queries';
import { storeObject } from '../objects/store-object';
import { latestPositions } from '../positions/position-tables';
import type { RegisteredTracker } from './tracker-registry';
import { trackerAlarms } from './tracker-tables';

/** An SOS this soon after the previous one belongs to the same emergency. */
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
  const [alarm] = await transaction
    .select()
    .from(trackerAlarms)
    .where(eq(trackerAlarms.trackerId, tracker.id));
  const isRepetition =
    alarm !== undefined &&
    Date.now() - alarm.receivedAt.getTime() < REPETITION_WINDOW_MS;
  if (
    isRepetition &&
    deviceTimeMs !== null &&
    deviceTimeMs === alarm.deviceTimeMs
  ) {
    return alarm.emergencyId;
  }

  const previous =
    alarm &&
    (await findActiveEmergency(transaction, {
      groupId,
      id: alarm.emergencyId,
    }));
  const emergency = await buildTrackerEmergency(transaction, tracker);
  const { coords, note, updatedAt } = emergency;
  const saveObject = (object: MapObject): Promise<unknown> =>
    storeObject(transaction, { groupId, updatedBy, object });

  if (previous && isRepetition) {
    const hasMoved = !isDeepStrictEqual(coords, previous.coords);
    if (hasMoved) await saveObject({ ...previous, coords, note, updatedAt });
    return previous.id;
  }
  // Clients alert once per id, so a forgotten emergency is replaced, not reused.
  if (previous) await saveObject({ ...previous, deleted: true, updatedAt });
  await saveObject(emergency);
  return emergency.id;
}

async function findActiveEmergency(
  database: Database,
  key: { groupId: string; id: string }
): Promise<MapObject | null> {
  const stored = await findStoredObject(database, key);
  return stored && isActiveEmergency(stored.object) ? stored.object : null;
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
