import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { groups } from './group-tables';

/** Serializes changes to the group's members and objects until the commit. */
export async function lockGroup(
  transaction: Database,
  groupId: string
): Promise<typeof groups.$inferSelect> {
  const [group] = await transaction
    .select()
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('no key update');

  if (group === undefined) {
    throw new RequestError('group-required', 'the group no longer exists');
  }
  return group;
}
