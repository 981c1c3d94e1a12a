import { buildSampleDeals } from './buildSampleDeals';
import { findFirstBlocker } from '../../src/domain/form/formBlockers';
import { createDealForm } from '../../src/domain/form/formConversion';

it("builds only deals that pass the app's validation, including the VIN check digit", () => {
  const deals = buildSampleDeals(new Date());

  const blockers = deals.flatMap((deal) => findFirstBlocker(createDealForm(deal)) ?? []);

  expect(blockers).toEqual([]);
});
