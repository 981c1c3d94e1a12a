import * as fc from 'fast-check';

import { computeCheckDigit, hasValidCheckDigit } from './checkDigit';
import { normalizeVin } from './vinFormat';

describe('hasValidCheckDigit', () => {
  it('accepts a matching check digit', () => {
    expect(hasValidCheckDigit('1HGCM82633A004352')).toBe(true);
  });

  it('accepts X for a remainder of 10', () => {
    expect(hasValidCheckDigit('1HGCM826X3A000007')).toBe(true);
  });

  it('accepts a mixed-case VIN once it is normalized', () => {
    expect(hasValidCheckDigit(normalizeVin('ZACCJBBt7FPB00001'))).toBe(true);
  });

  it('rejects a mismatching check digit', () => {
    expect(hasValidCheckDigit('1HGCM82633A004353')).toBe(false);
  });

  it('rejects a pre-1981 VIN', () => {
    expect(hasValidCheckDigit('5F08C123456')).toBe(false);
  });
});

describe('computeCheckDigit', () => {
  it.each([
    ['AJ', '1'],
    ['BKS', '2'],
    ['CLT', '3'],
    ['DMU', '4'],
    ['ENV', '5'],
    ['FW', '6'],
    ['GPX', '7'],
    ['HY', '8'],
    ['RZ', '9'],
  ])('transliterates each of %s to %s', (letters, digit) => {
    const expected = computeCheckDigit(digit.padEnd(17, '0'));

    for (const letter of letters) {
      expect(computeCheckDigit(letter.padEnd(17, '0'))).toBe(expected);
    }
  });

  it('changes when one digit of the serial number changes', () => {
    const property = fc.property(
      fc.stringMatching(/^[A-HJ-NPR-Z0-9]{11}[0-9]{6}$/),
      fc.integer({ min: 11, max: 16 }),
      fc.integer({ min: 1, max: 9 }),
      (vin, index, increment) => {
        const changedDigit = (Number(vin[index]) + increment) % 10;
        const changedVin = vin.slice(0, index) + changedDigit + vin.slice(index + 1);

        expect(computeCheckDigit(changedVin)).not.toBe(computeCheckDigit(vin));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
