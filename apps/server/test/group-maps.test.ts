import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  buildTileArchive,
  TILE_BYTES,
} from '../../mobile/test/support/builders';
import { createTestServer } from './test-server';

const mapDirectory = mkdtempSync(path.join(tmpdir(), 'northing-maps-'));
const server = await createTestServer({ MAP_DIRECTORY: mapDirectory });
afterAll(async () => {
  await server.close();
  rmSync(mapDirectory, { recursive: true });
});

const ARCHIVE = buildTileArchive(['2/1/0.png']);

let leader;
let initialFileNames;

beforeEach(async () => {
  leader = await server.signInLeader();
  initialFileNames = listFileNames();
});

function listFileNames() {
  return readdirSync(mapDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}

function listNewFileNames() {
  return listFileNames().filter((name) => !initialFileNames.includes(name));
}

function getUploadHeaders({ token }) {
  return {
    authorization: `Bearer ${token}`,
    'content-type': 'application/zip',
  };
}

async function uploadArchive(user, body = ARCHIVE) {
  const response = await fetch(
    `${server.baseUrl}/group/maps?fileName=Ridge.zip`,
    { method: 'POST', headers: getUploadHeaders(user), body }
  );
  return response.json();
}

/** Sends the first byte of an upload of `sizeBytes`. */
function startUpload(sizeBytes) {
  const request = http.request(`${server.baseUrl}/group/maps`, {
    method: 'POST',
    headers: { ...getUploadHeaders(leader), 'content-length': sizeBytes },
  });
  request.on('error', () => request.destroy());
  request.write('P');
  return request;
}

function fetchMapPath({ token }, mapPath) {
  return fetch(`${server.baseUrl}/group/maps/${mapPath}`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

function buildArchiveWithDamagedTile() {
  const bytes = zipSync({ '2/1/0.png': TILE_BYTES }, { level: 0 });
  bytes[Buffer.from(bytes).indexOf(TILE_BYTES) + TILE_BYTES.length - 1] ^= 1;
  return bytes;
}

describe('an uploaded map', () => {
  it('is listed for a member', async () => {
    await uploadArchive(leader);
    const member = await server.signInMember(leader);

    const { body } = await server.sendRequest('GET /group/maps', member);

    expect(body.maps).toMatchObject([
      { name: 'Ridge', minZoom: 2, maxZoom: 2, sizeBytes: ARCHIVE.length },
    ]);
  });

  it('is downloaded unchanged', async () => {
    const { id } = await uploadArchive(leader);

    const response = await fetchMapPath(leader, `${id}/archive`);

    expect(await response.bytes()).toEqual(ARCHIVE);
  });

  it.each(['2/1/0.png', 'Map/Map/2/1/0.png', '2\\1\\0.png', '2/1/0.PNG.tile'])(
    'serves the tile %s',
    async (tilePath) => {
      const { id } = await uploadArchive(leader, buildTileArchive([tilePath]));

      const response = await fetchMapPath(leader, `${id}/tiles/2/1/0`);

      expect(await response.bytes()).toEqual(TILE_BYTES);
    }
  );

  it.each([
    ['cache-control', 'private, max-age=86400'],
    ['x-content-type-options', 'nosniff'],
  ])('serves a tile with %s: %s', async (name, value) => {
    const { id } = await uploadArchive(leader);

    const { headers } = await fetchMapPath(leader, `${id}/tiles/2/1/0`);

    expect(headers.get(name)).toBe(value);
  });

  it('answers 204 for a tile that it lacks', async () => {
    const { id } = await uploadArchive(leader);

    expect((await fetchMapPath(leader, `${id}/tiles/2/1/1`)).status).toBe(204);
  });

  it.each(['archive', 'tiles/2/1/0'])(
    'hides its %s from another group',
    async (resource) => {
      const { id } = await uploadArchive(leader);
      const otherLeader = await server.signInLeader();

      const response = await fetchMapPath(otherLeader, `${id}/${resource}`);

      expect(response.status).toBe(404);
    }
  );

  it('cannot be deleted by another group', async () => {
    const { id } = await uploadArchive(leader);
    const otherLeader = await server.signInLeader();

    await server.sendRequest(`DELETE /group/maps/${id}`, otherLeader);

    expect(listNewFileNames()).toEqual([`${id}.zip`]);
  });

  it('leaves no file after its deletion', async () => {
    const { id } = await uploadArchive(leader);

    await server.sendRequest(`DELETE /group/maps/${id}`, leader);

    expect(listNewFileNames()).toEqual([]);
  });

  it('leaves no file after the last member has left', async () => {
    await uploadArchive(leader);

    await server.sendRequest(`DELETE /group/members/${leader.userId}`, leader);

    await expect.poll(listNewFileNames).toEqual([]);
  });

  it('moves to the other hemisphere when its rows are flipped', async () => {
    const { id, bounds } = await uploadArchive(leader);

    const { body } = await server.sendRequest(`PATCH /group/maps/${id}`, {
      token: leader.token,
      body: { rowOrder: 'tms' },
    });

    expect(body.bounds).toEqual({ ...bounds, n: -bounds.s, s: -bounds.n });
  });
});

describe.each([
  ['a text file', 'corrupt', strToU8('not a zip')],
  ['a file of zero bytes', 'corrupt', new Uint8Array()],
  ['a damaged tile', 'corrupt', buildArchiveWithDamagedTile()],
  ['a zip without entries', 'empty', zipSync({})],
  ['a zip without tiles', 'no-tiles', zipSync({ 'a.txt': strToU8('a') })],
  ['a parent path', 'unsafe-path', buildTileArchive(['../2/1/0.png'])],
])('an upload of %s', (_description, reason, bytes) => {
  it(`is refused as ${reason}`, async () => {
    expect(await uploadArchive(leader, bytes)).toMatchObject({
      code: 'invalid-map-archive',
      reason,
    });
  });

  it('leaves no file', async () => {
    await uploadArchive(leader, bytes);

    expect(listNewFileNames()).toEqual([]);
  });
});

it('refuses an upload by a member', async () => {
  const member = await server.signInMember(leader);

  expect((await uploadArchive(member)).code).toBe('leader-required');
});

it('refuses the 21st map', async () => {
  await Promise.all(Array.from({ length: 20 }, () => uploadArchive(leader)));

  expect((await uploadArchive(leader)).code).toBe('too-many-maps');
});

it('refuses more than 2 GB before reading the body', async () => {
  const request = startUpload(2_000_000_001);

  const response = await new Promise((resolve) =>
    request.on('response', resolve)
  );
  request.destroy();

  expect(response.statusCode).toBe(413);
});

it('deletes the partial file of an aborted upload', async () => {
  const request = startUpload(1000);
  await expect.poll(listNewFileNames).toHaveLength(1);

  request.destroy();

  await expect.poll(listNewFileNames).toEqual([]);
});
