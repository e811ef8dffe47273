import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { memoizeByInstance } from '../../core/memoize-by-instance';
import { groups } from '../groups/group-tables';

/** A client with this cursor has every object up to `revision`. */
export interface SyncCursor {
  readonly groupId: string;
  readonly epoch: string;
  readonly revision: number;
}

export function formatCursor({ groupId, epoch, revision }: SyncCursor): string {
  return `${groupId}.${epoch}.${revision}`;
}

/** Returns `null` unless `text` names `latestCursor` or a predecessor of it. */
export function parseCursor(
  text: string,
  latestCursor: SyncCursor
): SyncCursor | null {
  const revision = Number(/\.(\d+)$/.exec(text)?.[1]);
  const cursor = { ...latestCursor, revision };
  const isKnown =
    revision <= latestCursor.revision && formatCursor(cursor) === text;
  return isKnown ? cursor : null;
}

const getLatestCursorQuery = memoizeByInstance((database: Database) =>
  database
    .select({ epoch: groups.syncEpoch, revision: groups.revision })
    .from(groups)
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('read_latest_cursor')
);

export async function readLatestCursor(
  database: Database,
  groupId: string
): Promise<SyncCursor> {
  const [group] = await getLatestCursorQuery(database).execute({ groupId });
  if (group === undefined) throw new Error(`group ${groupId} does not exist`);
  return { groupId, ...group };
}

/** Invalidates every cursor, and makes every client reconnect. */
export function resetSyncEpoch(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(groups).set({ syncEpoch: randomUUID() });
    await publishBusEvent(transaction, { type: 'epoch-changed' });
  });
}
