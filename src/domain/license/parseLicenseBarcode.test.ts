import * as fc from 'fast-check';

import { parseLicenseBarcode } from './parseLicenseBarcode';
import {
  buildLicenseBarcode,
  CONNECTICUT_V01_BARCODE,
  MARYLAND_V01_BARCODE,
  NORTH_CAROLINA_V01_BARCODE,
  ONTARIO_V03_BARCODE,
  OREGON_V01_BARCODE,
  TEXAS_LICENSE_BARCODE,
  VEHICLE_REGISTRATION_BARCODE,
  VIRGINIA_V03_BARCODE,
  WYOMING_V04_BARCODE,
} from '../../../test/fixtures/licenseBarcodes';

const TEXAS_FIELDS = {
  name: 'MARCUS BELL',
  address1: '88 LARKSPUR CT',
  address2: '',
  city: 'ROUND ROCK',
  state: 'TX',
  zip: '78664',
  licenseNo: '40718265',
};

function parseElements(elements: string[]) {
  return parseLicenseBarcode(buildLicenseBarcode(elements));
}

describe('parseLicenseBarcode', () => {
  it('keeps only the name, address and license number', () => {
    expect(parseLicenseBarcode(TEXAS_LICENSE_BARCODE)).toStrictEqual(TEXAS_FIELDS);
  });

  it.each`
    state   | data                          | name                            | address1                | city             | zip             | licenseNo
    ${'MD'} | ${MARYLAND_V01_BARCODE}       | ${'NADIA OKAFOR'}               | ${'410 HERON POINT RD'} | ${'ELKTON'}      | ${'21921'}      | ${'O-216-630-441-907'}
    ${'CT'} | ${CONNECTICUT_V01_BARCODE}    | ${'TOMAS LUIS ANGEL VARGAS JR'} | ${'27 QUARRY LN'}       | ${'MILFORD'}     | ${'06460-2214'} | ${'148820735'}
    ${'NC'} | ${NORTH_CAROLINA_V01_BARCODE} | ${'IRENE FAYE WHITLOCK'}        | ${'9 SYCAMORE BND'}     | ${'CARY'}        | ${'27511-4410'} | ${'31907744'}
    ${'OR'} | ${OREGON_V01_BARCODE}         | ${'ERIK PAUL LINDQVIST'}        | ${'615 NE ALDER WAY'}   | ${'BEND'}        | ${'97701'}      | ${'7731046'}
    ${'VA'} | ${VIRGINIA_V03_BARCODE}       | ${'OWEN JAMES PRESCOTT'}        | ${'52 TANNERY ROW'}     | ${'SALEM'}       | ${'24153'}      | ${'T60418827'}
    ${'WY'} | ${WYOMING_V04_BARCODE}        | ${'COLLEEN M O HARA'}           | ${'300 SAGE LOOP'}      | ${'GREEN RIVER'} | ${'82935'}      | ${'108342-551'}
  `('reads the layout of $state', ({ data, ...expected }) => {
    expect(parseLicenseBarcode(data)).toEqual({ ...expected, address2: '' });
  });

  it('leaves the state and ZIP code of a Canadian license empty', () => {
    expect(parseLicenseBarcode(ONTARIO_V03_BARCODE)).toEqual({
      name: 'ELISE MARIE GAGNON',
      address1: '14 BIRCHMOUNT CRES',
      address2: '',
      city: 'GUELPH',
      state: '',
      zip: '',
      licenseNo: 'G0131-22468-05517',
    });
  });

  it.each(['02', '04', '08', '10', '11'])('reads version %s', (version) => {
    const data = buildLicenseBarcode(['DCSBELL', 'DACMARCUS'], { version });

    expect(parseLicenseBarcode(data)?.name).toBe('MARCUS BELL');
  });

  it('reads the first element of an ID card', () => {
    const data = buildLicenseBarcode(['DAQ5501', 'DCSBELL'], { subfileType: 'ID' });

    expect(parseLicenseBarcode(data)?.licenseNo).toBe('5501');
  });

  it('reads a subfile that starts on its own line', () => {
    const data = '@\nANSI 636015090001DL00310040\nDLDAQ5501\nDCSBELL';

    expect(parseLicenseBarcode(data)?.licenseNo).toBe('5501');
  });

  it.each([
    ['CRLF line endings', TEXAS_LICENSE_BARCODE.replaceAll('\n', '\r\n')],
    ['CR line endings', TEXAS_LICENSE_BARCODE.replaceAll('\n', '\r')],
    ['no compliance indicator', TEXAS_LICENSE_BARCODE.slice(4)],
    ['a byte order mark', `\uFEFF${TEXAS_LICENSE_BARCODE}`],
    ['no space after the file type', TEXAS_LICENSE_BARCODE.replace('ANSI ', 'ANSI')],
    ['wrong offsets', TEXAS_LICENSE_BARCODE.replace(/DL\d{8}/, 'DL99990001')],
  ])('reads a payload with %s', (_description, data) => {
    expect(parseLicenseBarcode(data)).toEqual(TEXAS_FIELDS);
  });

  it('does not read an element ID inside a value', () => {
    expect(parseElements(['DACDAISY', 'DCSDAKOTA', 'DADADAGIO'])).toMatchObject({
      name: 'DAISY ADAGIO DAKOTA',
      address1: '',
      city: '',
    });
  });

  it('ignores the state subfile', () => {
    const data = buildLicenseBarcode(['DCSBELL'], { stateElements: ['ZTADAQ1', 'ZTBDAILY'] });

    expect(parseLicenseBarcode(data)).toMatchObject({ city: '', licenseNo: '' });
  });

  it.each([
    ['an empty payload', ''],
    ['a VIN barcode', 'IJHLRD77814C000001'],
    ['text without a header', 'DACHSHUND\nDAILY'],
    ['a vehicle registration', VEHICLE_REGISTRATION_BARCODE],
    ['a license without a name', buildLicenseBarcode(['DAQ5501', 'DCUJR'])],
    ['an oversized payload', TEXAS_LICENSE_BARCODE + ' '.repeat(1_000_000)],
  ])('returns null for %s', (_description, data) => {
    expect(parseLicenseBarcode(data)).toBeNull();
  });
});

