import type { Database } from '../adapters/database';
import type { MonthTotals, UncostedDeal } from '../domain/report/taxReport';

const COMPLETED_IN_YEAR = "status = 'completed' AND saleDate BETWEEN ? AND ?";
const OLDEST_SALE_FIRST = 'ORDER BY saleDate, createdAt, id';

function getYearRange(year: number): string[] {
  return [`${year}-01-01`, `${year}-12-31`];
}

export async function readAllDealIds(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM deals ${OLDEST_SALE_FIRST}`,
  );
  return rows.map((row) => row.id);
}

export async function readCompletedDealIds(database: Database, year: number): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM deals WHERE ${COMPLETED_IN_YEAR} ${OLDEST_SALE_FIRST}`,
    getYearRange(year),
  );
  return rows.map((row) => row.id);
}

/** Returns the years that have a completed deal, newest first. */
export async function readCompletedYears(database: Database): Promise<number[]> {
  const rows = await database.selectRows<{ saleYear: string }>(
    `SELECT DISTINCT substr(saleDate, 1, 4) AS saleYear
     FROM deals WHERE status = 'completed' ORDER BY saleYear DESC`,
  );
  return rows.map((row) => Number(row.saleYear));
}

export function readMonthTotals(database: Database, year: number): Promise<MonthTotals[]> {
  return database.selectRows(
    `SELECT substr(saleDate, 1, 7) AS month,
       count(*) AS dealCount,
       coalesce(sum(salePrice), 0) AS sales,
       count(purchaseCost) AS costedDealCount,
       coalesce(sum(salePrice) FILTER (WHERE purchaseCost IS NOT NULL), 0) AS costedSales,
       coalesce(sum(purchaseCost), 0) AS purchaseCost,
       coalesce(sum(repairsAndFees) FILTER (WHERE purchaseCost IS NOT NULL), 0) AS repairsAndFees
     FROM deals WHERE ${COMPLETED_IN_YEAR} GROUP BY month`,
    getYearRange(year),
  );
}

export function readUncostedDeals(database: Database, year: number): Promise<UncostedDeal[]> {
  return database.selectRows(
    `SELECT id, saleDate, salePrice, year, make, model,
       coalesce(nullif(businessName, ''), name) AS buyerName
     FROM deals
     JOIN vehicles ON vehicles.dealId = id
     JOIN parties ON parties.dealId = id AND role = 'buyer'
     WHERE ${COMPLETED_IN_YEAR} AND purchaseCost IS NULL ${OLDEST_SALE_FIRST}`,
    getYearRange(year),
  );
}
