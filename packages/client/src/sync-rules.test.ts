import { expect, it } from 'vitest';

import { resolvePublishResult, stampEdit } from './sync-rules';

const VERSION = { updatedAt: '2027-01-01T10:00:00.000Z' };

it.each([
  ['2027-01-01T11:00:00Z', '2027-01-01T11:00:00.000Z'],
  ['2027-01-01T09:00:00Z', '2027-01-01T10:00:00.001Z'],
])('stamps an edit at %s with %s', (now, expected) => {
  expect(stampEdit(VERSION, Date.parse(now))).toBe(expected);
});

it.each([
  [{ status: 'stored' }, 'adopt'],
  [{ status: 'superseded' }, 'adopt'],
  [{ status: 'stored', updatedAt: '2027-01-01T09:00:00.000Z' }, 'ignore'],
  [{ status: 'rejected', code: 'timestamp-in-future' }, 'restamp'],
  [{ status: 'rejected', code: 'rate-limited' }, 'retry'],
  [{ status: 'rejected', code: 'object-limit' }, 'detach'],
])('resolves %j as %s', (fields, expected) => {
  expect(resolvePublishResult(VERSION, { ...VERSION, ...fields })).toBe(
    expected
  );
});
