import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FakeSocketServer } from '../../../../../../packages/client/test/fake-socket-server';
import { batchPositionFrames } from './batch-position-frames';

let server;
let socket;
let eventTypes;

beforeEach(() => {
  vi.useFakeTimers();
  server = new FakeSocketServer();
  eventTypes = [];
  socket = batchPositionFrames(server.openSocket)({
    onMessage: (frame) => eventTypes.push(JSON.parse(frame).type),
    onClose: () => eventTypes.push('close'),
  });
  server.latestSocket.emitEvent({ type: 'position' });
});
afterEach(() => vi.useRealTimers());

it('delays a position', () => {
  expect(eventTypes).toEqual([]);
});

it('delivers a burst of positions on one timer', () => {
  server.latestSocket.emitEvent({ type: 'position' });

  vi.advanceTimersToNextTimer();

  expect(eventTypes).toEqual(['position', 'position']);
});

it('delivers another event at once, after the earlier positions', () => {
  server.latestSocket.emitEvent({ type: 'member-removed' });

  expect(eventTypes).toEqual(['position', 'member-removed']);
});

it('delivers the positions before the server’s close', () => {
  server.latestSocket.emitClose();

  expect(eventTypes).toEqual(['position', 'close']);
});

it('delivers nothing after the client has closed the socket', () => {
  socket.close();

  vi.runAllTimers();

  expect(eventTypes).toEqual([]);
});

it('does not repeat a frame for which the listener has thrown', () => {
  const onMessage = vi.fn().mockImplementationOnce(() => {
    throw new Error('listener failed');
  });
  batchPositionFrames(server.openSocket)({ onMessage });
  expect(() => server.latestSocket.emitHeartbeat()).toThrow();

  server.latestSocket.emitEvent({ type: 'object' });

  expect(onMessage).toHaveBeenCalledTimes(2);
});
