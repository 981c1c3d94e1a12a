import { validateField } from './fieldValidation';
import { buildForm } from '../../../test/builders';

const CURRENT_YEAR = new Date().getFullYear();

it.each([
  'vin',
  'year',
  'make',
  'model',
  'odometer',
  'seller.name',
  'buyer.name',
  'salePrice',
] as const)('requires %s', (fieldName) => {
  expect(validateField(buildForm({ [fieldName]: ' ' }), fieldName)).toBe('required');
});

it.each([
  ['vin', 'ZACCJBBt7FPB00001'],
  ['vin', '1HGCM826X3A000007'],
  ['vin', ' 1hg-cm826 33a004352 '],
  ['year', '1900'],
  ['year', String(CURRENT_YEAR + 1)],
  ['body', ''],
  ['buyer.address1', ''],
  ['buyer.zip', ''],
  ['buyer.zip', '021381234'],
  ['salePrice', '0'],
] as const)('accepts the %s %j', (fieldName, text) => {
  expect(validateField(buildForm({ [fieldName]: text }), fieldName)).toBeNull();
});

it.each([
  ['vin', '1HGCM82633A00435', 'vinLength'],
  ['vin', '1HGCM82633AOO4352', 'vinForbiddenLetters'],
  ['vin', '1HGCM82633A00435*', 'vinCharacters'],
  ['year', '1899', 'yearRange'],
  ['year', String(CURRENT_YEAR + 2), 'yearRange'],
  ['year', '03', 'yearRange'],
  ['odometer', '1482.5', 'odometerFormat'],
  ['salePrice', '3.850', 'priceAmbiguous'],
  ['buyer.zip', '2138', 'zipFormat'],
] as const)('rejects the %s %j with %s', (fieldName, text, expectedError) => {
  expect(validateField(buildForm({ [fieldName]: text }), fieldName)).toBe(expectedError);
});

it.each([
  [500, null],
  [501, 'tooLong'],
])('for notes of %i characters returns %s', (length, expectedError) => {
  expect(validateField(buildForm({ notes: 'x'.repeat(length) }), 'notes')).toBe(expectedError);
});

it.each([
  ['F10GLQ71863', '1980', null],
  ['F10GLQ71863', '1981', 'vinLength'],
  ['F10G', '1973', 'vinPreStandardLength'],
])('for the short VIN %s of a %s vehicle returns %s', (vin, year, expectedError) => {
  expect(validateField(buildForm({ vin, year }), 'vin')).toBe(expectedError);
});

it('does not require a reading when the odometer is exempt', () => {
  expect(
    validateField(buildForm({ odometer: '', odometerStatus: 'exempt' }), 'odometer'),
  ).toBeNull();
});

it('ignores the fields of a party that is not on the deal', () => {
  expect(validateField(buildForm(), 'coBuyer.name')).toBeNull();
});
