import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { writeDeal } from '../src/db/dealRepository';
import { listDealFilePaths } from '../src/domain/deal/dealFiles';
import type { Deal } from '../src/domain/deal/types';
import { openDependencies, type Dependencies } from '../src/services/dependencies';

export type TestDependencies = FakeAdapters & Dependencies;

/** Stores `deals`, and a file for each path that they reference, whose content is that path. */
export async function storeDeals({ databaseQueue, fileStore }: Dependencies, deals: Deal[]) {
  for (const path of deals.flatMap(listDealFilePaths)) {
    await fileStore.writeFile(fileStore.getDocumentUri(path), path);
  }
  await databaseQueue.runTransaction(async (database) => {
    for (const deal of deals) await writeDeal(database, deal);
  });
}

export async function createTestDependencies(deals: Deal[] = []): Promise<TestDependencies> {
  const adapters = await createFakeAdapters();
  const dependencies = { ...(await openDependencies(adapters)), ...adapters };
  await storeDeals(dependencies, deals);
  return dependencies;
}
