import { MAX_NAME_LENGTH } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { users } from './auth-tables';
import type { Caller } from './caller';

/** Returns the user id for `email`. A new user is named by the local part. */
export async function findOrCreateUser(
  database: Database,
  email: string
): Promise<string> {
  const name = email.replace(/@.*/, '').slice(0, MAX_NAME_LENGTH);
  const [user] = await database
    .insert(users)
    .values({ email, name })
    // `do nothing` would return no row for an existing user.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });

  if (user === undefined) throw new Error('upsert of users returned no row');
  return user.id;
}

export function renameUser(
  database: Database,
  { userId, name, group }: Caller
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(users).set({ name }).where(eq(users.id, userId));
    await publishBusEvent(transaction, { type: 'user-changed', userId });
    if (group === null) return;

    await publishBusEvent(transaction, {
      type: 'group-changed',
      groupId: group.id,
    });
  });
}
