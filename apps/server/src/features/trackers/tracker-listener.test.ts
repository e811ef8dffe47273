import { once } from 'node:events';
import { connect } from 'node:net';

import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { createUniqueImei } from '../../../test/test-tracker';
import { DEVICE_ENCODERS } from '../../../test/tracker-frames';
import { TrackerListener } from './tracker-listener';

let listener;

beforeEach(async () => {
  listener = new TrackerListener('gps103', {
    handleMessages: async () => true,
    logger: console,
    maxConnectionCount: 3,
    maxUnidentifiedCount: 1,
  });
  await listener.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => listener.close());
});

async function openSocket() {
  const socket = connect(listener.port, '127.0.0.1').resume();
  await once(socket, 'connect');
  return socket;
}

/** Resolves with the reply. */
async function sendLogin(socket, imei = createUniqueImei()) {
  socket.write(DEVICE_ENCODERS.gps103.encodeLogin(imei));
  return String(await once(socket, 'data'));
}

it('closes the oldest connection beyond the limit without a login', async () => {
  const oldestSocket = await openSocket();

  await openSocket();

  await expect.poll(() => oldestSocket.closed).toBe(true);
});

it('admits a device at the limit of connections without a login', async () => {
  await openSocket();

  expect(await sendLogin(await openSocket())).toBe('LOAD');
});

it('keeps a device connected when others exceed that limit', async () => {
  const imei = createUniqueImei();
  const deviceSocket = await openSocket();
  await sendLogin(deviceSocket, imei);

  const unidentifiedSocket = await openSocket();
  await Promise.all([once(unidentifiedSocket, 'close'), openSocket()]);

  expect(await sendLogin(deviceSocket, imei)).toBe('LOAD');
});

it('closes a new connection beyond the total limit', async () => {
  await sendLogin(await openSocket());
  await sendLogin(await openSocket());
  await sendLogin(await openSocket());

  const excessSocket = await openSocket();

  await expect.poll(() => excessSocket.closed).toBe(true);
});
