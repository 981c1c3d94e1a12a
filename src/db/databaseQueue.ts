import { Mutex } from 'async-mutex';

import type { Database } from '../adapters/database';

type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/**
 * Runs tasks on the one connection in turn. An open transaction would otherwise absorb unrelated
 * statements. A task must not call the queue, or it waits for itself.
 */
export interface DatabaseQueue {
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Like `runExclusive`, and rolls back when `task` rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabaseQueue(database: Database): DatabaseQueue {
  const mutex = new Mutex();
  return {
    runExclusive: (task) => mutex.runExclusive(() => task(database)),
    runTransaction: <Result>(task: DatabaseTask<Result>) =>
      mutex.runExclusive(async () => {
        let result!: Result;
        await database.runTransaction(async () => {
          result = await task(database);
        });
        return result;
      }),
  };
}
