import { type ClientEvent, clientEventSchema } from '@northing/protocol';
import { err, fromThrowable, ok, type Result } from 'neverthrow';

import type { MemberConnection } from './member-connection';
import type { RealtimeHub } from './realtime-hub';

interface EventContext {
  readonly connection: MemberConnection;
  readonly hub: RealtimeHub;
}

const parseJson = fromThrowable(JSON.parse, () => 'frame must be JSON');

/** Applies the event in `text`, or answers a malformed one with `error`. */
export function handleClientFrame(
  text: string,
  { connection, hub }: EventContext
): void {
  const event = parseClientEvent(text);
  if (event.isErr()) {
    connection.sendEvents([
      { type: 'error', code: 'invalid-event', message: event.error },
    ]);
    return;
  }

  const { caller, groupId } = connection;
  hub.publishPosition({
    groupId,
    report: {
      ...event.value,
      entityId: caller.userId,
      entityType: 'member',
      name: caller.name,
      // PostgreSQL rejects some UTC offsets that ISO 8601 permits.
      at: new Date(event.value.at).toISOString(),
    },
  });
}

function parseClientEvent(text: string): Result<ClientEvent, string> {
  return parseJson(text).andThen((json) => {
    const event = clientEventSchema.safeParse(json);
    if (event.success) return ok(event.data);

    const [issue] = event.error.issues;
    return err(`${issue?.path.join('.') || 'event'}: ${issue?.message}`);
  });
}
