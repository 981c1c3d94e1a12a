import type { DealSummary } from '../deal/dealList';

const MONTH_COUNT = 12;
/** April, when the previous year's return is due. */
const FILING_MONTH_INDEX = 3;

/** Sums over completed deals, in cents. A deal is costed when it has a purchase cost. */
export interface SalesTotals {
  dealCount: number;
  sales: number;
  costedDealCount: number;
  costedSales: number;
  purchaseCost: number;
  /** Of costed deals only. */
  repairsAndFees: number;
}

export interface MonthTotals extends SalesTotals {
  /** `YYYY-MM`. */
  month: string;
}

export type MonthSales = Pick<MonthTotals, 'month' | 'dealCount' | 'sales'>;

export interface TaxReport extends SalesTotals {
  year: number;
  /** January to December, including the months without a sale. */
  months: MonthSales[];
  /** Null when no deal is costed. */
  profit: number | null;
}

export type UncostedDeal = Pick<
  DealSummary,
  'id' | 'saleDate' | 'salePrice' | 'year' | 'make' | 'model' | 'buyerName'
>;

/** `monthTotals` holds the months of `year` that have a completed deal. */
export function buildTaxReport(year: number, monthTotals: MonthTotals[]): TaxReport {
  const sumMonths = (key: keyof SalesTotals) =>
    monthTotals.reduce((sum, totals) => sum + totals[key], 0);
  const costedDealCount = sumMonths('costedDealCount');
  const costedSales = sumMonths('costedSales');
  const purchaseCost = sumMonths('purchaseCost');
  const repairsAndFees = sumMonths('repairsAndFees');

  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, '0')}`;
    const totals = monthTotals.find((candidate) => candidate.month === month);
    return { month, dealCount: totals?.dealCount ?? 0, sales: totals?.sales ?? 0 };
  });

  return {
    year,
    months,
    dealCount: sumMonths('dealCount'),
    sales: sumMonths('sales'),
    costedDealCount,
    costedSales,
    purchaseCost,
    repairsAndFees,
    profit: costedDealCount === 0 ? null : costedSales - purchaseCost - repairsAndFees,
  };
}

/** Returns last year's report until its return is due, and otherwise the first of `reports`. */
export function findDefaultReport(reports: TaxReport[], today: Date): TaxReport | undefined {
  const previousYearReport = reports.find(({ year }) => year === today.getFullYear() - 1);
  const isFilingSeason = today.getMonth() <= FILING_MONTH_INDEX;
  return isFilingSeason && previousYearReport ? previousYearReport : reports[0];
}

/** Returns the index of the first month that has a deal and the highest sales, or else 0. */
export function findPeakMonthIndex(months: MonthSales[]): number {
  const maxSales = Math.max(...months.map(({ sales }) => sales));
  const index = months.findIndex(({ dealCount, sales }) => dealCount > 0 && sales === maxSales);
  return Math.max(index, 0);
}
