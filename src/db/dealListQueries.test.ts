import { PAGE_SIZE, readDealPage, readDealTotals, readSaleYears } from './dealListQueries';
import { buildCompletedDeal, buildDeal } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';
import { NO_FILTER } from '../domain/deal/dealList';

describe('search', () => {
  const DEALS = [
    buildDeal({ id: 'honda', buyer: { name: 'ANA PEÑA' } }),
    buildDeal({
      id: 'ford',
      vehicle: { vin: '1FTEW1EP5JFB12345', make: 'Ford', model: 'F-150' },
      buyer: { name: "Sean O'Brien", businessName: '100% Towing' },
      coBuyer: { name: 'Łucja Wałęsa' },
    }),
  ];

  it.each([
    ['pena', ['honda']],
    ['Pen\u0303a', ['honda']],
    ['  peña,  ana ', ['honda']],
    ['cm826', ['honda']],
    ['HONDA', ['honda']],
    ['f150', ['ford']],
    ['o’brien', ['ford']],
    ['walesa', ['ford']],
    ['%', ['ford']],
    ['_', []],
    ["' OR 1=1 --", []],
    ['whitlock', []],
  ])('for %j finds %j', async (searchQuery, expectedIds) => {
    const { database } = await createTestDependencies(DEALS);

    const page = await readDealPage(database, { ...NO_FILTER, searchQuery }, null);

    expect(page.map((deal) => deal.id)).toEqual(expectedIds);
  });
});

it('pages through deals of one date without a gap or a repeat', async () => {
  const deals = Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
    buildDeal({ id: `deal-${index}` }),
  );
  const { database } = await createTestDependencies(deals);

  const firstPage = await readDealPage(database, NO_FILTER, null);
  const secondPage = await readDealPage(database, NO_FILTER, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map((deal) => deal.id).sort()).toEqual(
    deals.map((deal) => deal.id).sort(),
  );
});

it('totals prices beyond 32 bits, and counts a draft without a price', async () => {
  const soldDeals = ['a', 'b', 'c'].map((id) =>
    buildCompletedDeal({ id, salePrice: 1_000_000_000 }),
  );
  const { database } = await createTestDependencies([...soldDeals, buildDeal({ salePrice: null })]);

  expect(await readDealTotals(database, NO_FILTER)).toEqual({
    dealCount: 4,
    notCompletedCount: 1,
    totalCents: 3_000_000_000,
  });
});

it('lists each year of sale once, newest first', async () => {
  const saleDates = ['2022-06-01', '2026-01-01', '2026-12-31', '2025-12-31'];
  const { database } = await createTestDependencies(
    saleDates.map((saleDate) => buildDeal({ id: saleDate, saleDate })),
  );

  expect(await readSaleYears(database)).toEqual([2026, 2025, 2022]);
});
