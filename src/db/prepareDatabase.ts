import { createDatabaseQueue, type DatabaseQueue } from './databaseQueue';
import { MIGRATIONS } from './migrations';
import type { Database } from '../adapters/database';

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction(() =>
      database.executeScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Configures and migrates a new connection. On failure it closes it and changes no data. */
export async function prepareDatabase(database: Database): Promise<DatabaseQueue> {
  try {
    await database.executeScript(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;',
    );
    await migrateDatabase(database);
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
  return createDatabaseQueue(database);
}
