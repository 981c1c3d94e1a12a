import type { Dependencies } from './dependencies';
import {
  PAGE_SIZE,
  readDealPage,
  readDealTotals,
  readSaleYears,
  type PageCursor,
} from '../db/dealListQueries';
import type { DealFilter, DealSummary, DealTotals } from '../domain/deal/dealList';

export interface DealPage {
  deals: DealSummary[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export async function loadDealPage(
  { databaseQueue }: Dependencies,
  filter: DealFilter,
  cursor: PageCursor | null = null,
): Promise<DealPage> {
  const deals = await databaseQueue.runExclusive((database) =>
    readDealPage(database, filter, cursor),
  );
  return { deals, nextCursor: deals[PAGE_SIZE - 1] ?? null };
}

export function loadDealTotals(
  { databaseQueue }: Dependencies,
  filter: DealFilter,
): Promise<DealTotals> {
  return databaseQueue.runExclusive((database) => readDealTotals(database, filter));
}

export function loadSaleYears({ databaseQueue }: Dependencies): Promise<number[]> {
  return databaseQueue.runExclusive(readSaleYears);
}
