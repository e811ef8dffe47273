import { DrizzleQueryError } from 'drizzle-orm';

/** Returns a description of `error` that is safe to log. */
export function describeError(error: unknown): string {
  // The message of a query error lists the parameters: hashes and coordinates.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  // A refused connection to a dual-stack host has an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
