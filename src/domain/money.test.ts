import * as fc from 'fast-check';

import {
  formatPrice,
  formatShortPrice,
  MAX_PRICE_CENTS,
  parsePriceCents,
  parsePriceInput,
} from './money';

describe('parsePriceCents', () => {
  it.each([
    ['3850', 385_000],
    ['$3,850', 385_000],
    ['3850.5', 385_050],
    [' 3,850.00 ', 385_000],
    ['$ 3 850', 385_000],
    ['3\u00a0850', 385_000],
    ['3850.', 385_000],
    ['3850$', 385_000],
    ['3,850 usd', 385_000],
    ['３８５０', 385_000],
    ['.99', 99],
    ['19.99', 1999],
    ['0', 0],
    ['10,000,000', 1_000_000_000],
  ])('reads %j as %i', (text, expected) => {
    expect(parsePriceCents(text)).toBe(expected);
  });

  it('reads back every formatted price', () => {
    const property = fc.property(
      fc.nat(MAX_PRICE_CENTS),
      (cents) => parsePriceCents(formatPrice(cents)) === cents,
    );
    fc.assert(property, { seed: 1 });
  });

  it('returns null or whole cents in range for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,$ -e') });
    const property = fc.property(text, (input) => {
      const cents = parsePriceCents(input);
      return cents === null || (Number.isInteger(cents) && cents >= 0 && cents <= MAX_PRICE_CENTS);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('parsePriceInput', () => {
  it.each([
    ['  ', 'empty'],
    ['3.850', 'ambiguous'],
    ['38,50', 'ambiguous'],
    ['3.850,00', 'ambiguous'],
    ['0,500', 'ambiguous'],
    ['-5', 'malformed'],
    ['$', 'malformed'],
    ['.', 'malformed'],
    ['1e3', 'malformed'],
    ['4k', 'malformed'],
    ['10,000,000.01', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parsePriceInput(text)).toEqual({ value: null, error });
  });
});

describe('formatShortPrice', () => {
  it.each([
    [385_000, '$3,850'],
    [385_005, '$3,850.05'],
    [-12_050, '-$120.50'],
  ])('formats %i as %s', (cents, expected) => {
    expect(formatShortPrice(cents)).toBe(expected);
  });
});
