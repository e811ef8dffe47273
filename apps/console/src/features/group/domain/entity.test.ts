import { expect, it } from 'vitest';

import { listEntities } from './entity';

it('lists the members in numeric order, and then the trackers', () => {
  const entities = listEntities({
    members: [
      { userId: 'm1', name: 'Player 10' },
      { userId: 'm2', name: 'Player 9' },
    ],
    trackers: [{ id: 't1', name: 'Boat' }],
  });

  expect(entities.map(({ label }) => label)).toEqual([
    'Player 9',
    'Player 10',
    'Boat',
  ]);
});
