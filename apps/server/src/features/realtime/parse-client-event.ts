import { type ClientEvent, clientEventSchema } from '@northing/protocol';
import { err, fromThrowable, ok, type Result } from 'neverthrow';
import { z } from 'zod';

const objectVersionSchema = z.object({
  id: z.guid(),
  updatedAt: z.string().max(64),
});
export type ObjectVersion = z.infer<typeof objectVersionSchema>;

const publishEnvelopeSchema = z.object({
  type: z.literal('publish'),
  object: objectVersionSchema,
});

interface MalformedEvent {
  readonly message: string;
  /** Set for a `publish` that names its object, and so awaits a result. */
  readonly objectVersion?: ObjectVersion;
}

const parseJson = fromThrowable(JSON.parse, (): MalformedEvent => ({
  message: 'frame must be JSON',
}));

export function parseClientEvent(
  text: string
): Result<ClientEvent, MalformedEvent> {
  return parseJson(text).andThen((json) => {
    const event = clientEventSchema.safeParse(json);
    if (event.success) return ok(event.data);

    const [issue] = event.error.issues;
    return err({
      message: `${issue?.path.join('.') || 'event'}: ${issue?.message}`,
      objectVersion: publishEnvelopeSchema.safeParse(json).data?.object,
    });
  });
}
