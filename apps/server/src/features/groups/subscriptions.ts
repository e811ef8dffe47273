import type { GroupSummary } from '@northing/protocol';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { users } from '../auth/auth-tables';
import { groups, members } from './group-tables';

/**
 * Sets the end of the subscription of the group in which `email` is a member.
 * An `endsAt` in the past ends the subscription.
 */
export function grantSubscription(
  database: Database,
  { email, endsAt }: { email: string; endsAt: Date }
): Promise<GroupSummary> {
  return database.transaction(async (transaction) => {
    const groupIds = transaction
      .select({ id: members.groupId })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(users.email, email));
    const [group] = await transaction
      .update(groups)
      .set({ subscriptionEndsAt: endsAt })
      .where(inArray(groups.id, groupIds))
      .returning({ id: groups.id, name: groups.name });
    if (group === undefined) {
      throw new Error(`no group has a member with the address ${email}`);
    }

    await publishBusEvent(transaction, {
      type: 'subscription-changed',
      groupId: group.id,
    });
    return group;
  });
}
