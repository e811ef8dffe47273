import { once } from 'node:events';

import { eq, sql } from 'drizzle-orm';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';

import { openDatabase } from '../src/core/database/open-database';
import { EventBus } from '../src/core/event-bus';
import { positions } from '../src/features/positions/position-tables';
import { PositionWriter } from '../src/features/positions/position-writer';
import { GroupChannel } from '../src/features/realtime/group-channel';
import { seedGroup } from './seed-group';
import { startTcpProxy } from './tcp-proxy';
import { createTestServer } from './test-server';
import { buildPositionEvent } from './test-socket';

const server = await createTestServer();
afterAll(server.close);

const logger = { error: vi.fn() };
let proxy;
let database;

beforeEach(async () => {
  proxy = await startTcpProxy(server.environment.DATABASE_URL);
  database = await openDatabase(proxy.url, logger);
  onTestFinished(() => database.$client.end());
});

function useFakeTimers(toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => vi.useRealTimers());
}

it('frees a pooled connection that fails at the start of a transaction', async () => {
  await database.execute(sql`select 1`);
  proxy.disconnect();

  await Promise.allSettled([database.transaction(async () => null)]);

  expect(database.$client.totalCount).toBe(0);
});

it.each([
  ['query', () => database.$client.query('select 1')],
  ['transaction', () => database.transaction(async () => null)],
])(
  'frees the connection of a stalled %s after 60 s',
  async (_description, runOperation) => {
    await database.execute(sql`select 1`);
    useFakeTimers(['setTimeout', 'clearTimeout']);
    proxy.stallConnections();

    await Promise.allSettled([
      runOperation(),
      vi.advanceTimersByTimeAsync(60_000),
    ]);

    expect(database.$client.totalCount).toBe(0);
  }
);

it('frees a new connection that stalls after its login', async () => {
  useFakeTimers(['setTimeout', 'clearTimeout']);

  await Promise.allSettled([
    database.$client.query('select 1'),
    proxy.stallAtNextQuery().then(() => vi.advanceTimersByTimeAsync(60_000)),
  ]);

  expect(database.$client.totalCount).toBe(0);
});

it('lets PostgreSQL end an abandoned transaction after 30 s', async () => {
  const { rows } = await database.execute(
    sql`show idle_in_transaction_session_timeout`
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});

it('detects within 15 s that the LISTEN connection delivers nothing', async () => {
  useFakeTimers(['setTimeout', 'clearTimeout']);
  const eventBus = new EventBus(proxy.url, logger);
  onTestFinished(() => eventBus.close());
  await eventBus.connect();
  proxy.stallConnections();

  await Promise.all([
    once(eventBus, 'disconnect'),
    vi.advanceTimersByTimeAsync(15_000),
  ]);

  expect(eventBus.isConnected).toBe(false);
});

describe('positions that cannot be written', () => {
  let positionWriter;
  let position;

  beforeEach(async () => {
    const [{ groupId, userId }] = await seedGroup(server.database, 1);
    position = {
      groupId,
      report: buildPositionEvent({ entityId: userId, entityType: 'member' }),
    };
    useFakeTimers(['setInterval', 'clearInterval', 'performance']);
    positionWriter = new PositionWriter(database, logger);
    onTestFinished(() => positionWriter.close());
    proxy.disconnect();
  });

  it('are written when PostgreSQL is back', async () => {
    positionWriter.enqueue(position);
    await Promise.allSettled([positionWriter.flush()]);

    proxy.restore();
    await positionWriter.flush();

    expect(
      await database.$count(positions, eq(positions.groupId, position.groupId))
    ).toBe(1);
  });

  it('are queued up to 100,000', () => {
    const results = Array.from({ length: 100_001 }, () =>
      positionWriter.enqueue(position)
    );

    expect(results.indexOf(false)).toBe(100_000);
  });

  it('stop the heartbeats after 30 s, which would confirm them to a phone', () => {
    const channel = new GroupChannel(position.groupId, {
      database,
      positionWriter,
    });
    const writeBroadcast = vi.fn();
    channel.connections.add({ writeBroadcast });
    positionWriter.enqueue(position);

    vi.advanceTimersByTime(80_000);

    expect(writeBroadcast).toHaveBeenCalledOnce();
  });
});
