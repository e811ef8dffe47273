import { spawn } from 'node:child_process';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { buildMapObject, publishObject } from './test-objects';
import { createTestServer } from './test-server';
import { buildPositionEvent, openTestSocket } from './test-socket';

const LATITUDE = 44.987654321;

const server = await createTestServer();
afterAll(server.close);

/** Runs the production entry on the same database, logging at every level. */
async function startVerboseProcess() {
  const port = await getPort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const script = fileURLToPath(new URL('../src/main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { ...server.environment, PORT: port, LOG_LEVEL: 'info' },
  });
  onTestFinished(() => void child.kill());
  const outputs = Promise.all([text(child.stdout), text(child.stderr)]);
  await vi.waitFor(() => fetch(`${baseUrl}/health`), { timeout: 50_000 });

  async function stopAndReadLog() {
    child.kill();
    return (await outputs).join('');
  }
  return { baseUrl, stopAndReadLog };
}

it('logs no token, invite code or coordinate', async () => {
  const leader = await server.signInLeader();
  const code = await server.createInviteCode(leader);
  const verboseServer = await startVerboseProcess();
  const postText = (path, body) =>
    fetch(verboseServer.baseUrl + path, {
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
  const socket = await openTestSocket(verboseServer, leader);
  socket.sendEvent(buildPositionEvent({ lat: LATITUDE }));
  await publishObject(
    socket,
    buildMapObject({ coords: [{ lat: LATITUDE, lon: 999 }] })
  );

  const log = await verboseServer.stopAndReadLog();
  expect(log).toContain('/group/join');
  expect(log).not.toMatch(new RegExp([leader.token, code, LATITUDE].join('|')));
});
