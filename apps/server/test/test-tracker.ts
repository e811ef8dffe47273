import { once } from 'node:events';
import { connect } from 'node:net';

import { onTestFinished, vi } from 'vitest';

import { DEVICE_ENCODERS } from './tracker-frames';

export const FREE_TRACKER_PORTS = {
  GT06_PORT: '0',
  H02_PORT: '0',
  GPS103_PORT: '0',
  TELTONIKA_PORT: '0',
};

let nextImei = 359_999_000_000_000;

export function createUniqueImei() {
  return String(nextImei++);
}

export function postTracker(server, { token }, overrides = {}) {
  const body = {
    imei: createUniqueImei(),
    name: 'Truck',
    icon: 'truck',
    ...overrides,
  };
  return server.sendRequest('POST /group/trackers', { token, body });
}

/** Creates a subscribed group with one tracker. */
export async function createTrackerGroup(server) {
  const leader = await server.signInLeader();
  const { body: tracker } = await postTracker(server, leader);
  const readBody = async (route) =>
    (await server.sendRequest(route, leader)).body;

  return {
    leader,
    tracker,
    readTracker: async () => (await readBody('GET /group')).trackers[0],
    readHistory: async () => (await readBody('GET /group/positions')).positions,
  };
}

/** Opens a TCP connection to the listener of `protocol` for the current test. */
export async function connectDevice(
  server,
  { leader, tracker: { imei } },
  protocol
) {
  const { body } = await server.sendRequest(
    'GET /group/tracker-endpoints',
    leader
  );
  const { port } = body.listeners.find(
    (listener) => listener.protocol === protocol
  );
  const socket = connect(port, '127.0.0.1');
  const replies = [];
  socket.on('data', (chunk) => replies.push(chunk));
  socket.on('error', () => socket.destroy());
  await once(socket, 'connect');
  onTestFinished(() => void socket.destroy());

  const { encodeLogin, encodeReport, encodeSos } = DEVICE_ENCODERS[protocol];
  const waitUntil = (predicate) =>
    vi.waitUntil(predicate, { timeout: 10_000, interval: 10 });

  /** Resolves with the reply to `bytes`. */
  function sendRequest(bytes) {
    socket.write(bytes);
    return waitUntil(() => replies.shift());
  }

  return {
    socket,
    replies,
    sendRequest,
    logIn: () => sendRequest(encodeLogin(imei)),
    sendSos: (fix) => sendRequest(encodeSos(imei, fix)),
    writeReport: (fix) => socket.write(encodeReport(imei, fix)),
    waitForClose: () => waitUntil(() => socket.closed),
  };
}
