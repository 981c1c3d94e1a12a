import * as fc from 'fast-check';

import { computeCheckDigit } from './checkDigit';
import { parseVinBarcode } from './parseVinBarcode';
import { isStandardVin } from './vinFormat';

const VIN = '1HGCM82633A004352';

describe('parseVinBarcode', () => {
  it('removes the import prefix', () => {
    expect(parseVinBarcode('IJHLRD77814C000001')).toBe('JHLRD77814C000001');
  });

  it.each([
    ['nothing else', VIN],
    ['lowercase letters and a line ending', `${VIN.toLowerCase()}\r\n`],
    ['Code 39 start and stop characters', `*${VIN}*`],
    ['a Code 39 check character', `I${VIN}K`],
    ['a label without a separator', `VIN${VIN}`],
    ['comma-separated fields', `${VIN},20030114,NH578,B92P`],
    ['an ISO 15434 envelope', `[)>\x1e06\x1dP12345678\x1dI${VIN}\x1e\x04`],
    ['a URL', `https://example.com/window-sticker?vin=${VIN}&lang=en`],
    ['an earlier 17-character field', `1HGCM82633A004353 ${VIN}`],
  ])('reads a payload with %s', (_description, data) => {
    expect(parseVinBarcode(data)).toBe(VIN);
  });

  it('returns a VIN with a wrong check digit when it decodes', () => {
    expect(parseVinBarcode('WVWZZZ1JZ3W000001')).toBe('WVWZZZ1JZ3W000001');
  });

  it.each([
    ['an empty payload', ''],
    ['a partial VIN', VIN.slice(0, 16)],
    ['a part number', 'PN42760SDAA01ZA00'],
    ['17 digits that pass the check digit', '11111111111111111'],
    ['an oversized payload', `${VIN},${'A'.repeat(5000)}`],
  ])('returns null for %s', (_description, data) => {
    expect(parseVinBarcode(data)).toBeNull();
  });

  it('finds any valid VIN between other fields', () => {
    const vinArbitrary = fc
      .stringMatching(/^[A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{16}$/)
      .map((vin) => vin.slice(0, 8) + computeCheckDigit(vin) + vin.slice(9));
    const fieldArbitrary = fc.string({ maxLength: 16 });
    const property = fc.property(vinArbitrary, fieldArbitrary, (vin, field) => {
      expect(parseVinBarcode(`${field},${vin},${field}`)).toBe(vin);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns null or a standard VIN for any payload', () => {
    const dataArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\w{16,19}$/));
    const property = fc.property(dataArbitrary, (data) => {
      const vin = parseVinBarcode(data);

      expect(vin === null || isStandardVin(vin)).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
