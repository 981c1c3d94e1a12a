import * as fc from 'fast-check';

import { mergeRules } from './mergeRules';
import { findRule, parsePattern, type VinRule } from '../../src/domain/vin/vinRules';

function buildRule(patternText: string, firstYear: number, lastYear = firstYear): VinRule {
  return { value: 'Accord', firstYear, lastYear, pattern: parsePattern(patternText) };
}

describe('mergeRules', () => {
  it('merges consecutive years', () => {
    const rules = [buildRule('CM8', 2004), buildRule('CM8', 2003)];

    expect(mergeRules(rules)).toEqual([buildRule('CM8', 2003, 2004)]);
  });

  it('merges patterns that differ in one position', () => {
    const rules = [buildRule('CM8', 2003), buildRule('CM7', 2003)];

    expect(mergeRules(rules)).toEqual([buildRule('CM[78]', 2003)]);
  });

  it('keeps rules with different values apart', () => {
    const rules = [buildRule('CM8', 2003), { ...buildRule('CM7', 2003), value: 'Civic' }];

    expect(mergeRules(rules)).toEqual(rules);
  });

  it('matches the same descriptors and years as its input', () => {
    const yearArbitrary = fc.integer({ min: 2003, max: 2006 });
    const ruleArbitrary = fc
      .tuple(fc.stringMatching(/^[ABC*]{2,3}$/), yearArbitrary)
      .map(([patternText, year]) => buildRule(patternText, year));
    const property = fc.property(
      fc.array(ruleArbitrary, { minLength: 20 }),
      fc.stringMatching(/^[ABC]{3}$/),
      yearArbitrary,
      (rules, descriptor, year) => {
        const expectedValue = findRule(rules, descriptor, year)?.value;

        expect(findRule(mergeRules(rules), descriptor, year)?.value).toBe(expectedValue);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
