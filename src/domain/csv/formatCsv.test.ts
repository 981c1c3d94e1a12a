import { parse } from 'papaparse';

import { formatCsvHeader, formatCsvRows } from './formatCsv';
import { buildCompletedDeal, buildDeal, type DealOverrides } from '../../../test/builders';
import { createDeal } from '../deal/createDeal';
import { PARTY_KEYS } from '../deal/party';
import { PARTY_ROLES, type Deal } from '../deal/types';

function parseRow(deal: Deal): Record<string, string> {
  const csv = formatCsvHeader() + formatCsvRows([deal]);
  return parse<Record<string, string>>(csv, { header: true }).data[0];
}

function exportRow(overrides: DealOverrides): Record<string, string> {
  return parseRow(buildCompletedDeal(overrides));
}

describe('deal CSV', () => {
  it('starts with a byte order mark', () => {
    expect(Buffer.from(formatCsvHeader()).toString('hex', 0, 3)).toBe('efbbbf');
  });

  it('keeps the leading zero of a ZIP inside the full address', () => {
    const buyer = { address1: '9 Elm St', address2: 'Apt 2', city: 'Cambridge', zip: '02138' };

    expect(exportRow({ buyer: { ...buyer, state: 'MA' } })['Buyer address']).toBe(
      '9 Elm St, Apt 2, Cambridge, MA 02138',
    );
  });

  it('writes amounts as plain numbers, a loss included', () => {
    const row = exportRow({ salePrice: 385_050, purchaseCost: 1_200_000, repairsAndFees: 1999 });

    expect(row).toMatchObject({
      'Sale price': '3850.5',
      'Purchase cost': '12000',
      'Repairs and fees': '19.99',
      Profit: '-8169.49',
    });
  });

  it('leaves the profit empty without a purchase cost', () => {
    expect(exportRow({ repairsAndFees: 5000 }).Profit).toBe('');
  });

  it.each(['=1+1\nsecond line', '+1 512 555 0142', '-2+3', '@SUM(A1)', '\t=1'])(
    'keeps the formula %j as text',
    (notes) => {
      expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
    },
  );

  it.each(['00412877', '22730044811093512', '4471E209', '9-3', '12/5/26'])(
    'keeps %s from becoming another number or a date',
    (titleNumber) => {
      expect(exportRow({ vehicle: { titleNumber } })['Title number']).toBe(`'${titleNumber}`);
    },
  );

  it.each(['1500', 'F-150', '5125550142', '512-555-0142', 'Wałęsa, "Jr."\nsecond line'])(
    'writes %j unchanged',
    (notes) => {
      expect(exportRow({ notes }).Notes).toBe(notes);
    },
  );

  it.each(PARTY_ROLES)('exports every field of the %s', (role) => {
    const party = Object.fromEntries(PARTY_KEYS.map((key) => [key, `<${key}>`]));

    const csv = formatCsvRows([buildDeal({ [role]: party })]);

    expect(PARTY_KEYS.filter((key) => !csv.includes(`<${key}>`))).toEqual([]);
  });

  it('exports every field of the vehicle', () => {
    const keys = Object.keys(buildDeal().vehicle);
    const vehicle = Object.fromEntries(keys.map((key) => [key, `<${key}>`]));

    const csv = formatCsvRows([buildDeal({ vehicle })]);

    expect(keys.filter((key) => !csv.includes(`<${key}>`))).toEqual([]);
  });

  it('exports the status and the terms of the sale', () => {
    expect(exportRow({ dealerNo: 'P148220', paymentMethod: 'check' })).toMatchObject({
      Status: 'completed',
      'Sale date': '2026-12-19',
      'Sale state': 'TX',
      'Payment method': 'check',
      'Dealer number': 'P148220',
      'Buyer signed on': '2026-12-19',
    });
  });

  it('writes the unknown values of an empty draft as empty cells', () => {
    expect(parseRow(createDeal('draft', new Date()))).toMatchObject({
      Status: 'draft',
      Year: '',
      'Sale price': '',
      'Second buyer name': '',
    });
  });
});
