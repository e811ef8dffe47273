import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { leaveGroup } from '../groups/member-changes';
import { deleteEntityPositions } from '../positions/delete-positions';
import { signInCodes, users } from './auth-tables';
import type { Caller } from './caller';

/** Deletes the user, the sessions and the positions. Group objects stay. */
export function deleteAccount(
  database: Database,
  { userId, email, group }: Caller
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (group !== null) {
      await leaveGroup(transaction, {
        groupId: group.id,
        userId,
        isAccountDeleted: true,
      });
    }
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await deleteEntityPositions(transaction, userId);
    await publishBusEvent(transaction, { type: 'user-changed', userId });
  });
}
