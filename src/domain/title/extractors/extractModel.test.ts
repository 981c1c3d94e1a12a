import { parseTitleText } from '../parseTitleText';

const ACCORD_VIN = '1HGCM82633A004352';
const SILVERADO_VIN = '1GCEK19T04E857981';

it.each([
  ['expands a truncation by the VIN', [ACCORD_VIN, 'MODEL', 'ACC'], 'Accord'],
  ['expands a contraction by the VIN', [SILVERADO_VIN, 'MODEL', 'SLV'], 'Silverado'],
  ['expands CAM on a Toyota', ['MAKE: TOYT', 'MODEL: CAM'], 'Camry'],
  ['expands CAM on a Chevrolet', ['MAKE: CHEV', 'MODEL: CAM'], 'Camaro'],
  ['reads a model from before 1981', ['1973', 'PLYM', 'DUSTER'], 'Duster'],
  ['reads a name that starts with MODEL', ['MAKE', 'MODEL', 'TESLA', 'MODEL 3'], 'Model 3'],
  ['reads MODEL3 without its space', ['MAKE', 'MODEL', 'TESL', 'MODEL3'], 'Model 3'],
  ['keeps an unlisted model at its label', ['MAKE: STUDEBAKER', 'MODEL: AVANTI'], 'Avanti'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).model).toBe(expected);
});

it.each([
  ['a model that only the VIN encodes', [ACCORD_VIN, '2003', 'HOND']],
  ['an unknown code when the VIN encodes the model', [ACCORD_VIN, 'MODEL: AEX']],
  ['a color code that also starts the model', [SILVERADO_VIN, 'COLOR: SIL']],
  ['a plate number after a blank cell', ['MODEL', 'PLATE NUMBER', '4PMA738']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('model');
});
