import type { Database } from '../../core/database/open-database';
import { findStoredObject } from '../objects/object-queries';
import { storeObject, type StoreOutcome } from '../objects/store-object';
import { buildMemberReport } from '../positions/build-member-report';
import { createHeartbeat } from './create-heartbeat';
import type { MemberConnection } from './member-connection';
import { type ObjectVersion, parseClientEvent } from './parse-client-event';
import type { RealtimeHub } from './realtime-hub';
import { RATE_LIMIT_MESSAGE, SocketLimits } from './socket-limits';

interface EventContext {
  readonly connection: MemberConnection;
  readonly database: Database;
  readonly hub: RealtimeHub;
}

interface PublishRequest {
  readonly version: ObjectVersion;
  readonly frameLength: number;
}

/** Applies the events of one socket. */
export class ClientEventHandler {
  private readonly limits = new SocketLimits();

  constructor(private readonly context: EventContext) {}

  /** Applies the event in `text`, or answers a malformed one with `error`. */
  async handleFrame(text: string): Promise<void> {
    const { connection, database, hub } = this.context;
    const { caller, groupId } = connection;
    const frameLength = text.length;
    const event = parseClientEvent(text);

    if (event.isErr()) {
      const { message, objectVersion: version } = event.error;
      if (!this.admitEvent(frameLength)) return;
      this.sendError('invalid-event', message);
      if (version) await this.rejectInvalidObject({ version, frameLength });
    } else if (event.value.type === 'publish') {
      const { object } = event.value;
      await this.answerPublish({ version: object, frameLength }, () =>
        storeObject(database, { groupId, object, updatedBy: caller.name })
      );
    } else if (this.admitEvent(frameLength)) {
      hub.publishPosition(connection, buildMemberReport(caller, event.value));
    }
  }

  /** Returns `false` beyond the rate limit, and says so once per window. */
  admitEvent(frameLength: number): boolean {
    const excessCount = this.limits.countEvent(frameLength, performance.now());
    if (this.limits.isFlooding) this.context.connection.terminate();
    if (excessCount === 1) this.sendError('rate-limited', RATE_LIMIT_MESSAGE);
    return excessCount === 0;
  }

  private rejectInvalidObject(request: PublishRequest): Promise<void> {
    const { connection, database } = this.context;
    const key = { groupId: connection.groupId, id: request.version.id };
    return this.answerPublish(request, async () => ({
      status: 'rejected',
      code: 'invalid-object',
      ...(await findStoredObject(database, key)),
    }));
  }

  private async answerPublish(
    { version: { id, updatedAt }, frameLength }: PublishRequest,
    getOutcome: () => Promise<StoreOutcome>
  ): Promise<void> {
    const { connection } = this.context;
    const sendResult = (outcome: StoreOutcome): void =>
      connection.sendEvents([
        { type: 'publish-result', id, updatedAt, ...outcome },
      ]);

    if (!this.limits.reservePublish(frameLength)) {
      sendResult({ status: 'rejected', code: 'rate-limited' });
      this.admitEvent(frameLength);
      return;
    }
    // A client ignores `object` events for a pending row, so no later version
    // may overtake the result.
    await connection.runExclusive(async () => {
      this.limits.releasePublish(frameLength);
      if (!connection.isOpen) return;

      const outcome = await getOutcome();
      if (outcome.code === 'timestamp-in-future') {
        // The client needs the current clock offset before it restamps.
        connection.sendEvents([createHeartbeat()]);
      }
      sendResult(outcome);
    });
  }

  private sendError(code: string, message: string): void {
    this.context.connection.sendEvents([{ type: 'error', code, message }]);
  }
}
