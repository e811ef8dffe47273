import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { groups } from '../src/features/groups/group-tables';
import { addSecondsToNow, buildMapObject, publishObject } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const server = await createTestServer();
afterAll(server.close);

let leader;
let socket;

beforeEach(async () => {
  leader = await server.signInLeader();
  socket = await openTestSocket(server, leader);
});

it('sends a stored object to the group with the name of its editor', async () => {
  const receiver = await openTestSocket(
    server,
    await server.signInMember(leader)
  );
  const object = buildMapObject();

  await publishObject(socket, object);

  expect(await receiver.waitForEvent({ type: 'object' })).toMatchObject({
    object: { ...object, groupId: leader.groupId },
    updatedBy: leader.name,
  });
});

it.each(['nul \0', 'half \ud83d', '"\'; --'])(
  'keeps the note %j',
  async (note) => {
    await publishObject(socket, buildMapObject({ note }));

    expect((await socket.waitForEvent({ type: 'object' })).object.note).toBe(
      note
    );
  }
);

describe('last write wins', () => {
  const stored = buildMapObject({ updatedAt: '2026-01-01T10:00:00Z' });

  it.each([
    ['an earlier version', '2026-01-01T09:59:59Z'],
    ['a tie', '2026-01-01T10:00:00Z'],
    ['an earlier version in another zone', '2026-01-01T11:00:00+02:00'],
  ])('answers %s with the stored one', async (_description, updatedAt) => {
    await publishObject(socket, stored);

    const result = await publishObject(socket, {
      ...stored,
      name: 'Other',
      updatedAt,
    });

    expect(result).toMatchObject({
      status: 'superseded',
      updatedAt,
      object: { name: 'Base camp' },
    });
  });

  it('does not let a retry revive a deleted object', async () => {
    await publishObject(socket, stored);
    await publishObject(socket, {
      ...stored,
      deleted: true,
      updatedAt: addSecondsToNow(0),
    });

    const result = await publishObject(socket, stored);

    expect(result.object.deleted).toBe(true);
  });

  it('acknowledges a retry as stored', async () => {
    await publishObject(socket, stored);

    expect((await publishObject(socket, stored)).status).toBe('stored');
  });
});

describe('upper-case UUIDs, as Swift formats them', () => {
  it('name the same group', async () => {
    const object = buildMapObject({ groupId: leader.groupId.toUpperCase() });

    expect((await publishObject(socket, object)).status).toBe('stored');
  });

  it('delete an object under the id that other clients know', async () => {
    const object = buildMapObject();
    await publishObject(socket, object);

    const result = await publishObject(socket, {
      ...object,
      id: object.id.toUpperCase(),
      deleted: true,
      updatedAt: addSecondsToNow(0),
    });

    expect(result.object).toMatchObject({ id: object.id, deleted: true });
  });
});

it.each([
  ['timestamp-in-future', { updatedAt: '2099-01-01T00:00:00Z' }],
  ['wrong-group', { groupId: randomUUID() }],
  ['invalid-object', { kind: 'area' }],
  ['invalid-object', { coords: [] }],
  ['invalid-object', { name: 'x'.repeat(41) }],
])('rejects with %s (%#)', async (code, overrides) => {
  const result = await publishObject(socket, buildMapObject(overrides));

  expect(result).toMatchObject({ status: 'rejected', code });
});

describe('a group with 20,000 objects', () => {
  const existing = buildMapObject();

  beforeEach(async () => {
    await publishObject(socket, existing);
    await server.database
      .update(groups)
      .set({ objectCount: 20_000 })
      .where(eq(groups.id, leader.groupId));
  });

  it('rejects a new object', async () => {
    expect((await publishObject(socket, buildMapObject())).code).toBe(
      'object-limit'
    );
  });

  it('accepts a new object after a deletion', async () => {
    await publishObject(socket, {
      ...existing,
      deleted: true,
      updatedAt: addSecondsToNow(0),
    });

    expect((await publishObject(socket, buildMapObject())).status).toBe(
      'stored'
    );
  });

  it('accepts an emergency', async () => {
    const emergency = buildMapObject({ symbol: 'emergency', coords: [] });

    expect((await publishObject(socket, emergency)).status).toBe('stored');
  });
});

describe('socket limits', () => {
  function sendPositionBurst() {
    for (let index = 0; index < 250; index++)
      socket.sendEvent(buildPositionEvent());
    return socket.waitForEvent({ type: 'error' });
  }

  it('names the limit after too many events', async () => {
    expect(await sendPositionBurst()).toMatchObject({
      code: 'rate-limited',
      message: 'limit of 200 events in 10 s exceeded',
    });
  });

  it('keeps serving the other members', async () => {
    const other = await openTestSocket(
      server,
      await server.signInMember(leader)
    );
    await sendPositionBurst();

    other.sendEvent(buildPositionEvent({ lat: 7 }));

    expect(await socket.waitForEvent({ lat: 7 })).toBeDefined();
  });

  it('closes with 1009 after a frame over 1 MB', async () => {
    socket.webSocket.send('x'.repeat(1024 * 1024 + 1));

    expect(await socket.closeCode).toBe(1009);
  });
});
