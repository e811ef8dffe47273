import type { Database } from '../../core/database/open-database';
import { listChangedObjects } from '../objects/object-queries';
import {
  formatCursor,
  parseCursor,
  readLatestCursor,
  type SyncCursor,
} from '../objects/sync-cursor';
import type { GroupChannel } from './group-channel';
import type { MemberConnection } from './member-connection';
import { encodeObjectFrames } from './object-feed';

interface CatchUpContext {
  readonly database: Database;
  readonly channel: GroupChannel;
  readonly connection: MemberConnection;
}

/** Sends the latest positions, the objects after `cursorText`, and `synced`. */
export async function sendCatchUp(
  cursorText: string,
  context: CatchUpContext
): Promise<void> {
  const { database, channel, connection } = context;
  await sendLatestPositions(context);

  const latestCursor = await readLatestCursor(database, connection.groupId);
  const clientCursor = parseCursor(cursorText, latestCursor);
  if (clientCursor === null && cursorText !== '') {
    connection.sendEvents([{ type: 'cursor-reset' }]);
  }

  let cursor = clientCursor ?? { ...latestCursor, revision: 0 };
  while (connection.isOpen && cursor.revision < latestCursor.revision) {
    const nextCursor = await sendObjectPage(cursor, context);
    if (nextCursor === null) break;

    cursor = nextCursor;
    await connection.waitUntilFlushed();
  }

  connection.sendEvents([{ type: 'synced', cursor: formatCursor(cursor) }]);
  if (connection.isOpen) await channel.objectFeed.subscribe(connection, cursor);
}

function sendLatestPositions({
  channel,
  connection,
}: CatchUpContext): Promise<void> {
  return connection.runExclusive(async () => {
    const reports = await channel.latestReports.listReports();
    connection.sendEvents(
      reports.map((report) => ({ type: 'position', ...report }))
    );
  });
}

/** Returns the cursor after the page, or `null` if no object follows. */
function sendObjectPage(
  cursor: SyncCursor,
  { database, connection }: CatchUpContext
): Promise<SyncCursor | null> {
  return connection.runExclusive(async () => {
    const rows = await listChangedObjects(database, cursor);
    const revision = rows.at(-1)?.revision;
    if (revision === undefined) return null;

    connection.writeFrames(encodeObjectFrames(rows, cursor));
    return { ...cursor, revision };
  });
}
