import { randomUUID } from 'node:crypto';

import {
  type GroupSummary,
  MAX_GROUP_MEMBER_COUNT,
  type Member,
  type Role,
} from '@northing/protocol';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { publishBusEvent } from '../../core/event-bus';
import { memoizeByInstance } from '../../core/memoize-by-instance';
import { users } from '../auth/auth-tables';
import type { Caller } from '../auth/caller';
import { latestPositions } from '../positions/position-tables';
import { groups, members } from './group-tables';
import { lockInvitingGroup } from './invites';

export interface MemberKey {
  readonly groupId: string;
  readonly userId: string;
}

export function createGroup(
  database: Database,
  { caller, name }: { caller: Caller; name: string }
): Promise<GroupSummary> {
  return database.transaction(async (transaction) => {
    const group = { id: randomUUID(), name };
    await transaction.insert(groups).values(group);
    await insertMember(transaction, {
      userId: caller.userId,
      groupId: group.id,
      role: 'leader',
    });
    return group;
  });
}

/** Idempotent, so that a client can retry after a lost response. */
export function joinGroup(
  database: Database,
  { caller, code }: { caller: Caller; code: string }
): Promise<GroupSummary> {
  return database.transaction(async (transaction) => {
    const group = await lockInvitingGroup(transaction, {
      code,
      userId: caller.userId,
    });
    if (caller.group?.id === group.id) return group;

    const memberCount = await transaction.$count(
      members,
      eq(members.groupId, group.id)
    );
    if (memberCount >= MAX_GROUP_MEMBER_COUNT) {
      throw new RequestError(
        'group-full',
        `a group has at most ${MAX_GROUP_MEMBER_COUNT} members`
      );
    }
    await insertMember(transaction, {
      userId: caller.userId,
      groupId: group.id,
      role: 'member',
    });
    await publishBusEvent(transaction, {
      type: 'group-changed',
      groupId: group.id,
    });
    return group;
  });
}

const getMembersQuery = memoizeByInstance((database: Database) =>
  database
    .select({
      userId: users.id,
      name: users.name,
      role: members.role,
      lastSeenAt: latestPositions.at,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(
      latestPositions,
      and(
        eq(latestPositions.groupId, members.groupId),
        eq(latestPositions.entityId, members.userId)
      )
    )
    .where(eq(members.groupId, sql.placeholder('groupId')))
    .orderBy(users.name)
    .prepare('list_members')
);

export async function listMembers(
  database: Database,
  groupId: string
): Promise<Member[]> {
  const rows = await getMembersQuery(database).execute({ groupId });
  return rows.map((row) => ({
    ...row,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
  }));
}

export async function requireMember(
  database: Database,
  { groupId, userId }: MemberKey
): Promise<{ userId: string; name: string; role: Role; joinedAt: Date }> {
  const [member] = await database
    .select({
      name: users.name,
      role: members.role,
      joinedAt: members.joinedAt,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.groupId, groupId), eq(members.userId, userId)));

  if (member === undefined) {
    throw new RequestError('not-found', `the group has no member ${userId}`);
  }
  return { userId, ...member };
}

async function insertMember(
  transaction: Database,
  member: MemberKey & { role: Role }
): Promise<void> {
  const { rowCount } = await transaction
    .insert(members)
    .values({ ...member, joinedAt: new Date() })
    .onConflictDoNothing();

  if (rowCount === 0) {
    throw new RequestError('already-in-group', 'the caller is in a group');
  }
}
