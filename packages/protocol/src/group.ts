import { z } from 'zod';

import { nameSchema, timestampSchema } from './primitives';
import { trackerSchema } from './tracker';

export const MAX_GROUP_MEMBER_COUNT = 1000;
export const INVITE_CODE_LENGTH = 10;

export const roleSchema = z.enum(['member', 'leader']);
export type Role = z.infer<typeof roleSchema>;

/** The id of a member or a tracker, in the letter case that PostgreSQL returns. */
export const entityIdSchema = z.guid().toLowerCase();

export const memberParamsSchema = z.object({ userId: entityIdSchema });

export const memberUpdateSchema = z.object({ role: roleSchema });

export const groupCreationSchema = z.object({ name: nameSchema });

export const groupSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
});
export type GroupSummary = Readonly<z.infer<typeof groupSummarySchema>>;

const memberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  role: roleSchema,
  lastSeenAt: timestampSchema.nullable(),
});
export type Member = Readonly<z.infer<typeof memberSchema>>;

export const groupSchema = groupSummarySchema.extend({
  members: z.array(memberSchema),
  trackers: z.array(trackerSchema).default([]),
});
export type Group = Readonly<z.infer<typeof groupSchema>>;

export const inviteSchema = z.object({
  code: z.string(),
  expiresAt: timestampSchema,
});
export type Invite = Readonly<z.infer<typeof inviteSchema>>;

/** Ignores letter case, spaces and hyphens, including typographic ones. */
export const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, ''))
  .toUpperCase()
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `must be ${INVITE_CODE_LENGTH} letters and digits`
  );

export const joinRequestSchema = z.object({ code: inviteCodeSchema });

/** Groups `code` for reading aloud: `K7QM2-XWD9F`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
