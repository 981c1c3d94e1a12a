import * as fc from 'fast-check';

import { getPdfFileName } from './getPdfFileName';
import { buildDeal } from '../../../test/builders';

const { vehicle } = buildDeal();

it('names the file after the vehicle and the last six characters of its VIN', () => {
  expect(getPdfFileName(vehicle)).toBe('Bill-of-Sale-2003-Honda-Accord-004352.pdf');
});

it('removes accents and replaces punctuation', () => {
  expect(getPdfFileName({ ...vehicle, make: 'Citroën', model: '../C4 "Cactus"' })).toBe(
    'Bill-of-Sale-2003-Citroen-C4-Cactus-004352.pdf',
  );
});

it('omits a part that is empty or has no ASCII form', () => {
  expect(getPdfFileName({ ...vehicle, year: null, make: '本田', model: '', vin: '' })).toBe(
    'Bill-of-Sale.pdf',
  );
});

it('returns a short ASCII name for any text', () => {
  const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(fc.record({ make: text, model: text, vin: text }), (fields) => {
      expect(getPdfFileName({ ...vehicle, ...fields })).toMatch(/^[A-Za-z0-9-]{12,140}\.pdf$/);
    }),
  );
});
