import { parseTitleText } from '../parseTitleText';

const ACCORD_VIN = '1HGCM82633A004352';

it.each([
  ['reads the year at its label', ['YR MODEL', '1998'], 1998],
  ['prefers the year that agrees with the VIN', ['YEAR', '2019', ACCORD_VIN, '2003'], 2003],
  ['keeps a printed year that disagrees with the VIN', [ACCORD_VIN, 'YEAR: 2004'], 2004],
  ['expands two digits that agree with the VIN', [ACCORD_VIN, 'YR: 03'], 2003],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).year).toBe(expected);
});

it.each([
  ['the year of a date', ['YEAR', 'DATE ISSUED', '04/16/2012']],
  ['a house number', ['YEAR', 'OWNER', 'JANE DOE', '2013 ELM ST', 'RENO NV 89501']],
  ['a year that only the VIN encodes', [ACCORD_VIN]],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('year');
});
