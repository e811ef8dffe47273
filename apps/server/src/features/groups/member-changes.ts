import type { Role } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { publishBusEvent } from '../../core/event-bus';
import { type Caller, requireLeader } from '../auth/caller';
import { groups, memberRemovals, members } from './group-tables';
import { lockGroup } from './lock-group';
import { type MemberKey, requireMember } from './membership';

/**
 * Runs `operation` if `caller` is still a leader once the group is locked. Two
 * leaders who remove each other would otherwise delete the group.
 */
export function runAsLeader(
  { database, caller }: { database: Database; caller: Caller },
  operation: (transaction: Database) => Promise<void>
): Promise<void> {
  const groupId = requireLeader(caller).id;
  return database.transaction(async (transaction) => {
    await lockGroup(transaction, groupId);
    const { role } = await requireMember(transaction, {
      groupId,
      userId: caller.userId,
    });
    requireLeader({ ...caller, role });
    await operation(transaction);
  });
}

export function changeMemberRole(
  database: Database,
  { groupId, userId, role }: MemberKey & { role: Role }
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockGroup(transaction, groupId);
    await requireMember(transaction, { groupId, userId });
    await transaction
      .update(members)
      .set({ role })
      .where(eq(members.userId, userId));
    requireRemainingLeader(await listRoles(transaction, groupId));

    await publishBusEvent(transaction, { type: 'user-changed', userId });
    await publishBusEvent(transaction, { type: 'group-changed', groupId });
  });
}

/** Removes a member against their will, and voids their earlier invites. */
export function removeMember(
  database: Database,
  member: MemberKey
): Promise<void> {
  return database.transaction(async (transaction) => {
    await leaveGroup(transaction, member);
    const removedAt = new Date();
    await transaction
      .insert(memberRemovals)
      .values({ ...member, removedAt })
      .onConflictDoUpdate({
        target: [memberRemovals.userId, memberRemovals.groupId],
        set: { removedAt },
      });
  });
}

/**
 * Ends a membership. The group is deleted with its last member; its positions,
 * which can be millions, are left to the retention job.
 */
export function leaveGroup(
  database: Database,
  member: MemberKey & { isAccountDeleted?: boolean }
): Promise<void> {
  const { groupId, userId, isAccountDeleted } = member;

  return database.transaction(async (transaction) => {
    await lockGroup(transaction, groupId);
    await requireMember(transaction, member);
    await transaction.delete(members).where(eq(members.userId, userId));

    const roles = await listRoles(transaction, groupId);
    if (roles.length > 0) {
      requireRemainingLeader(roles);
    } else {
      await transaction.delete(groups).where(eq(groups.id, groupId));
    }
    await publishBusEvent(transaction, {
      type: 'entity-removed',
      groupId,
      entityId: userId,
      isAccountDeleted,
    });
  });
}

async function listRoles(database: Database, groupId: string): Promise<Role[]> {
  const rows = await database
    .selectDistinct({ role: members.role })
    .from(members)
    .where(eq(members.groupId, groupId));
  return rows.map(({ role }) => role);
}

function requireRemainingLeader(roles: readonly Role[]): void {
  if (!roles.includes('leader')) {
    throw new RequestError('last-leader', 'make another member a leader first');
  }
}
