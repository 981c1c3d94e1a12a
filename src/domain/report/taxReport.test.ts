import { buildTaxReport, findDefaultReport } from './taxReport';
import { parseIsoDate } from '../calendarDate';

describe('findDefaultReport', () => {
  it.each([
    ['2027-04-30', [2027, 2026], 2026],
    ['2027-05-01', [2027, 2026], 2027],
    ['2027-01-09', [2027, 2025], 2027],
  ])('on %s, among %j, returns %i', (today, years, expectedYear) => {
    const reports = years.map((year) => buildTaxReport(year, []));

    expect(findDefaultReport(reports, parseIsoDate(today))?.year).toBe(expectedYear);
  });
});
