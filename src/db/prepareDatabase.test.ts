import { prepareDatabase } from './prepareDatabase';
import { createSqlJsDatabase } from '../../test/sqlJsDatabase';

it('refuses a database from a newer version of the app', async () => {
  const database = await createSqlJsDatabase();
  await database.executeScript('PRAGMA user_version = 999');

  await expect(prepareDatabase(database)).rejects.toThrow('received 999');
});

it('rolls back a migration that fails partway', async () => {
  const database = await createSqlJsDatabase();
  await database.executeScript('CREATE TABLE parties (id INTEGER)');

  await expect(prepareDatabase(database)).rejects.toThrow('already exists');

  expect(await database.selectRows('SELECT name FROM sqlite_master')).toEqual([
    { name: 'parties' },
  ]);
});
