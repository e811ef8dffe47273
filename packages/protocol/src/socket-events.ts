import { z } from 'zod';

import { errorBodySchema } from './errors';
import { publishedObjectSchema } from './group-object';
import { mapObjectSchema } from './map-object';
import { ownPositionSchema, positionReportSchema } from './position';
import { timestampSchema } from './primitives';

export const SOCKET_CLOSE_CODES = {
  signedOut: 4401,
  subscriptionExpired: 4403,
  removedFromGroup: 4404,
} as const;

export const socketQuerySchema = z.object({
  cursor: z.string().optional(),
  /** The group that the client expects. The socket closes for any other. */
  groupId: z.string().toLowerCase().optional(),
});

export const clientEventSchema = z.discriminatedUnion('type', [
  ownPositionSchema.extend({
    type: z.literal('position'),
    /** Ignored: the server takes the identity from the token. */
    entityId: z.string().optional(),
  }),
  z.object({ type: z.literal('publish'), object: publishedObjectSchema }),
]);
export type ClientEvent = Readonly<z.infer<typeof clientEventSchema>>;

const objectEventSchema = z.object({
  type: z.literal('object'),
  object: mapObjectSchema,
  cursor: z.string(),
  /** The name of the member or tracker that made this version. */
  updatedBy: z.string(),
});
export type ObjectEvent = Readonly<z.infer<typeof objectEventSchema>>;

const publishResultSchema = z.object({
  type: z.literal('publish-result'),
  id: z.string(),
  /** The value that the client sent. */
  updatedAt: z.string(),
  status: z.enum(['stored', 'superseded', 'rejected']),
  code: z.string().optional(),
  /** The group's stored version, if there is one. */
  object: mapObjectSchema.optional(),
  updatedBy: z.string().optional(),
});
export type PublishResult = Readonly<z.infer<typeof publishResultSchema>>;

export const serverEventSchema = z.discriminatedUnion('type', [
  positionReportSchema.extend({ type: z.literal('position') }),
  objectEventSchema,
  publishResultSchema,
  z.object({ type: z.literal('member-removed'), entityId: z.string() }),
  /** The response of `GET /group` has changed. */
  z.object({ type: z.literal('group-changed') }),
  z.object({ type: z.literal('heartbeat'), serverTime: timestampSchema }),
  /** The client's cursor is foreign, so every stored object follows. */
  z.object({ type: z.literal('cursor-reset') }),
  z.object({ type: z.literal('synced'), cursor: z.string() }),
  errorBodySchema.extend({ type: z.literal('error') }),
]);
export type ServerEvent = Readonly<z.infer<typeof serverEventSchema>>;
