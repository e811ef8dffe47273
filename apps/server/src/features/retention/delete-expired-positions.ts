import { and, eq, lt, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { groups } from '../groups/group-tables';
import { latestPositions, positions } from '../positions/position-tables';

/** Keeps each statement, and so its locks, short. */
const BATCH_SIZE = 10_000;

/** Later than every fix time. */
const END_OF_TIME = new Date('9999-01-01');

interface Deletion {
  /** Positions with an earlier fix time are deleted. */
  readonly cutoff: Date;
  readonly signal: AbortSignal;
}

/** Deletes the positions before `cutoff`, and all those of deleted groups. */
export async function deleteExpiredPositions(
  database: Database,
  { cutoff, signal }: Deletion
): Promise<void> {
  const rows = await database
    .selectDistinct({
      groupId: sql<string>`coalesce(${groups.id}, ${latestPositions.groupId})`,
      isDeleted: sql<boolean>`${groups.id} is null`,
    })
    .from(groups)
    .fullJoin(latestPositions, eq(latestPositions.groupId, groups.id));

  for (const { groupId, isDeleted } of rows) {
    await deleteGroupPositions(database, {
      groupId,
      cutoff: isDeleted ? END_OF_TIME : cutoff,
      signal,
    });
  }
}

async function deleteGroupPositions(
  database: Database,
  { groupId, cutoff, signal }: Deletion & { groupId: string }
): Promise<void> {
  const batch = database
    .select({ ctid: sql`ctid` })
    .from(positions)
    .where(and(eq(positions.groupId, groupId), lt(positions.at, cutoff)))
    .orderBy(positions.at)
    .limit(BATCH_SIZE)
    // Another process, or the deletion of an account, has the locked rows.
    .for('update', { skipLocked: true });

  let deletedCount: number | null = BATCH_SIZE;
  while (deletedCount === BATCH_SIZE) {
    signal.throwIfAborted();
    const result = await database
      .delete(positions)
      .where(sql`ctid = any(array${batch})`);
    deletedCount = result.rowCount;
  }

  // These rows go last, because an interrupted run finds the group by them.
  const { rowCount } = await database
    .delete(latestPositions)
    .where(
      and(eq(latestPositions.groupId, groupId), lt(latestPositions.at, cutoff))
    );
  if (rowCount !== 0) {
    await publishBusEvent(database, { type: 'group-changed', groupId });
  }
}
