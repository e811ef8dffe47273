import { afterAll, beforeEach, expect, it } from 'vitest';

import { storeObject } from '../src/features/objects/store-object';
import { resetSyncEpoch } from '../src/features/objects/sync-cursor';
import { buildMapObject } from './test-objects';
import { createTestServer } from './test-server';
import { openTestSocket } from './test-socket';

const server = await createTestServer();
afterAll(server.close);

let leader;

beforeEach(async () => {
  leader = await server.signInLeader();
});

function storeObjects(count, overrides) {
  const edits = Array.from({ length: count }, () => ({
    groupId: leader.groupId,
    object: buildMapObject(overrides),
    updatedBy: 'Robin',
  }));
  return Promise.all(edits.map((edit) => storeObject(server.database, edit)));
}

async function readCursor(user) {
  const socket = await openTestSocket(server, user);
  return socket.listEvents('synced')[0].cursor;
}

function listObjectNames(socket) {
  return socket.listEvents('object').map(({ object }) => object.name);
}

it('sends only the changes after the cursor, tombstones included', async () => {
  await storeObjects(1, { name: 'Known' });
  const cursor = await readCursor(leader);
  await storeObjects(1, { name: 'Deleted', deleted: true });

  const socket = await openTestSocket(server, { ...leader, cursor });

  expect(listObjectNames(socket)).toEqual(['Deleted']);
});

it.each([
  ['malformed', async () => 'x'],
  ['foreign', async () => readCursor(await server.signInLeader())],
  ['future', async () => `${await readCursor(leader)}0`],
])('sends everything for a %s cursor', async (_description, getCursor) => {
  await storeObjects(1);

  const socket = await openTestSocket(server, {
    ...leader,
    cursor: await getCursor(),
  });

  expect(socket.events.map(({ type }) => type)).toEqual([
    'heartbeat',
    'cursor-reset',
    'object',
    'synced',
  ]);
});

it('makes open sockets reconnect on reset-sync', async () => {
  const socket = await openTestSocket(server, leader);

  await resetSyncEpoch(server.database);

  expect(await socket.closeCode).toBe(1013);
});

it('completes a catch-up that exceeds the buffer limit of a socket', async () => {
  const coords = Array(10_000).fill({ lat: 44.123456789, lon: -103.123456789 });
  await storeObjects(25, { kind: 'line', coords });

  const socket = await openTestSocket(server, leader);

  expect(socket.listEvents('object')).toHaveLength(25);
});

it('sends each revision once and in order while others publish', async () => {
  const storing = storeObjects(60);
  const socket = await openTestSocket(server, leader);
  await storing;

  await expect
    .poll(() =>
      socket
        .listEvents('object')
        .map(({ cursor }) => Number(cursor.split('.')[2]))
    )
    .toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
});
