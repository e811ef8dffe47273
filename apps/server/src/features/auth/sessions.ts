import { randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { publishBusEvent } from '../../core/event-bus';
import { memoizeByInstance } from '../../core/memoize-by-instance';
import { groups, members } from '../groups/group-tables';
import { sessions, users } from './auth-tables';
import type { Caller } from './caller';
import { hashSecret } from './hash-secret';

export const MAX_IDLE_TIME_MS = 90 * 24 * 3_600_000;

/** `lastUsedAt` is written at most this often, to keep requests read-only. */
const LAST_USED_RESOLUTION_MS = 3_600_000;

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: new Date() });
  return token;
}

export function revokeSession(
  database: Database,
  { tokenHash, userId }: Caller
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    await publishBusEvent(transaction, { type: 'user-changed', userId });
  });
}

/** Every request runs this query, so it is built and planned once. */
const getCallerQuery = memoizeByInstance((database: Database) =>
  database
    .select({
      lastUsedAt: sessions.lastUsedAt,
      tokenHash: sessions.tokenHash,
      userId: users.id,
      email: users.email,
      name: users.name,
      role: members.role,
      group: {
        id: groups.id,
        name: groups.name,
        subscriptionEndsAt: groups.subscriptionEndsAt,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(groups, eq(groups.id, members.groupId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller')
);

/** Returns the caller of an unexpired session, and extends that session. */
export async function findCaller(
  database: Database,
  tokenHash: string
): Promise<Caller | null> {
  const [row] = await getCallerQuery(database).execute({ tokenHash });
  if (row === undefined) return null;

  const { lastUsedAt, ...caller } = row;
  const idleTimeMs = Date.now() - lastUsedAt.getTime();
  if (idleTimeMs > MAX_IDLE_TIME_MS) return null;
  if (idleTimeMs > LAST_USED_RESOLUTION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return caller;
}
