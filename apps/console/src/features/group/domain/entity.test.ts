import { expect, it } from 'vitest';

import { listEntities } from './entity';

it('adds the start of the id to duplicate names only', () => {
  const members = [
    { userId: 'b7c10000', name: 'Alex' },
    { userId: 'c0de0000', name: 'Mira' },
    { userId: 'a3f20000', name: 'Alex' },
  ];

  const entities = listEntities({ members, trackers: [] });

  expect(entities.map(({ label }) => label)).toEqual([
    'Alex #a3f2',
    'Alex #b7c1',
    'Mira',
  ]);
});
