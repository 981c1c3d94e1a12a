import { createDealForm, formatFieldInput, parseDealForm } from './formConversion';
import { buildDeal, buildForm } from '../../../test/builders';

it('converts a deal to a form and back unchanged', () => {
  const deal = buildDeal({ coBuyer: { name: 'Ana Peña' }, salePrice: 385_005, notes: 'One\nTwo' });

  expect({ ...deal, ...parseDealForm(createDealForm(deal)) }).toEqual(deal);
});

it('stores typed text in its clean form', () => {
  const form = buildForm({
    vin: '1hg-cm82633a004352',
    'buyer.name': ' Marcus   Bell ',
    'buyer.zip': '021381234',
  });

  expect(parseDealForm(form)).toMatchObject({
    vehicle: { vin: '1HGCM82633A004352' },
    parties: { buyer: { name: 'Marcus Bell', zip: '02138-1234' } },
  });
});

it('restores numeric text that does not parse', () => {
  const deal = { ...buildDeal(), ...parseDealForm(buildForm({ year: '20', salePrice: '3.850' })) };

  expect(createDealForm(deal).values).toMatchObject({ year: '20', salePrice: '3.850' });
});

it.each([
  ['salePrice', '3850.5', '$3,850.50'],
  ['salePrice', '3.850', '3.850'],
  ['odometer', '148220', '148,220'],
] as const)('formats the %s %j as %j', (fieldName, text, expected) => {
  expect(formatFieldInput(fieldName, text)).toBe(expected);
});
