import { parseTitleText } from '../parseTitleText';

it.each([
  ['expands an NCIC code', ['MAKE', 'TOYT'], 'Toyota'],
  ['expands a five-letter code', ['MAKE', 'ME/BE'], 'Mercedes-Benz'],
  ['expands a truncation', ['MAKE', 'CHEVR'], 'Chevrolet'],
  ['corrects a misread name', ['MAKE', 'CHEVROLFT'], 'Chevrolet'],
  ['reads a name of two words', ['MAKE: LAND ROVER'], 'Land Rover'],
  ['reads MERC as Mercury', ['MAKE: MERC'], 'Mercury'],
  [
    'reads MERC as Mercedes-Benz when the VIN says so',
    ['WDDGF8AB9DR281234', 'MAKE: MERC'],
    'Mercedes-Benz',
  ],
  ['keeps an unlisted make at its label', ['MAKE: FEATHERLITE'], 'Featherlite'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).make).toBe(expected);
});

it.each([
  ["a lender's name", ['MAKE', 'LIENHOLDER', 'TOYOTA MOTOR CREDIT CORP']],
  ["a dealer's name", ['MAKE', 'PREVIOUS OWNER', 'LAKESIDE FORD']],
  ['a city', ['MAKE', 'OWNER', 'JANE DOE', '12 ELM ST', 'LINCOLN NE 68508']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('make');
});
