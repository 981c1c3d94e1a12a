import type { Database, SqlValue } from '../adapters/database';
import type { DealFilter, DealSummary, DealTotals } from '../domain/deal/dealList';
import { splitSearchWords } from '../domain/deal/dealSearch';

export const PAGE_SIZE = 40;

/** The sort key of the last deal on the previous page. */
export type PageCursor = Pick<DealSummary, 'saleDate' | 'createdAt' | 'id'>;

type SummaryRow = Omit<DealSummary, 'pdfOutdated'> & { pdfOutdated: number };

function buildWhereClause(filter: DealFilter, cursor: PageCursor | null) {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (filter.saleYear !== null) {
    conditions.push('saleDate BETWEEN ? AND ?');
    parameters.push(`${filter.saleYear}-01-01`, `${filter.saleYear}-12-31`);
  }
  // Unlike LIKE, instr has no wildcard characters.
  for (const word of splitSearchWords(filter.searchQuery)) {
    conditions.push('instr(searchText, ?) > 0');
    parameters.push(word);
  }
  if (cursor) {
    conditions.push('(saleDate, createdAt, id) < (?, ?, ?)');
    parameters.push(cursor.saleDate, cursor.createdAt, cursor.id);
  }
  return { whereClause: `WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Returns up to `PAGE_SIZE` deals after `cursor`, newest sale first. */
export async function readDealPage(
  database: Database,
  filter: DealFilter,
  cursor: PageCursor | null,
): Promise<DealSummary[]> {
  const { whereClause, parameters } = buildWhereClause(filter, cursor);
  // CROSS JOIN keeps deals as the outer loop, so that the index order ends the scan at LIMIT.
  const rows = await database.selectRows<SummaryRow>(
    `SELECT id, createdAt, status, saleDate, salePrice, pdfOutdated, vin, year, make, model,
       coalesce(nullif(businessName, ''), name) AS buyerName
     FROM deals
     CROSS JOIN vehicles ON vehicles.dealId = id
     CROSS JOIN parties ON parties.dealId = id AND role = 'buyer'
     ${whereClause}
     ORDER BY saleDate DESC, createdAt DESC, id DESC
     LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, pdfOutdated: row.pdfOutdated === 1 }));
}

export async function readDealTotals(database: Database, filter: DealFilter): Promise<DealTotals> {
  const { whereClause, parameters } = buildWhereClause(filter, null);
  const [totals] = await database.selectRows<DealTotals>(
    `SELECT count(*) AS dealCount,
       count(*) FILTER (WHERE status != 'completed') AS notCompletedCount,
       coalesce(sum(salePrice), 0) AS totalCents
     FROM deals ${whereClause}`,
    parameters,
  );
  if (!totals) throw new Error('The totals query returned no row');
  return totals;
}

/** Returns the years that have a deal, newest first, with one index lookup a year. */
export async function readSaleYears(database: Database): Promise<number[]> {
  const rows = await database.selectRows<{ saleYear: string }>(
    `WITH RECURSIVE years (saleYear) AS (
       SELECT substr(max(saleDate), 1, 4) FROM deals
       UNION ALL
       SELECT (SELECT substr(max(saleDate), 1, 4) FROM deals WHERE saleDate < saleYear)
       FROM years WHERE saleYear IS NOT NULL
     )
     SELECT saleYear FROM years WHERE saleYear IS NOT NULL`,
  );
  return rows.map((row) => Number(row.saleYear));
}
