import { hasValidCheckDigit } from '../../vin/checkDigit';
import { analyzeTitleText, parseTitleText } from '../parseTitleText';

const VIN = '1HGCM82633A004352';

describe('a standard VIN', () => {
  it.each([
    ['uppercases a lowercase letter', 'ZACCJBBt7FPB00001', 'ZACCJBBT7FPB00001'],
    ['accepts X as the check digit', '1HGCM826X3A000007', '1HGCM826X3A000007'],
    ['replaces O with 0 and I with 1', 'IHGCM82633AOO4352', VIN],
    ['removes spurious spaces', '1HGCM826 33A 004352', VIN],
    ['separates a joined label', `VEHICLEID${VIN}`, VIN],
    ['separates a joined year', `${VIN}2003`, VIN],
  ])('%s', (_, text, expectedVin) => {
    expect(analyzeTitleText([text])).toMatchObject({
      fields: { vin: expectedVin },
      isVinRepaired: false,
    });
  });

  it('prefers the token that passes the check digit', () => {
    expect(parseTitleText(['1HGCM82633A004353', VIN]).vin).toBe(VIN);
  });

  it('takes the first token when none passes the check digit', () => {
    expect(parseTitleText(['1HGCM82633A004353', '1HGCM82633A004354']).vin).toBe(
      '1HGCM82633A004353',
    );
  });

  it('is never a 17-digit document number that passes the check digit', () => {
    const documentNumber = '70094445326810589';

    expect(hasValidCheckDigit(documentNumber)).toBe(true);
    expect(parseTitleText([documentNumber, '1HGCM82633A004353']).vin).toBe('1HGCM82633A004353');
  });

  it('is never a 17-letter word', () => {
    expect(parseTitleText(['STATEOFWASHINGTON'])).not.toHaveProperty('vin');
  });
});

describe('a misread character', () => {
  it.each([
    ['S for 5', 'STFDW5F11DX612475', '2013 TOYT', '5TFDW5F11DX612475'],
    ['B for 8', '1HGCMB2633A004352', '2003 HOND', VIN],
    ['Z for 2', '1HGCM8Z633A004352', '2003 HOND', VIN],
  ])('is repaired and reported: %s', (_, printedVin, description, expectedVin) => {
    expect(analyzeTitleText([printedVin, description])).toMatchObject({
      fields: { vin: expectedVin },
      isVinRepaired: true,
    });
  });

  it.each([
    ['the year disagrees', 'STFDW5F11DX612475', '2014 TOYT'],
    ['the make disagrees', 'STFDW5F11DX612475', '2013 FORD'],
    ['the year and make are illegible', 'STFDW5F11DX612475', ''],
    ['two repairs are possible', '1HGCM82603S884371', '2003 HOND'],
  ])('is kept when %s', (_, printedVin, description) => {
    expect(analyzeTitleText([printedVin, description])).toMatchObject({
      fields: { vin: printedVin },
      isVinRepaired: false,
    });
  });
});

describe('a VIN from before 1981', () => {
  it('is read by its label', () => {
    const fields = parseTitleText([
      'TITLE NO',
      'VIN',
      'YEAR',
      '462F9524929',
      '6F07C119855',
      '1966',
    ]);

    expect(fields).toMatchObject({ vin: '6F07C119855', titleNumber: '462F9524929' });
  });

  it('keeps the letter Q', () => {
    expect(parseTitleText(['VIN: F10GLQ71863', 'YEAR: 1973']).vin).toBe('F10GLQ71863');
  });

  it('is absent without a label', () => {
    expect(parseTitleText(['6F07C119855', 'YEAR: 1966'])).not.toHaveProperty('vin');
  });

  it('is absent on a later vehicle, whose VIN lost characters', () => {
    expect(parseTitleText(['VIN: 1HGCM82633A0', 'YEAR: 2003'])).not.toHaveProperty('vin');
  });

  it('is absent when longer than a standard VIN', () => {
    expect(parseTitleText(['VIN: 6F07C1198556F07C119855', 'YEAR: 1966'])).not.toHaveProperty('vin');
  });
});
