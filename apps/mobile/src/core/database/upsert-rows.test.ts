import { openSqlJsConnection } from '../../../test/support/sql-js-connection';
import { openDatabase } from './database';
import { upsertRows } from './upsert-rows';

it('updates a track without visiting its points', async () => {
  const database = await openDatabase(await openSqlJsConnection());
  const runAsync = jest.fn();
  await upsertRows(
    { runAsync },
    { table: 'tracks', columns: ['id', 'name'], rows: [{ id: 'a', name: 'A' }] }
  );
  const [sql, parameters] = runAsync.mock.lastCall;

  const plan = await database.getAllAsync(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters
  );

  expect(plan).toEqual([]);
});
