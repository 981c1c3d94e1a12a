import { parseTitleText } from '../parseTitleText';

const SILVERADO_VIN = '1GCEK19T04E857981';

it.each([
  ['expands a code', ['BODY TYPE', 'UT'], 'SUV'],
  ['expands a code with a door count', ['BODY STYLE: 4DSD'], 'Sedan'],
  ['reads a name of several words', ['BODY', 'STATION WAGON 4 DR'], 'Wagon'],
  ['reads 4D as a sedan when the VIN says so', ['4T1BF1FK0EU731383', 'BODY: 4D'], 'Sedan'],
  ['reads 4D as a pickup when the VIN says so', [SILVERADO_VIN, 'BODY: 4D'], 'Pickup'],
  ['expands FODOR', ['BODY: FODOR'], '4 Door'],
  ['expands TUDOR', ['BODY: TUDOR'], '2 Door'],
  ['expands an unlisted abbreviation by the VIN', [SILVERADO_VIN, 'BODY: PICKU'], 'Pickup'],
  ['reads SV as an SUV when the VIN says so', ['2T2BK1BA3CC197637', 'BODY: SV'], 'SUV'],
  ['reads 4D as a door count without a VIN', ['BODY: 4D'], '4 Door'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).body).toBe(expected);
});

it.each([
  ["a business's name", ['OWNER', 'ACE AUTO BODY AND TRUCK LLC']],
  ['SV, an SUV or a van, without a VIN', ['BODY: SV']],
  ['the code of a previous state', ['BODY:', 'PREVIOUS STATE: UT']],
  ["an address's state", ['BODY', 'OWNER', 'JANE DOE', '12 ELM ST', 'PROVO UT 84601']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('body');
});
