import { readCompletedYears, readMonthTotals, readUncostedDeals } from '../../db/reportQueries';
import { buildTaxReport, type TaxReport, type UncostedDeal } from '../../domain/report/taxReport';
import type { Dependencies } from '../dependencies';

/** Returns a report for each year that has a completed deal, newest first. */
export function loadTaxReports({ databaseQueue }: Dependencies): Promise<TaxReport[]> {
  return databaseQueue.runExclusive(async (database) => {
    const reports: TaxReport[] = [];
    for (const year of await readCompletedYears(database)) {
      reports.push(buildTaxReport(year, await readMonthTotals(database, year)));
    }
    return reports;
  });
}

export function loadUncostedDeals(
  { databaseQueue }: Dependencies,
  year: number,
): Promise<UncostedDeal[]> {
  return databaseQueue.runExclusive((database) => readUncostedDeals(database, year));
}
