import { z } from 'zod';

import { errorBodySchema } from './errors';
import { ownPositionSchema, positionReportSchema } from './position';
import { timestampSchema } from './primitives';

export const SOCKET_CLOSE_CODES = {
  signedOut: 4401,
  subscriptionExpired: 4403,
  removedFromGroup: 4404,
} as const;

export const clientEventSchema = z.discriminatedUnion('type', [
  ownPositionSchema.extend({
    type: z.literal('position'),
    /** Ignored: the server takes the identity from the token. */
    entityId: z.string().optional(),
  }),
]);
export type ClientEvent = Readonly<z.infer<typeof clientEventSchema>>;

export const serverEventSchema = z.discriminatedUnion('type', [
  positionReportSchema.extend({ type: z.literal('position') }),
  z.object({ type: z.literal('heartbeat'), serverTime: timestampSchema }),
  z.object({ type: z.literal('synced'), cursor: z.string() }),
  errorBodySchema.extend({ type: z.literal('error') }),
]);
export type ServerEvent = Readonly<z.infer<typeof serverEventSchema>>;
