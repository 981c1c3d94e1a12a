import type { Deal, Vehicle } from './types';

/** What a row of the sales history shows. */
export interface DealSummary
  extends
    Pick<Deal, 'id' | 'createdAt' | 'status' | 'saleDate' | 'salePrice' | 'pdfOutdated'>,
    Pick<Vehicle, 'vin' | 'year' | 'make' | 'model'> {
  buyerName: string;
}

export interface DealFilter {
  searchQuery: string;
  /** Null selects every year. */
  saleYear: number | null;
}

export interface DealTotals {
  dealCount: number;
  notCompletedCount: number;
  totalCents: number;
}

export const NO_FILTER: DealFilter = { searchQuery: '', saleYear: null };
export const MAX_SEARCH_QUERY_LENGTH = 100;

export interface MonthGroup {
  /** `YYYY-MM`. */
  month: string;
  deals: DealSummary[];
}

/** Groups `deals`, which are sorted by sale date, by month of sale. */
export function groupDealsByMonth(deals: DealSummary[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  for (const deal of deals) {
    const month = deal.saleDate.slice(0, 7);
    const lastGroup = groups.at(-1);
    if (lastGroup?.month === month) lastGroup.deals.push(deal);
    else groups.push({ month, deals: [deal] });
  }
  return groups;
}
