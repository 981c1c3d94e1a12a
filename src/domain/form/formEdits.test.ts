import { createDealForm } from './formConversion';
import { setFieldValues } from './formEdits';
import { buildCompletedDeal, buildEmptyForm } from '../../../test/builders';

const ACCORD_VIN = '1HGCM82633A004352';

describe('a typed VIN', () => {
  it('fills the empty vehicle fields', () => {
    expect(buildEmptyForm({ vin: ACCORD_VIN }).values).toMatchObject({
      year: '2003',
      make: 'Honda',
      model: 'Accord',
      body: 'Coupe',
    });
  });

  it('never overwrites a typed value', () => {
    const form = setFieldValues(buildEmptyForm({ model: 'Accord EX' }), { vin: ACCORD_VIN });

    expect(form.values.model).toBe('Accord EX');
  });

  it('replaces the values of the previous VIN', () => {
    const form = setFieldValues(buildEmptyForm({ vin: ACCORD_VIN }), { vin: '5YJ3E1EA3LF705676' });

    expect(form.values).toMatchObject({ year: '2020', make: 'Tesla' });
  });
});

describe('the sale state', () => {
  it("follows the seller's state", () => {
    expect(buildEmptyForm({ 'seller.state': 'OH' }).values.saleState).toBe('OH');
  });

  it('stays once it is chosen', () => {
    const form = setFieldValues(buildEmptyForm({ saleState: 'KY' }), { 'seller.state': 'OH' });

    expect(form.values.saleState).toBe('KY');
  });

  it('stays once the deal is signed', () => {
    const form = setFieldValues(createDealForm(buildCompletedDeal()), { 'seller.state': 'OH' });

    expect(form.values.saleState).toBe('TX');
  });
});
