import type { Dependencies } from './dependencies';
import { removeUnreferencedFiles } from './fileCleanup';
import { logHandledError } from './logHandledError';
import { readDeal, writeDeal } from '../db/dealRepository';
import { getDealDirectory } from '../domain/deal/dealFiles';
import type { Deal } from '../domain/deal/types';

export function findDeal({ databaseQueue }: Dependencies, dealId: string): Promise<Deal | null> {
  return databaseQueue.runExclusive((database) => readDeal(database, dealId));
}

function requireDeal(deal: Deal | null, dealId: string): Deal {
  if (!deal) throw new Error(`No deal is stored with dealId ${dealId}`);
  return deal;
}

export async function loadDeal(dependencies: Dependencies, dealId: string): Promise<Deal> {
  return requireDeal(await findDeal(dependencies, dealId), dealId);
}

/** Reads, changes and writes a deal in one transaction, so that concurrent updates all apply. */
export function updateDeal(
  { databaseQueue }: Dependencies,
  dealId: string,
  changeDeal: (deal: Deal) => Deal,
): Promise<Deal> {
  return databaseQueue.runTransaction(async (database) => {
    const deal = changeDeal(requireDeal(await readDeal(database, dealId), dealId));
    await writeDeal(database, deal);
    return deal;
  });
}

/** Returns an unused path in the deal's directory, so that no write replaces a referenced file. */
export function createDealFilePath(
  { createUuid }: Dependencies,
  dealId: string,
  baseName: string,
  extension: 'jpg' | 'png' | 'pdf',
): string {
  return `${getDealDirectory(dealId)}/${baseName}-${createUuid()}.${extension}`;
}

/**
 * Runs `task`, which may write a new file and then commits the deal's rows. Afterwards it removes
 * the files that the rows do not reference: the replaced file, or the new one if `task` failed.
 */
export function runFileUpdate<Result>(
  dependencies: Dependencies,
  dealId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return dependencies.fileMutex.runExclusive(async () => {
    try {
      return await task();
    } finally {
      // The next launch repeats this removal, so its failure does not fail a committed update.
      await removeUnreferencedFiles(dependencies, [dealId]).catch(logHandledError);
    }
  });
}
