import { z } from 'zod';

import { latLonSchema, timestampSchema } from './primitives';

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
});
export type PositionReport = Readonly<z.infer<typeof positionReportSchema>>;
