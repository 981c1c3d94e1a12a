import { hasCostChanges, parseCostInputs, validateCost } from './costInputs';

describe('cost inputs', () => {
  it('tells a cost of zero from no cost', () => {
    expect(parseCostInputs({ purchaseCost: '0', repairsAndFees: ' ' })).toEqual({
      purchaseCost: 0,
      repairsAndFees: null,
    });
  });

  it.each([
    ['', null],
    ['$2,400', null],
    ['2.400', 'priceAmbiguous'],
    ['a lot', 'priceFormat'],
    ['10000001', 'priceRange'],
  ])('validates %j as %s', (text, expectedError) => {
    expect(validateCost(text)).toBe(expectedError);
  });

  it.each([
    [{ purchaseCost: '2400', repairsAndFees: '' }, false],
    [{ purchaseCost: '', repairsAndFees: '' }, true],
    [{ purchaseCost: '2400', repairsAndFees: 'tires' }, true],
  ])('compares %j with a stored cost of $2,400', (inputs, expectedResult) => {
    const costs = { purchaseCost: 240_000, repairsAndFees: null };

    expect(hasCostChanges(inputs, costs)).toBe(expectedResult);
  });
});
