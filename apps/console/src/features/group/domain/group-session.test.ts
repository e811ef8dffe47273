import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FakeSocketServer } from '../../../../../../packages/client/test/fake-socket-server';
import { FakeEditStorage } from '../../../../test/support/fake-edit-storage';
import { GroupSession } from './group-session';

let server;
let editStorage;
let session;

beforeEach(() => {
  vi.useFakeTimers();
  server = new FakeSocketServer();
  editStorage = new FakeEditStorage();
  session = new GroupSession({
    baseUrl: 'https://team.example.org',
    groupId: 'g1',
    editStorage,
    openSocket: server.openSocket,
  });
  session.startSession();
});
afterEach(() => {
  session.stopSession();
  vi.useRealTimers();
});

function emitPosition(at) {
  server.latestSocket.emitEvent({
    type: 'position',
    entityId: 'mira',
    entityType: 'member',
    name: 'Mira',
    lat: 44.42,
    lon: -103.82,
    speed: null,
    heading: null,
    at,
  });
}

it('opens the socket for its own group only', () => {
  expect(server.latestSocket.request.url).toBe(
    'wss://team.example.org/ws?groupId=g1'
  );
});

it('adopts the server time of the first heartbeat', () => {
  server.latestSocket.emitHeartbeat(Date.now() + 3_600_000);

  expect(session.clock.getNowMs()).toBe(Date.now() + 3_600_000);
});

it('ignores the time of a heartbeat that waited in a suspended tab', () => {
  server.latestSocket.emitHeartbeat();

  server.latestSocket.emitHeartbeat(Date.now() - 600_000);

  expect(session.clock.getNowMs()).toBe(Date.now());
});

it('ignores a report that is older than the latest one', () => {
  emitPosition('2027-01-01T10:30:00Z');

  emitPosition('2027-01-01T10:05:00Z');

  expect(session.reports.get('mira')).toMatchObject([
    { at: '2027-01-01T10:30:00Z' },
  ]);
});

it('sends the edit of a tab that was closed during an outage', async () => {
  const object = { id: 'camp', updatedAt: '2027-01-01T10:00:00.000Z' };
  editStorage.saveEdits([object]);

  server.latestSocket.emitHeartbeat();
  await vi.advanceTimersByTimeAsync(0);

  expect(server.latestSocket.sentEvents).toEqual([{ type: 'publish', object }]);
});
