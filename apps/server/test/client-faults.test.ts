import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { seedGroup } from './seed-group';
import { buildMapObject, publishObject } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const ABNORMAL_CLOSE_CODE = 1006;

const server = await createTestServer();
afterAll(server.close);

let member;
let faultySocket;
let otherSocket;

beforeEach(async () => {
  const members = await seedGroup(server.database, 2);
  member = members[1];
  faultySocket = await openTestSocket(server, member);
  otherSocket = await openTestSocket(server, members[0]);
});

describe('a client that never reads', () => {
  /** Publishes 21 MB, which exceeds the server's and the kernel's buffers. */
  async function publishLargeObjects() {
    const coords = Array(10_000).fill({
      lat: -10 * Math.PI,
      lon: -50 * Math.PI,
    });
    for (let index = 0; index < 40; index++) {
      await publishObject(
        otherSocket,
        buildMapObject({ kind: 'line', coords })
      );
    }
  }

  it('is disconnected while the rest of the group receives everything', async () => {
    faultySocket.webSocket.pause();

    await publishLargeObjects();
    faultySocket.webSocket.resume();

    expect(await faultySocket.closeCode).toBe(ABNORMAL_CLOSE_CODE);
    await expect.poll(() => otherSocket.listEvents('object').length).toBe(40);
  });
});

describe('a flood from one client', () => {
  function sendFlood(sendFrame) {
    for (let index = 0; index < 5000; index++) sendFrame(index);
    return faultySocket.closeCode;
  }

  function sendNewerPosition(index) {
    const at = new Date(Date.now() + index).toISOString();
    faultySocket.sendEvent(buildPositionEvent({ at }));
  }

  it.each([
    ['positions', sendNewerPosition],
    ['malformed frames', () => faultySocket.webSocket.send('{')],
    ['pings', () => faultySocket.webSocket.ping()],
  ])('of %s closes its socket', async (_description, sendFrame) => {
    expect(await sendFlood(sendFrame)).toBe(ABNORMAL_CLOSE_CODE);
  });

  it('reaches the group only up to the rate limit', async () => {
    await sendFlood(sendNewerPosition);

    otherSocket.sendEvent(buildPositionEvent({ lat: 1 }));
    await otherSocket.waitForEvent({ lat: 1 });

    expect(otherSocket.listEvents('position')).toHaveLength(200 + 1);
  });

  it('of sockets closes the oldest beyond 20', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () => openTestSocket(server, member))
    );

    expect(await faultySocket.closeCode).toBe(1013);
  });
});
