import { loadTaxReports, loadUncostedDeals } from './taxReport';
import { buildCompletedDeal, buildDeal, buildSignedDeal } from '../../../test/builders';
import { createTestDependencies } from '../../../test/testDependencies';
import type { Deal } from '../../domain/deal/types';
import { findPeakMonthIndex } from '../../domain/report/taxReport';

async function loadReports(deals: Deal[]) {
  return loadTaxReports(await createTestDependencies(deals));
}

describe('loadTaxReports', () => {
  it('has no year for deals that are not completed', async () => {
    expect(await loadReports([buildDeal({ id: 'a' }), buildSignedDeal({ id: 'b' })])).toEqual([]);
  });

  it('splits December 31 from January 1, newest year first', async () => {
    const reports = await loadReports([
      buildCompletedDeal({ id: 'a', saleDate: '2025-12-31', salePrice: 100 }),
      buildCompletedDeal({ id: 'b', saleDate: '2026-01-01', salePrice: 200 }),
    ]);

    expect(reports).toMatchObject([
      { year: 2026, sales: 200 },
      { year: 2025, sales: 100 },
    ]);
  });

  it('counts a purchase cost of zero as recorded', async () => {
    const [report] = await loadReports([buildCompletedDeal({ salePrice: 900, purchaseCost: 0 })]);

    expect(report).toMatchObject({ costedDealCount: 1, profit: 900 });
  });

  it('leaves out the repairs of a deal without a purchase cost', async () => {
    const [report] = await loadReports([buildCompletedDeal({ repairsAndFees: 500 })]);

    expect(report).toMatchObject({ repairsAndFees: 0, profit: null });
  });

  it('takes the month of a gift as the peak of a year without other sales', async () => {
    const [report] = await loadReports([
      buildCompletedDeal({ saleDate: '2026-03-02', salePrice: 0 }),
    ]);

    expect(findPeakMonthIndex(report.months)).toBe(2);
  });
});

describe('loadUncostedDeals', () => {
  it('lists only the completed deals of the year that have no purchase cost', async () => {
    const dependencies = await createTestDependencies([
      buildCompletedDeal({ id: 'uncosted' }),
      buildCompletedDeal({ id: 'costed', purchaseCost: 0 }),
      buildCompletedDeal({ id: 'earlier', saleDate: '2025-06-01' }),
      buildDeal({ id: 'draft' }),
    ]);

    expect(await loadUncostedDeals(dependencies, 2026)).toMatchObject([{ id: 'uncosted' }]);
  });
});
