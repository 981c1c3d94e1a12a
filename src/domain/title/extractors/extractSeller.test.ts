import { parseTitleText } from '../parseTitleText';

const OWNER = ['JANE Q DOE', '12 ELM ST', 'RENO NV 89501'];
const LENDER = ['SIERRA CREDIT UNION', 'PO BOX 77', 'PROVO UT 84601'];
const OTHER_PERSON = ['RICHARD ROE', '900 OAK AVE', 'ELKO NV 89801'];
const SELLER_FIELDS = {
  sellerName: 'JANE Q DOE',
  sellerAddress1: '12 ELM ST',
  sellerCity: 'RENO',
  sellerState: 'NV',
  sellerZip: '89501',
};

function zipColumns(left: string[], right: string[]): string[][] {
  return left.map((line, index) => [line, right[index]]);
}

describe('choosing the owner', () => {
  const ownerColumn = ['REGISTERED OWNER', ...OWNER];
  const lenderColumn = ['LEGAL OWNER', ...LENDER];

  it.each([
    ['after a mail-to address', ['MAIL TO', ...OTHER_PERSON, ...ownerColumn]],
    ['after an unlabeled mail-to address', [...OTHER_PERSON, ...ownerColumn]],
    ['after a previous owner', ['PREVIOUS OWNER', 'RICHARD ROE ELKO NV', ...ownerColumn]],
    ['after a blank previous owner', ['PREVIOUS OWNER', ...ownerColumn]],
    ['left of a lienholder', zipColumns(ownerColumn, lenderColumn).flat()],
    ['right of a lienholder', zipColumns(lenderColumn, ownerColumn).flat()],
    ['right of a previous owner', zipColumns(['PRIOR OWNER', ...OTHER_PERSON], ownerColumn).flat()],
    ['repeated as the legal owner', zipColumns(['LEGAL OWNER', ...OWNER], ownerColumn).flat()],
    ['merged with a lienholder', zipColumns(lenderColumn, ownerColumn).map((row) => row.join(' '))],
    [
      'beside a legend',
      zipColumns(ownerColumn, ['F-FLOOD', 'S-SALVAGE', 'T-TAXI', 'L = LEMON']).flat(),
    ],
    ['before its label', [OWNER.join('\n'), 'OWNER', 'LIENHOLDER', LENDER.join('\n')]],
    [
      'after a lienholder label that mentions the owner',
      ['LIENHOLDER(S) (OR OWNER(S) IF NO LIEN)', ...OTHER_PERSON, ...ownerColumn],
    ],
    ['without a label', [...LENDER, ...OWNER]],
    ['on one line', [`OWNER: ${OWNER.join(', ')}`]],
    [
      'in separate cells',
      ['Owner Name: JANE Q DOE', 'Address: 12 ELM ST', 'City: RENO', 'State: NV', 'Zip: 89501'],
    ],
  ])('finds the owner %s', (_, textBlocks) => {
    expect(parseTitleText(textBlocks)).toStrictEqual(SELLER_FIELDS);
  });

  it.each(['FIRST LIENHOLDER', 'PREVIOUS OWNER', 'MAIL TO', 'SECURITY INTEREST HOLDER/LESSOR'])(
    'never takes the party under %s',
    (label) => {
      expect(parseTitleText([label, ...OTHER_PERSON])).toStrictEqual({});
    },
  );

  it.each([
    ['LIENHOLDER', LENDER],
    ['PREVIOUS OWNER', OTHER_PERSON],
  ])('does not replace an illegible owner with the party under %s', (label, lines) => {
    expect(parseTitleText(['OWNER', label, ...lines])).toStrictEqual({});
  });

  it('does not take a dealer for a lender', () => {
    const fields = parseTitleText(['OWNER', 'LIENHOLDER', 'EZ CREDIT AUTO SALES', LENDER[0]]);

    expect(fields.sellerName).toBe('EZ CREDIT AUTO SALES');
  });

  it('never takes a lender that follows an illegible owner', () => {
    expect(parseTitleText(['OWNER', ...LENDER])).toStrictEqual({});
  });

  it("does not take a business in the lienholder's column for a co-owner", () => {
    const textBlocks = ['OWNER', 'LIENHOLDER', 'JANE DOE', 'ACME BUSINESS SERVICES LLC'];

    expect(parseTitleText(textBlocks)).toStrictEqual({ sellerName: 'JANE DOE' });
  });

  it('never takes an unlabeled lender', () => {
    expect(parseTitleText(LENDER)).toStrictEqual({});
  });
});

