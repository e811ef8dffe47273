import { emailSchema, timestampSchema } from '@northing/protocol';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

export function parseEmailOption(text: string): string {
  const email = emailSchema.safeParse(text);
  if (!email.success) {
    throw new InvalidArgumentError('Expected an e-mail address.');
  }
  return email.data;
}

/** Parses an ISO 8601 timestamp. A date alone means the end of that UTC day. */
export function parseEndTimeOption(text: string): Date {
  if (timestampSchema.safeParse(text).success) return new Date(text);
  if (z.iso.date().safeParse(text).success) {
    return new Date(`${text}T23:59:59.999Z`);
  }
  throw new InvalidArgumentError('Expected YYYY-MM-DD or an ISO 8601 time.');
}
