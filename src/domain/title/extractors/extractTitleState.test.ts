import { parseTitleText } from '../parseTitleText';

it.each([
  ['reads STATE OF', ['STATE OF NEW MEXICO'], 'NM'],
  ['reads COMMONWEALTH OF', ['COMMONWEALTH OF VIRGINIA'], 'VA'],
  ['reads a name that contains another state', ['WEST VIRGINIA CERTIFICATE OF TITLE'], 'WV'],
  ['reads a name above the heading', ['Arkansas', 'CERTIFICATE OF TITLE'], 'AR'],
  ['corrects a misread name', ['STATE OF MICHIGAM'], 'MI'],
  ['prefers the issuer to a county', ['COUNTY', 'DELAWARE', 'STATE OF OHIO'], 'OH'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).titleState).toBe(expected);
});

it.each([
  ["the owner's address", ['OWNER', 'JANE DOE', '12 OHIO ST', 'KANSAS CITY MO 64101']],
  ["the owner's name", ['CERTIFICATE OF TITLE', 'OWNER', 'VIRGINIA WASHINGTON']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('titleState');
});
