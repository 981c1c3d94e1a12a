import { getSavingsPercent, type Product } from './plans';

const monthly: Product = { planId: 'monthly', priceText: '$9.99', priceMicros: 9_990_000 };

describe('getSavingsPercent', () => {
  it.each([
    [59_990_000, 50],
    [99_990_000, 17],
    [119_880_000, 0],
    [150_000_000, 0],
  ])('for a yearly price of %d micros returns %d', (priceMicros, expected) => {
    const yearly: Product = { planId: 'yearly', priceText: '', priceMicros };

    expect(getSavingsPercent(yearly, [yearly, monthly])).toBe(expected);
  });

  it('returns 0 for the monthly plan', () => {
    expect(getSavingsPercent(monthly, [monthly])).toBe(0);
  });
});
