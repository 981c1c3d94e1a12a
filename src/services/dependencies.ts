import { Mutex } from 'async-mutex';

import type { Adapters } from '../adapters/adapters';
import type { DatabaseQueue } from '../db/databaseQueue';
import { prepareDatabase } from '../db/prepareDatabase';

/** The first parameter of every service. */
export interface Dependencies extends Adapters {
  databaseQueue: DatabaseQueue;
  /**
   * Held from writing a file under `deals/` until its row is committed, and while unreferenced
   * files are removed, so that the removal never takes a file that is about to be referenced.
   */
  fileMutex: Mutex;
}

export async function openDependencies(adapters: Adapters): Promise<Dependencies> {
  const databaseQueue = await prepareDatabase(await adapters.openDatabase());
  return { ...adapters, databaseQueue, fileMutex: new Mutex() };
}
