import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import getPort from 'get-port';
import { WebSocket } from 'ws';

import { createTestServer } from '../../../server/test/test-server';

export const DEMO_MAP_PATH = 'dev/public/demo-topo.zip';
export const CAMP = { lat: 44.42, lon: -103.82 };

export function buildPosition({ ageMinutes = 0, ...overrides } = {}) {
  const at = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return { ...CAMP, speed: 1.2, heading: 90, at, ...overrides };
}

export function buildObject(overrides = {}) {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    kind: 'point',
    name: 'Camp',
    symbol: 'camp',
    colour: '#0E5A47',
    note: '',
    coords: [CAMP],
    source: 'local',
    groupId: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...overrides,
  };
}

/** Signs in a member, and opens a socket as a phone does. */
async function connectMember(server, { leader, name }) {
  const member = await server.signInMember(leader);
  const { token } = member;
  await server.sendRequest('PATCH /me', { token, body: { name } });
  const webSocket = new WebSocket(`${server.baseUrl}/ws`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const objects = new Map();
  webSocket.on('message', (data) => {
    const { type, object } = JSON.parse(data);
    if (type === 'object') objects.set(object.id, object);
  });
  await once(webSocket, 'open');

  return {
    ...member,
    webSocket,
    listObjects: () => [...objects.values()].filter(({ deleted }) => !deleted),
    publishObject: (object) =>
      webSocket.send(JSON.stringify({ type: 'publish', object })),
    sendPositions: (...positions) =>
      server.sendRequest('POST /group/positions', {
        token,
        body: { positions },
      }),
  };
}

export const test = baseTest.extend({
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnvironment }, provide) => {
      const port = await getPort();
      const mapDirectory = await mkdtemp(path.join(tmpdir(), 'northing-maps-'));
      const server = await createTestServer({
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        MAP_DIRECTORY: mapDirectory,
        ...serverEnvironment,
      });
      await provide(server);
      await server.close();
      await rm(mapDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.baseUrl),

  /** Fails a test on an uncaught error or a Content-Security-Policy violation. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (/Content.Security.Policy/.test(message.text()))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A subscribed group with its leader. */
  group: async ({ server, context, page }, provide) => {
    const leader = await server.signInLeader();
    const members = [];
    const setSessionCookie = ({ token }) =>
      context.addCookies([
        { name: 'northing-session', value: token, url: server.baseUrl },
      ]);
    await provide({
      leader,
      addMember: async (name = 'Mira') => {
        members.push(await connectMember(server, { leader, name }));
        return members.at(-1);
      },
      uploadMap: async (body) =>
        fetch(`${server.baseUrl}/group/maps`, {
          method: 'POST',
          headers: {
            authorization: `Bearer ${leader.token}`,
            'content-type': 'application/zip',
          },
          body: body ?? (await readFile(DEMO_MAP_PATH)),
        }),
      setSessionCookie,
      openConsole: async (pagePath = '/', user = leader) => {
        await setSessionCookie(user);
        await page.goto(pagePath);
        await page.getByText('Live', { exact: true }).waitFor();
      },
    });
    for (const { webSocket } of members) webSocket.terminate();
  },
});
