import { afterAll, expect, it } from 'vitest';

import { startAdditionalProcess } from './additional-server';
import { buildMapObject, publishObject } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const IMEI = '359999000000001';
const LATITUDE = 44.987654321;

const server = await createTestServer();
afterAll(server.close);

async function connectToNewProcess() {
  const serverProcess = await startAdditionalProcess(server);
  const leader = await server.signInLeader();
  return {
    serverProcess,
    leader,
    socket: await openTestSocket(serverProcess, leader),
  };
}

it('writes the buffered positions on SIGTERM', async () => {
  const { serverProcess, leader, socket } = await connectToNewProcess();
  socket.sendEvent(buildPositionEvent({ lat: 12 }));
  // The pong follows the position, which is then buffered.
  await new Promise((resolve) => socket.webSocket.once('pong', resolve).ping());

  await serverProcess.stop('SIGTERM');

  const { body } = await server.sendRequest('GET /group/positions', leader);
  expect(body.positions).toMatchObject([{ lat: 12 }]);
});

it('exits cleanly on SIGTERM although a client does not confirm the close', async () => {
  const { serverProcess, socket } = await connectToNewProcess();
  socket.webSocket.pause();

  await serverProcess.stop('SIGTERM');

  expect(serverProcess.child.exitCode).toBe(0);
});

it('logs JSON without tokens, codes, device ids or coordinates', async () => {
  const { serverProcess, leader, socket } = await connectToNewProcess();
  const code = await server.createInviteCode(leader);
  const postText = (path, body) =>
    fetch(serverProcess.baseUrl + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${leader.token}`,
        'content-type': 'application/json',
      },
      body,
    });

  await postText('/group/join', JSON.stringify({ code }));
  await postText('/group/positions', `{"lat":${LATITUDE},`);
  await postText(`/unknown?lat=${LATITUDE}`, '{}');
  await postText(`/%zz?lat=${LATITUDE}`, '{}');
  await fetch(
    `${serverProcess.baseUrl}/trackers/osmand?id=${IMEI}&lat=${LATITUDE}&lon=1`
  );
  socket.sendEvent(buildPositionEvent({ lat: LATITUDE }));
  await publishObject(
    socket,
    buildMapObject({ coords: [{ lat: LATITUDE, lon: 999 }] })
  );
  await serverProcess.stop('SIGTERM');

  const log = JSON.stringify(
    serverProcess.logLines.map((line) => JSON.parse(line))
  );
  expect(log).toContain('/trackers/osmand');
  expect(log).not.toMatch(
    new RegExp([leader.token, code, IMEI, LATITUDE].join('|'))
  );
});