describe('names', () => {
  it.each([
    'DOE, JANE Q',
    "SEAN O'NEIL-PARK JR",
    'JOSÉ NUÑEZ',
    'Maria de la Cruz',
    'B & K HAULING INC',
    'SMITH AND SONS ROOFING',
    'ACE AUTO BODY LLC',
    'SUMMIT PLUMBING AND HEATING INC',
    'JANE DOE (TRUSTEE)',
    'MIKE LAKE',
  ])('keeps %s as printed', (sellerName) => {
    expect(parseTitleText(['OWNER', sellerName])).toStrictEqual({ sellerName });
  });

  it('does not take a first name for the rest of the label', () => {
    expect(parseTitleText(['OWNER JAMES T DOE']).sellerName).toBe('JAMES T DOE');
  });

  it.each([
    [['JANE DOE AND', 'JOHN DOE']],
    [['JANE DOE', 'OR', 'JOHN DOE']],
    [['JANE DOE', 'AND/OR JOHN DOE']],
    [['JANE DOE', 'JOHN DOE']],
    [['JANE DOE & JOHN DOE JTWROS']],
    [['JANE & JOHN DOE']],
    [['JANE DOE', 'OWNER 2: JOHN DOE']],
  ])('separates the co-owners in %j', (lines) => {
    expect(parseTitleText(['OWNER(S)', ...lines])).toStrictEqual({
      sellerName: 'JANE DOE',
      coSellerName: 'JOHN DOE',
    });
  });

  it.each([
    ['VAN DYKE, GAIL M OR DEREK T', 'VAN DYKE, GAIL M', 'VAN DYKE, DEREK T'],
    ['JANE Q & JOHN DOE JR', 'JANE Q DOE', 'JOHN DOE JR'],
  ])('gives both co-owners the surname in %s', (line, sellerName, coSellerName) => {
    expect(parseTitleText(['OWNER', line])).toStrictEqual({ sellerName, coSellerName });
  });

  it('does not guess which word is the surname', () => {
    expect(parseTitleText(['OWNER', 'JANE DOE & JOHN']).coSellerName).toBe('JOHN');
  });

  it.each([
    ['reads a name that resembles a label', ['JOHN TURNER', '12 ELM ST'], 'JOHN TURNER'],
    ['restores a letter that was read as a digit', ['JANE PR1CE'], 'JANE PRICE'],
    ['rejoins a business suffix', ['B & K MOTORS', 'LLC'], 'B & K MOTORS LLC'],
    [
      'skips a misread label above a name with a comma',
      ['MILEAF STAILS', 'DOE, JANE'],
      'DOE, JANE',
    ],
    ['keeps a name above a line that ends in OR', ['JANE DOE', 'FLOOD OR'], 'JANE DOE'],
    ['skips a misread label above co-owners', ['HAI TO', 'JANE DOE AND JOHN ROE'], 'JANE DOE'],
  ])('%s', (_, lines, expected) => {
    expect(parseTitleText(['OWNER', ...lines]).sellerName).toBe(expected);
  });

  it.each([
    ['a post office box without its number', 'P O BOX'],
    ['a locality with a short ZIP code', 'CARSON CITY NV 8970'],
    ['noise with a parenthesis', 'EEE SSO) SOMA'],
  ])('does not take %s for a co-owner', (_, line) => {
    expect(parseTitleText(['OWNER', 'JANE DOE', line])).toStrictEqual({ sellerName: 'JANE DOE' });
  });
});

describe('addresses', () => {
  const parseAddress = (...lines: string[]) => parseTitleText(['OWNER', 'JANE DOE', ...lines]);

  it.each([
    'P.O. BOX 580',
    'RR 2 BOX 15',
    '1130 SW ST CHARLES ST',
    '311 N COURT AVE NW',
    '45 COUNTY ROAD 12',
    'N7712 COUNTY ROAD B',
    '12 N AVENUE C',
    '1400 E 3300 S',
    '5 CAMINO DEL RIO',
    '130 E MAIN',
  ])('reads the street %s', (street) => {
    expect(parseAddress(street, 'RENO NV 89501').sellerAddress1).toBe(street);
  });

  it.each([[['12 ELM ST APT 4B']], [['12 ELM ST', 'APT 4B']]])(
    'separates the unit in %j',
    (lines) => {
      expect(parseAddress(...lines)).toMatchObject({
        sellerAddress1: '12 ELM ST',
        sellerAddress2: 'APT 4B',
      });
    },
  );

  it.each([
    ['SALT LAKE CITY, UT 84109-1234', 'SALT LAKE CITY', 'UT', '84109-1234'],
    ['RENO NEVADA 89501', 'RENO', 'NV', '89501'],
    ['RENONV89501', 'RENO', 'NV', '89501'],
    ['REN0 NV B95O1', 'RENO', 'NV', '89501'],
    ['RENO NV 89 501', 'RENO', 'NV', '89501'],
    ['5PARKS NV 89431', 'SPARKS', 'NV', '89431'],
    ['RENO NU 89501', 'RENO', 'NV', '89501'],
  ])('reads the locality %s', (line, sellerCity, sellerState, sellerZip) => {
    expect(parseAddress('12 ELM ST', line)).toMatchObject({ sellerCity, sellerState, sellerZip });
  });

  it('rejoins a box and its number', () => {
    expect(parseAddress('RR 9 BOX', '17').sellerAddress1).toBe('RR 9 BOX 17');
  });

  it('omits a ZIP code of another state', () => {
    expect(parseAddress('12 ELM ST', 'RENO NV 39501')).not.toHaveProperty('sellerZip');
  });
});
