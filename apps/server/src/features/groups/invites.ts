import { randomInt } from 'node:crypto';

import {
  type GroupSummary,
  type Invite,
  INVITE_CODE_LENGTH,
} from '@northing/protocol';
import { and, eq, gt, gte, notExists } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { RequestError } from '../../core/errors/request-error';
import { hashSecret } from '../auth/hash-secret';
import { groups, invites, memberRemovals } from './group-tables';

const INVITE_LIFETIME_MS = 24 * 3_600_000;

/** Omits 0, 1, I, L and O, which are confused when a code is typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export async function createInvite(
  database: Database,
  groupId: string
): Promise<Invite> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  ).join('');
  const createdAt = new Date();
  const expiresAt = new Date(createdAt.getTime() + INVITE_LIFETIME_MS);

  await database
    .insert(invites)
    .values({ codeHash: hashSecret(code), groupId, createdAt, expiresAt });
  return { code, expiresAt: expiresAt.toISOString() };
}

export async function revokeInvites(
  database: Database,
  groupId: string
): Promise<void> {
  await database.delete(invites).where(eq(invites.groupId, groupId));
}

/** Returns the group that `code` invites `userId` to, locked until the commit. */
export async function lockInvitingGroup(
  transaction: Database,
  { code, userId }: { code: string; userId: string }
): Promise<GroupSummary> {
  const laterRemovals = transaction
    .select()
    .from(memberRemovals)
    .where(
      and(
        eq(memberRemovals.userId, userId),
        eq(memberRemovals.groupId, invites.groupId),
        gte(memberRemovals.removedAt, invites.createdAt)
      )
    );
  const [group] = await transaction
    .select({ id: groups.id, name: groups.name })
    .from(invites)
    .innerJoin(groups, eq(groups.id, invites.groupId))
    .where(
      and(
        eq(invites.codeHash, hashSecret(code)),
        gt(invites.expiresAt, new Date()),
        notExists(laterRemovals)
      )
    )
    .for('no key update');

  if (group === undefined) {
    throw new RequestError('invalid-invite', 'code is unknown or expired');
  }
  return group;
}
