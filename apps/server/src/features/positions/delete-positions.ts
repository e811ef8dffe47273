import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { latestPositions, positions } from './position-tables';

/** Deletes the positions of a member or tracker in every group. */
export async function deleteEntityPositions(
  transaction: Database,
  entityId: string
): Promise<void> {
  const latestRows = await transaction
    .delete(latestPositions)
    .where(eq(latestPositions.entityId, entityId))
    .returning({ groupId: latestPositions.groupId });

  // Every index of `positions` starts with the group.
  const groupIds = latestRows.map(({ groupId }) => groupId);
  await transaction
    .delete(positions)
    .where(
      and(
        inArray(positions.groupId, groupIds),
        eq(positions.entityId, entityId)
      )
    );
}
