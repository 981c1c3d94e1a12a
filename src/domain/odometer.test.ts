import * as fc from 'fast-check';

import { MAX_ODOMETER } from './deal/limits';
import { isOdometerExemptByAge, parseOdometerInput } from './odometer';
import { formatInteger } from './text';

describe('parseOdometerInput', () => {
  it.each(['148220', '148,220', ' 148 220 ', '0148220'])('reads %j', (text) => {
    expect(parseOdometerInput(text).value).toBe(148_220);
  });

  it.each([
    ['148.220', 'ambiguous'],
    ['148220.4', 'ambiguous'],
    ['148k', 'malformed'],
    ['-1', 'malformed'],
    ['10000000', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseOdometerInput(text).error).toBe(error);
  });

  it('reads back every formatted reading', () => {
    const property = fc.property(
      fc.nat(MAX_ODOMETER),
      (reading) => parseOdometerInput(formatInteger(reading)).value === reading,
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('isOdometerExemptByAge', () => {
  it.each([
    [2010, 2027, true],
    [2011, 2027, false],
    [2011, 2030, false],
    [2011, 2031, true],
    [2012, 2031, false],
  ])('for a %i model sold in %i is %s', (modelYear, saleYear, expected) => {
    expect(isOdometerExemptByAge(modelYear, saleYear)).toBe(expected);
  });
});
