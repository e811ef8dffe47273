import { EventEmitter } from 'node:events';

import { positionReportSchema } from '@northing/protocol';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { z } from 'zod';

import { CONNECTION_TIMEOUT_MS, type Database } from './database/open-database';
import { describeError } from './errors/describe-error';
import type { Logger } from './logger';

export const BUS_CHANNEL = 'northing_events';
const RECONNECT_DELAY_MS = 1000;

// A connection that only listens cannot tell lost packets from silence, and
// would keep a removed member's socket open.
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 10_000;

const busEventSchema = z.discriminatedUnion('type', [
  /** The name, sessions or membership of a user changed. */
  z.object({ type: z.literal('user-changed'), userId: z.string() }),
  z.object({ type: z.literal('subscription-changed'), groupId: z.string() }),
  /** An entity was added or renamed, a role changed, or a last position expired. */
  z.object({ type: z.literal('group-changed'), groupId: z.string() }),
  z.object({
    type: z.literal('entity-removed'),
    groupId: z.string(),
    entityId: z.string(),
    isAccountDeleted: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('position-stored'),
    groupId: z.string(),
    report: positionReportSchema,
  }),
  z.object({ type: z.literal('objects-changed'), groupId: z.string() }),
  z.object({ type: z.literal('epoch-changed') }),
]);
export type BusEvent = Readonly<z.infer<typeof busEventSchema>>;

/** Sends `event` to every server process. In a transaction, on commit. */
export async function publishBusEvent(
  database: Database,
  event: BusEvent
): Promise<void> {
  await database.execute(
    sql`select pg_notify(${BUS_CHANNEL}, ${JSON.stringify(event)})`
  );
}

/**
 * Receives bus events through PostgreSQL `LISTEN`. After `disconnect`, events
 * are missed until `isConnected` is true again.
 */
export class EventBus extends EventEmitter<{
  event: [BusEvent];
  disconnect: [];
}> {
  isConnected = false;
  private client: pg.Client | null = null;
  /** Runs the next ping or the next connection attempt. */
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger
  ) {
    super();
  }

  /** Connects, and reconnects after every failure until `close()`. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: PING_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload = 'null' }) => {
      const event = busEventSchema.safeParse(JSON.parse(payload));
      if (event.success) this.emit('event', event.data);
    });

    try {
      await client.connect();
      await client.query(`listen ${BUS_CHANNEL}`);
      this.isConnected = true;
      this.schedulePing(client);
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isConnected = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private schedulePing(client: pg.Client): void {
    if (client !== this.client) return;

    this.timer = setTimeout(() => {
      client.query('select 1').then(
        () => this.schedulePing(client),
        (error: unknown) => this.handleFailure(client, error)
      );
    }, PING_INTERVAL_MS);
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;

    this.logger.error({ error: describeError(error) }, 'LISTEN failed');
    void this.close();
    this.emit('disconnect');
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
