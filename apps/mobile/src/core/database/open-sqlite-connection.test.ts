import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './open-sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens northing.db without reusing a cached connection', async () => {
  await openSqliteConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('northing.db', {
    useNewConnection: true,
  });
});
