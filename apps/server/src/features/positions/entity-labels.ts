import type { PositionReport } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { users } from '../auth/auth-tables';
import { members } from '../groups/group-tables';
import { trackers } from '../trackers/tracker-tables';

export type EntityLabels = ReadonlyMap<
  string,
  Pick<PositionReport, 'name' | 'icon'>
>;

/** Returns, by id, every entity whose positions `groupId` may read. */
export async function readEntityLabels(
  database: Database,
  groupId: string
): Promise<EntityLabels> {
  const memberRows = await database
    .select({ id: users.id, name: users.name })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.groupId, groupId));
  const trackerRows = await database
    .select({ id: trackers.id, name: trackers.name, icon: trackers.icon })
    .from(trackers)
    .where(eq(trackers.groupId, groupId));

  return new Map(
    [...memberRows, ...trackerRows].map(({ id, ...label }) => [id, label])
  );
}
