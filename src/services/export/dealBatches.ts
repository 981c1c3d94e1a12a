import { readDeals } from '../../db/dealRepository';
import type { Deal } from '../../domain/deal/types';
import type { Dependencies } from '../dependencies';

const BATCH_SIZE = 200;

/** Reads `dealIds` in order, one batch in memory at a time. `startIndex` indexes `dealIds`. */
export async function forEachDealBatch(
  { databaseQueue }: Dependencies,
  dealIds: string[],
  processBatch: (deals: Deal[], startIndex: number) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < dealIds.length; startIndex += BATCH_SIZE) {
    const batchIds = dealIds.slice(startIndex, startIndex + BATCH_SIZE);
    const deals = await databaseQueue.runExclusive((database) => readDeals(database, batchIds));
    await processBatch(deals, startIndex);
  }
}

export function forEachDeal(
  dependencies: Dependencies,
  dealIds: string[],
  processDeal: (deal: Deal, index: number) => Promise<void>,
): Promise<void> {
  return forEachDealBatch(dependencies, dealIds, async (deals, startIndex) => {
    for (const [index, deal] of deals.entries()) await processDeal(deal, startIndex + index);
  });
}
