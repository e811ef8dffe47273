import { randomUUID } from 'node:crypto';

import type { Database } from '../src/core/database/open-database';
import { users } from '../src/features/auth/auth-tables';
import { createSession } from '../src/features/auth/sessions';
import { groups, members } from '../src/features/groups/group-tables';

export interface SeededMember {
  readonly groupId: string;
  readonly userId: string;
  readonly token: string;
}

/** Inserts a subscribed group without any sign-in. The first member leads it. */
export async function seedGroup(
  database: Database,
  memberCount: number
): Promise<SeededMember[]> {
  const groupId = randomUUID();
  const userIds = Array.from({ length: memberCount }, () => randomUUID());

  await database.insert(groups).values({
    id: groupId,
    name: 'Ridge Search',
    subscriptionEndsAt: new Date('2100-01-01'),
  });
  await database.insert(users).values(
    userIds.map((id, index) => ({
      id,
      email: `${id}@example.org`,
      name: `Member ${index}`,
    }))
  );
  await database.insert(members).values(
    userIds.map((userId, index): typeof members.$inferInsert => ({
      userId,
      groupId,
      role: index === 0 ? 'leader' : 'member',
      joinedAt: new Date(),
    }))
  );
  return Promise.all(
    userIds.map(async (userId) => ({
      groupId,
      userId,
      token: await createSession(database, userId),
    }))
  );
}
