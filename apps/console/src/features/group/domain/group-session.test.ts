import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FakeSocketServer } from '../../../../../../packages/client/test/fake-socket-server';
import { GroupSession } from './group-session';

let server;
let session;

beforeEach(() => {
  vi.useFakeTimers();
  server = new FakeSocketServer();
  session = new GroupSession({
    baseUrl: 'https://team.example.org',
    groupId: 'g1',
    openSocket: server.openSocket,
  });
  session.startSession();
});
afterEach(() => {
  session.stopSession();
  vi.useRealTimers();
});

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
