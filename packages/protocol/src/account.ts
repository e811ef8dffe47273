import { z } from 'zod';

import { groupSummarySchema, roleSchema } from './group';
import { nameSchema, timestampSchema } from './primitives';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits');

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z.object({ token: z.string() });

export const accountUpdateSchema = z.object({ name: nameSchema });

/** The body of `GET /me`. */
export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  name: z.string(),
  group: groupSummarySchema.nullable(),
  role: roleSchema.nullable(),
  subscriptionActive: z.boolean(),
  subscriptionEndsAt: timestampSchema.nullable(),
});
export type Account = Readonly<z.infer<typeof accountSchema>>;
