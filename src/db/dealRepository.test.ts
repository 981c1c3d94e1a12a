import { readDeal } from './dealRepository';
import { buildCompletedDeal, DEAL_ID } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';

it('reads back every field that was written', async () => {
  const deal = buildCompletedDeal({
    coSeller: { name: "Robert'); DROP TABLE deals;--" },
    coBuyer: { name: 'Łucja Wałęsa 🚗', zip: '02138' },
    hasNotaryPage: true,
    purchaseCost: 0,
  });
  deal.signatures.seller = {
    ...deal.signatures.seller,
    source: 'title_crop',
    cropRect: { x: 1, y: 2, w: 40, h: 20 },
  };

  const { database } = await createTestDependencies([deal]);

  expect(await readDeal(database, DEAL_ID)).toEqual(deal);
});

it('returns null for an unknown id', async () => {
  const { database } = await createTestDependencies();

  expect(await readDeal(database, DEAL_ID)).toBeNull();
});
