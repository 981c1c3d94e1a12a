import { parseTitleText } from '../parseTitleText';

it.each([
  ['removes thousands separators', ['ODOMETER READING', '104,626'], 104626],
  ['removes leading zeros', ['MILEAGE: 000185'], 185],
  ['joins digit groups that OCR split', ['ODOMETER: 52, 310'], 52310],
  ['joins digit groups without a separator', ['ODOMETER', '187 517'], 187517],
  ["skips a number in another label's block", ['ODOMETER', 'TAX BASE\n081047', '52310'], 52310],
  ['drops tenths', ['ODOMETER: 52310.4'], 52310],
  ['reads zero', ['ODOMETER: 0'], 0],
  ['reads a number with a unit and no label', ['37,304 MILES 01/01/2019 ACTUAL'], 37304],
  ['reads a number that is joined to its status', ['ODOMETER/BRAND: 052310/ACTUAL'], 52310],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).odometer).toBe(expected);
});

it.each([
  ['a weight', ['ODOMETER', 'WEIGHT', '3540']],
  ['a title number', ['ODOMETER', 'TITLE NUMBER', '50127733']],
  ['a short title number beside its label', ['ODOMETER:', 'TITLE NO: 501277']],
  ['a heavy weight beside its label', ['ODOMETER:', 'GVWR: 14000']],
  ['a seven-digit identifier', ['ODOMETER', '5122486']],
  ['a number in a sentence', ['ODOMETER', 'THE BUYER MUST APPLY WITHIN 30 DAYS']],
  ['a two-digit number away from the label', ['ODOMETER', 'GAS', 'CLASS', '21']],
  ["a list's numbering", ['ODOMETER READING', '1.']],
  ['a fee', ['ODOMETER', 'FEE', '$168.00']],
  ['another cell when the odometer is exempt', ['AXLES', 'ODOMETER', '2', 'EXEMPT', '3540']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('odometer');
});

describe('the unit', () => {
  it.each([
    ['ODOMETER: 24758 KM', 'km'],
    ['ODOMETER: 24758MI', 'miles'],
    ['ODOMETER MILES: 24758', 'miles'],
  ])('is read from %s', (text, expected) => {
    expect(parseTitleText([text]).odometerUnit).toBe(expected);
  });

  it('is absent when not printed', () => {
    expect(parseTitleText(['ODOMETER: 24758'])).not.toHaveProperty('odometerUnit');
  });
});
