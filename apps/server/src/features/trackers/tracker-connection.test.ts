import { PassThrough } from 'node:stream';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Gps103Reader } from './protocols/gps103';
import { TrackerConnection } from './tracker-connection';

const LOGIN = '##,imei:359999000000010,A;';
const MINUTE_MS = 60_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openConnection() {
  const socket = new PassThrough({ highWaterMark: 1 });
  const handleMessages = vi.fn(async () => true);
  const connection = new TrackerConnection(socket, {
    frameReader: new Gps103Reader(),
    handleMessages,
    onIdentified: vi.fn(),
  });
  return {
    socket,
    handleMessages,
    receiveText: (text) => connection.handleChunk(Buffer.from(text)),
  };
}

it('closes after 1 minute without a login', () => {
  const { socket } = openConnection();

  vi.advanceTimersByTime(MINUTE_MS);

  expect(socket.destroyed).toBe(true);
});

it.each([
  ['stays open after a heartbeat', '359999000000010;', false],
  ['closes after 15 minutes with garbage only', 'garbage;', true],
])('%s', async (_name, text, expected) => {
  const { socket, receiveText } = openConnection();
  await receiveText(LOGIN);

  vi.advanceTimersByTime(14 * MINUTE_MS);
  await receiveText(text);
  vi.advanceTimersByTime(MINUTE_MS);

  expect(socket.destroyed).toBe(expected);
});

it('closes when the device does not read its replies', async () => {
  const { socket, receiveText } = openConnection();

  await receiveText(LOGIN.repeat(20_000));

  expect(socket.destroyed).toBe(true);
});

it('ignores messages with the id of another device', async () => {
  const { handleMessages, receiveText } = openConnection();
  await receiveText(LOGIN);

  await receiveText('359999000000028;');

  expect(handleMessages).toHaveBeenCalledTimes(1);
});
