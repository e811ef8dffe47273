import { afterAll, describe, expect, it } from 'vitest';

import { seedGroup } from './seed-group';
import { createTestServer } from './test-server';

const server = await createTestServer();
afterAll(server.close);

const [leader] = await seedGroup(server.database, 1);

function sendRawRequest(route, { contentType, body } = {}) {
  const [method, path] = route.split(' ');
  return fetch(server.baseUrl + path, {
    method,
    headers: {
      authorization: `Bearer ${leader.token}`,
      ...(contentType && { 'content-type': contentType }),
    },
    body,
  });
}

it.each([
  ['position history', 'GET /group/positions'],
  ['the OpenAPI document', 'GET /openapi.json'],
  ['a refused tracker report', 'GET /trackers/osmand'],
  ['an unknown route', 'POST /unknown'],
  ['a malformed URL', 'GET /%zz'],
])('sends protective headers with %s', async (_description, route) => {
  const { headers } = await sendRawRequest(route);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining('default-src'),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
});

describe('an empty body with the JSON content type', () => {
  it.each([
    ['POST /group/invites', 200],
    ['DELETE /group/invites', 204],
    ['PATCH /me', 400],
  ])('counts as no body: %s answers %i', async (route, expected) => {
    const { status } = await sendRawRequest(route, {
      contentType: 'application/json',
    });

    expect(status).toBe(expected);
  });
});

describe('a refusal', () => {
  it.each([
    ['a malformed URL', 'GET /%zz'],
    ['an overlong parameter', `DELETE /group/members/${'a'.repeat(101)}`],
  ])('of %s has a documented code', async (_description, route) => {
    const { body } = await server.sendRequest(route, leader);

    expect(body.code).toBe('invalid-request');
  });

  it('names an unsupported content type', async () => {
    const response = await sendRawRequest('POST /group/maps', {
      contentType: 'application/octet-stream',
      body: 'PK',
    });

    expect((await response.json()).message).toBe(
      'this route does not accept the Content-Type "application/octet-stream"'
    );
  });

  it('names only the first of many invalid fields', async () => {
    const { body } = await server.sendRequest('POST /group/positions', {
      token: leader.token,
      body: { positions: Array(1000).fill({ lat: 91 }) },
    });

    expect(body.message).toBe(
      'body/positions/0/lat Too big: expected number to be <=90'
    );
  });
});

describe('the OpenAPI document', () => {
  async function readOperation(path, method) {
    const { body } = await server.sendRequest('GET /openapi.json');
    return body.paths[path][method];
  }

  it.each([
    ['/auth/logout', [{ bearerToken: [] }]],
    ['/auth/code', undefined],
  ])('states the security of %s as %j', async (path, expected) => {
    expect((await readOperation(path, 'post')).security).toEqual(expected);
  });

  it('states the status of a response without content', async () => {
    const { responses } = await readOperation('/auth/code', 'post');

    expect(Object.keys(responses)).toEqual(['204']);
  });
});
