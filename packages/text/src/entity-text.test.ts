import { expect, it } from 'vitest';

import { buildEntityLabels, buildRelayQuestion } from './entity-text';

it.each([
  { otherName: 'Mira', expected: ['Alex', 'Mira'] },
  { otherName: 'Alex', expected: ['Alex #a3f2', 'Alex #b7c1'] },
  { otherName: 'alex', expected: ['Alex #a3f2', 'alex #b7c1'] },
])('labels Alex and $otherName as $expected', ({ otherName, expected }) => {
  const labels = buildEntityLabels({
    members: [{ userId: 'a3f20000', name: 'Alex' }],
    trackers: [{ id: 'b7c10000', name: otherName }],
  });

  expect([labels.get('a3f20000'), labels.get('b7c10000')]).toEqual(expected);
});

it.each([
  [undefined, 'Move Mira here?'],
  [{ at: '2027-01-01T09:59:00Z' }, 'Move Mira here?'],
  [{ at: '2027-01-01T10:01:00Z' }, 'Add this to the history of Mira?'],
])('for a fix at 10:00 after report %j, asks %j', (latestReport, expected) => {
  const { title } = buildRelayQuestion({
    name: 'Mira',
    groupName: 'Ridge Search',
    at: '2027-01-01T10:00:00Z',
    latestReport,
  });

  expect(title).toBe(expected);
});
