import { findRule, parsePattern, parseRules, serializeRules, type VinRule } from './vinRules';

const DESCRIPTOR = 'CM8263A004352';

function buildRule(value: string, patternText: string, firstYear = 2003, lastYear = 2007): VinRule {
  return { value, firstYear, lastYear, pattern: parsePattern(patternText) };
}

describe('parseRules', () => {
  it('reverses serializeRules', () => {
    const rules = [
      buildRule('Coupe', 'C*[78]'),
      buildRule('Coupe', '', 1980, 2039),
      buildRule('', '*****3A'),
    ];

    expect(parseRules(serializeRules(rules))).toEqual(rules);
  });

  it('returns no rules for empty text', () => {
    expect(parseRules('')).toEqual([]);
  });
});

describe('findRule', () => {
  it.each(['CM8', '**8', 'C[LM][78]', '*****3A'])('matches the pattern %s', (patternText) => {
    expect(findRule([buildRule('Coupe', patternText)], DESCRIPTOR, 2003)?.value).toBe('Coupe');
  });

  it.each(['CM7', 'M8', 'CM[56]'])('does not match the pattern %s', (patternText) => {
    expect(findRule([buildRule('Coupe', patternText)], DESCRIPTOR, 2003)).toBeUndefined();
  });

  it.each([2002, 2008])('does not match in %i, outside the year range', (year) => {
    expect(findRule([buildRule('Coupe', 'CM8')], DESCRIPTOR, year)).toBeUndefined();
  });

  it('prefers the more specific rule', () => {
    const rules = [buildRule('Sedan', 'C***6', 2005), buildRule('Coupe', 'CM8')];

    expect(findRule(rules, DESCRIPTOR, 2005)?.value).toBe('Coupe');
  });

  it('prefers the more recent of equally specific rules', () => {
    const rules = [buildRule('Sedan', 'CM8', 1990), buildRule('Coupe', 'CM8')];

    expect(findRule(rules, DESCRIPTOR, 2005)?.value).toBe('Coupe');
  });
});
