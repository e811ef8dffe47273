import { randomInt } from 'node:crypto';

import type { VerifyRequest } from '@northing/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../../core/database/open-database';
import { signInCodes } from './auth-tables';
import { hashSecret } from './hash-secret';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Stores and returns a new code for `email`, replacing an earlier one. */
export async function issueSignInCode(
  database: Database,
  email: string
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: hashCode({ email, code }),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
  return code;
}

/** Deletes the code and returns `true` if it is valid, or counts an attempt. */
export function redeemSignInCode(
  database: Database,
  request: VerifyRequest
): Promise<boolean> {
  const hasEmail = eq(signInCodes.email, request.email);

  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(signInCodes)
      .where(hasEmail)
      .for('update');
    if (
      row === undefined ||
      row.attemptCount >= MAX_ATTEMPT_COUNT ||
      row.expiresAt.getTime() < Date.now()
    ) {
      return false;
    }

    if (row.codeHash !== hashCode(request)) {
      await transaction
        .update(signInCodes)
        .set({ attemptCount: row.attemptCount + 1 })
        .where(hasEmail);
      return false;
    }
    await transaction.delete(signInCodes).where(hasEmail);
    return true;
  });
}

function hashCode({ email, code }: VerifyRequest): string {
  return hashSecret(`${email}:${code}`);
}