describe('the name', () => {
  it.each([
    [['DCSBELL', 'DACMARCUS', 'DADLEE,RAY', 'DCUJR'], 'MARCUS LEE RAY BELL JR'],
    [['DABBELL', 'DACMARCUS', 'DADLEE', 'DAEIII'], 'MARCUS LEE BELL III'],
    [['DCSBELL', 'DCTMARCUS LEE'], 'MARCUS LEE BELL'],
    [['DCSBELL', 'DCTMARCUS,NONE'], 'MARCUS BELL'],
    [['DCSBELL', 'DCTMARCUS LEE', 'DACMARCUS', 'DADLEE'], 'MARCUS LEE BELL'],
    [['DCSBELL JR', 'DACMARCUS', 'DCUJR'], 'MARCUS BELL JR'],
    [['DCSBELL', 'DACMARCUS', 'DADunavl', 'DCUNONE'], 'MARCUS BELL'],
    [['DCSSUKARNO', 'DACNONE'], 'SUKARNO'],
    [["DCSO'NEIL-PEÑA", 'DACJosé'], "José O'NEIL-PEÑA"],
    [['DAABELL,MARCUS,,3RD'], 'MARCUS BELL 3RD'],
    [['DAABELL,MARCUS,JR'], 'MARCUS BELL JR'],
    [['DAABELL,MARCUS, ,'], 'MARCUS BELL'],
    [['DAABELL,MARCUS,NONE'], 'MARCUS BELL'],
    [['DAABELL$MARCUS$LEE'], 'MARCUS LEE BELL'],
    [['DAAMARCUS L BELL'], 'MARCUS L BELL'],
    [['DAABELL MARCUS', 'DABBELL', 'DACMARCUS'], 'MARCUS BELL'],
  ])('in %j is %s', (elements, expectedName) => {
    expect(parseElements(elements)?.name).toBe(expectedName);
  });

  it('is not reordered on a version 01 card from Colorado', () => {
    const data = '@\n\x1e\rANSI 6360200101DL00290030DLDAQ5501\nDAAMARCUS,LEE,BELL\r';

    expect(parseLicenseBarcode(data)?.name).toBe('MARCUS LEE BELL');
  });
});

describe('the address', () => {
  it.each([
    ['78664', '78664'],
    ['786640000  ', '78664'],
    ['7866400000', '78664'],
    ['786641', '78664'],
    ['786641234', '78664-1234'],
    ['78664-1234', '78664-1234'],
    ['78664 1234', '78664-1234'],
    ['786', ''],
  ])('with the postal code %j has the ZIP code %j', (postalCode, expectedZip) => {
    expect(parseElements(['DCSBELL', `DAK${postalCode}`])?.zip).toBe(expectedZip);
  });

  it('keeps the second line', () => {
    expect(parseElements(['DCSBELL', 'DAG1 ELM ST', 'DAHAPT 4  '])?.address2).toBe('APT 4');
  });

  it('does not mix the residence address into the mailing address', () => {
    const fields = parseElements(['DCSBELL', 'DAGPO BOX 9', 'DAL1 ELM ST', 'DAMAPT 4']);

    expect(fields).toMatchObject({ address1: 'PO BOX 9', address2: '' });
  });
});

describe('properties', () => {
  it('reads any values in any element order', () => {
    const valueArbitrary = fc.stringMatching(/^(DL|ID|DA[A-Q]|DC[ST]|ANSI)[A-Z]{0,8}$/);
    const property = fc.property(
      fc.shuffledSubarray(['DAC', 'DCS', 'DAG', 'DAI', 'DAQ'], { minLength: 5 }),
      fc.array(valueArbitrary, { minLength: 5, maxLength: 5 }),
      (elementIds, values) => {
        const getValue = (elementId: string) => values[elementIds.indexOf(elementId)];

        expect(parseElements(elementIds.map((id) => id + getValue(id)))).toMatchObject({
          name: `${getValue('DAC')} ${getValue('DCS')}`,
          address1: getValue('DAG'),
          city: getValue('DAI'),
          licenseNo: getValue('DAQ'),
        });
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it('returns no control characters from a corrupted payload', () => {
    const property = fc.property(
      fc.nat(TEXAS_LICENSE_BARCODE.length),
      fc.string({ unit: 'binary-ascii' }),
      (index, insertedText) => {
        const data =
          TEXAS_LICENSE_BARCODE.slice(0, index) + insertedText + TEXAS_LICENSE_BARCODE.slice(index);

        expect(Object.values(parseLicenseBarcode(data) ?? {}).join('')).toMatch(/^[ -~]*$/);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
