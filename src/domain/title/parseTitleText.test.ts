import * as fc from 'fast-check';

import { parseTitleText } from './parseTitleText';
import { computeAccuracy, readTitleCases, scoreFields } from '../../../scripts/bench/titleScoring';
import { MAX_ODOMETER, MAX_TEXT_LENGTHS, MIN_MODEL_YEAR } from '../deal/limits';

const titleCases = readTitleCases(require.resolve('../../../test/fixtures/titles/cases.jsonl'));

describe('reading order', () => {
  const labels = ['VIN', 'YEAR', 'MAKE', 'MODEL', 'WEIGHT', 'ODOMETER', 'TITLE NUMBER'];
  const values = ['1HGCM82633A004352', '2003', 'HOND', 'ACC', '3120', '4875', '50127733'];
  const pairs = labels.map((label, index) => [label, values[index]]);

  it.each([
    ['labels beside their values', pairs.map((pair) => pair.join(': '))],
    ['labels above their values', pairs.flat()],
    ['one block for each cell', pairs.map((pair) => pair.join('\n'))],
    ['a row of labels and then a row of values', [...labels, ...values]],
    ['a row of values and then a row of labels', [...values, ...labels]],
    ['labels below their values', pairs.map(([label, value]) => `${value}\n${label}`)],
    ['rows that are merged into lines', [labels.join(' '), values.join(' ')]],
    ['the whole table on one line', [pairs.flat().join(' ')]],
    ['the whole table in one block', [[...labels, ...values].join('\r\n')]],
    ['dropped spaces', pairs.map((pair) => pair.join(':').replace(' ', ''))],
    [
      'misread labels',
      ['VIN', 'YEAP', 'MAKF', 'MOOEL', 'WEIGHI', 'OOOMETER', 'TTLE NUNBER', ...values],
    ],
  ])('reads %s', (_, textBlocks) => {
    expect(parseTitleText(textBlocks)).toStrictEqual({
      vin: '1HGCM82633A004352',
      year: 2003,
      make: 'Honda',
      model: 'Accord',
      odometer: 4875,
      titleNumber: '50127733',
    });
  });
});

describe('accuracy on the specimen titles', () => {
  const accuracy = computeAccuracy(
    titleCases.flatMap((titleCase) => scoreFields(titleCase, parseTitleText(titleCase.textBlocks))),
  );

  it('recalls at least 95% of the legible fields', () => {
    expect(accuracy.legibleRecall).toBeGreaterThanOrEqual(0.95);
  });

  it('fills at most 1.5% of its values wrongly', () => {
    expect(accuracy.wrongFillRate).toBeLessThanOrEqual(0.015);
  });
});

describe('input that is not a title', () => {
  const options = { seed: 1, numRuns: 150 };
  const specimenBlock = fc.constantFrom(
    ...new Set(titleCases.flatMap(({ textBlocks }) => textBlocks)),
  );
  const shuffledBlocks = fc.array(
    fc.array(specimenBlock, { maxLength: 4 }).map((blocks) => blocks.join(' ')),
    { maxLength: 30, size: 'max' },
  );

  it.each([[[]], [['', ' \n ']], [['CORNER GROCERY', 'MILK 3.49', 'TOTAL 12.80', 'THANK YOU']]])(
    'returns no field for %j',
    (textBlocks) => {
      expect(parseTitleText(textBlocks)).toStrictEqual({});
    },
  );

  it('never throws', () => {
    const block = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), specimenBlock);

    fc.assert(
      fc.property(fc.array(block), (textBlocks) => {
        expect(() => parseTitleText(textBlocks)).not.toThrow();
      }),
      options,
    );
  });

  it('never returns an undefined or empty value', () => {
    fc.assert(
      fc.property(shuffledBlocks, (textBlocks) => {
        const values = Object.values(parseTitleText(textBlocks));

        expect(values.filter((value) => value === undefined || value === '')).toEqual([]);
      }),
      options,
    );
  });

  it('keeps values within the limits of a deal', () => {
    fc.assert(
      fc.property(shuffledBlocks, (textBlocks) => {
        const {
          year = MIN_MODEL_YEAR,
          odometer = 0,
          sellerName = '',
          sellerAddress1 = '',
          titleNumber = '',
        } = parseTitleText(textBlocks);

        expect(year).toBeGreaterThanOrEqual(MIN_MODEL_YEAR);
        expect(odometer).toBeLessThanOrEqual(MAX_ODOMETER);
        expect(sellerName.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.name);
        expect(sellerAddress1.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.address1);
        expect(titleNumber.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.titleNumber);
      }),
      options,
    );
  });

  it('omits a name that is longer than its field', () => {
    expect(parseTitleText(['OWNER', 'JANE DOE '.repeat(9)])).toStrictEqual({});
  });

  it.each([
    ['many blocks', Array(100_000).fill('12 ELM')],
    ['many lines', ['12 ELM\n'.repeat(100_000)]],
    ['long lines', Array(100).fill('12 ELM '.repeat(100_000))],
  ])('stops reading after %s', (_, textBlocks) => {
    expect(parseTitleText([...textBlocks, '1HGCM82633A004352'])).not.toHaveProperty('vin');
  });
});

it('does not load the VIN table on import', () => {
  const loadTable = jest.fn();
  jest.doMock('../vin/vinTable.generated.json', loadTable);

  jest.isolateModules(() => {
    jest.requireActual('./parseTitleText');
  });

  expect(loadTable).not.toHaveBeenCalled();
});
