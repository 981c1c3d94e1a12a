import { parseTitleText } from '../parseTitleText';

const SILVERADO_VIN = '1GCEK19T04E857981';

it.each([
  ['expands an NCIC code', ['COLOR', 'BLK'], 'Black'],
  ['reads DGR as dark green', ['COLOR: DGR'], 'Dark Green'],
  ['expands a two-letter code at its label', ['COLOR', 'GY'], 'Gray'],
  ['reads a shade', ['COLOR: LIGHT BLUE'], 'Light Blue'],
  ['reads two colors', ['COLOR: WHI/BLU'], 'White/Blue'],
  ['reads a repeated color once', ['COLOR: RED/RED'], 'Red'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).color).toBe(expected);
});

it.each([
  ['a surname', ['COLOR', 'OWNER', 'JANE BROWN']],
  ['a county', [SILVERADO_VIN, 'COUNTY: ORANGE']],
  ['the code of a previous state', ['PREV STATE', 'COLOR', 'TN']],
  ['a model code that is also a color code', [SILVERADO_VIN, 'MODEL: SIL']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('color');
});
