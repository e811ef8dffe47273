import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { users } from '../auth/auth-tables';
import { members } from '../groups/group-tables';

export type EntityNames = ReadonlyMap<string, string>;

/** Returns, by id, every entity whose positions `groupId` may read. */
export async function readEntityNames(
  database: Database,
  groupId: string
): Promise<EntityNames> {
  const entities = await database
    .select({ id: users.id, name: users.name })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.groupId, groupId));
  return new Map(entities.map(({ id, name }) => [id, name]));
}
