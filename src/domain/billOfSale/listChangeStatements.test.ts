import { listChangeStatements } from './listChangeStatements';
import { buildSignedDeal } from '../../../test/builders';

it('returns nothing when the terms are as signed', () => {
  expect(listChangeStatements(buildSignedDeal())).toEqual([]);
});

it('states a change once when it follows every signature', () => {
  expect(listChangeStatements({ ...buildSignedDeal(), salePrice: 370_000 })).toEqual([
    'Sale price was $3,850.00 when signed.',
  ]);
});

it('says that a value added later was blank', () => {
  expect(listChangeStatements({ ...buildSignedDeal(), dealerNo: 'P123456' })).toEqual([
    'Dealer number was blank when signed.',
  ]);
});

it('names the parties who have not signed again', () => {
  const coSeller = { name: 'Lee Whitlock' };
  const deal = buildSignedDeal({ coSeller, salePrice: 370_000 });
  const signatures = { ...buildSignedDeal({ coSeller }).signatures, buyer: deal.signatures.buyer };

  expect(listChangeStatements({ ...deal, signatures })).toEqual([
    'Sale price was $3,850.00 when signed by the seller and the second seller.',
  ]);
});

it('states each value when the parties signed different ones', () => {
  const signatures = {
    seller: buildSignedDeal({ salePrice: 400_000 }).signatures.seller,
    buyer: buildSignedDeal({ salePrice: 390_000 }).signatures.buyer,
  };

  expect(listChangeStatements({ ...buildSignedDeal(), signatures })).toEqual([
    'Sale price was $4,000.00 when signed by the seller.',
    'Sale price was $3,900.00 when signed by the buyer.',
  ]);
});

it('ignores the signature of a removed party', () => {
  const deal = buildSignedDeal();
  const { coBuyer } = buildSignedDeal({ coBuyer: { name: 'Ana Bell' } }).signatures;

  expect(listChangeStatements({ ...deal, signatures: { ...deal.signatures, coBuyer } })).toEqual(
    [],
  );
});
