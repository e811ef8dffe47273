import { z } from 'zod';

import { entityIdSchema } from './group';
import { latLonSchema, timestampSchema } from './primitives';

/** The limit of an upload and of a history page. */
export const MAX_POSITION_BATCH_SIZE = 1000;

/** A position as its owner reports it. */
export const ownPositionSchema = latLonSchema.extend({
  /** Metres per second. */
  speed: z.number().min(0).nullable(),
  /** Degrees from true north. */
  heading: z.number().min(0).max(360).nullable(),
  /** The time of the fix. */
  at: timestampSchema,
  accuracyM: z.number().min(0).nullish(),
  batteryPercent: z.number().min(0).max(100).nullish(),
});
export type OwnPosition = Readonly<z.infer<typeof ownPositionSchema>>;

/** A position as the server distributes it. */
export const positionReportSchema = ownPositionSchema.extend({
  entityId: z.string(),
  entityType: z.enum(['member', 'tracker']),
  name: z.string(),
  /** Of a tracker only. */
  icon: z.string().optional(),
  /** The name of the member who received this position by SMS. */
  relayedBy: z.string().optional(),
});
export type PositionReport = Readonly<z.infer<typeof positionReportSchema>>;

export const positionUploadSchema = z.object({
  positions: z.array(ownPositionSchema).max(MAX_POSITION_BATCH_SIZE),
});

export const relayedPositionSchema = latLonSchema.extend({
  /** The member who sent the SMS. */
  entityId: entityIdSchema,
  at: timestampSchema,
});
export type RelayedPosition = Readonly<z.infer<typeof relayedPositionSchema>>;

/** PostgreSQL has no year 0, and a UTC offset can push 9999 to 10000. */
const timeBoundSchema = timestampSchema.regex(
  /^[12]/,
  'year must be between 1000 and 2999'
);

/** An empty parameter counts as a missing one. Both bounds are inclusive. */
export const positionHistoryQuerySchema = z.object({
  from: timeBoundSchema.or(z.literal('')).optional(),
  to: timeBoundSchema.or(z.literal('')).optional(),
  entityId: entityIdSchema.or(z.literal('')).optional(),
  cursor: z.string().optional(),
});
export type PositionHistoryQuery = Readonly<
  z.infer<typeof positionHistoryQuerySchema>
>;

export const positionHistoryPageSchema = z.object({
  positions: z.array(positionReportSchema),
  nextCursor: z.string().nullable(),
});
export type PositionHistoryPage = Readonly<
  z.infer<typeof positionHistoryPageSchema>
>;
