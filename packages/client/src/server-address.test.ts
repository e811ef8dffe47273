import { expect, it } from 'vitest';

import { parseServerAddress } from './server-address';

it.each([
  [' Team.Example.org/ ', 'https://team.example.org'],
  ['example.org:8443/northing/', 'https://example.org:8443/northing'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['HTTP://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://basecamp.local', 'http://basecamp.local'],
])('reads %j as %s', (text, expected) => {
  expect(parseServerAddress(text)._unsafeUnwrap()).toBe(expected);
});

it.each([
  ['', 'invalid-address'],
  ['my server', 'invalid-address'],
  ['alex@example.org', 'invalid-address'],
  ['ftp://example.org', 'invalid-address'],
  ['http://example.org', 'insecure-address'],
  ['http://10.0.0.1.example.org', 'insecure-address'],
])('rejects %j as %s', (text, code) => {
  expect(parseServerAddress(text)._unsafeUnwrapErr().code).toBe(code);
});
