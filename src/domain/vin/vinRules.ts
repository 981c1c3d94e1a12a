/** Assigns `value` to the VINs that match `pattern` in the model years of an inclusive range. */
export interface VinRule {
  value: string;
  firstYear: number;
  lastYear: number;
  /** For each character of the descriptor, the allowed characters or `WILDCARD`. May be shorter. */
  pattern: string[];
}

export const WILDCARD = '*';
/** The model year of code `A` in the first 30-year cycle. */
export const BASE_YEAR = 1980;

const PATTERN_POSITION = /\[[^\]]*\]|./g;
const BASE_YEAR_CHAR_CODE = '0'.charCodeAt(0);

/** Returns the characters that patterns apply to: positions 4–8 and 10–17 of `vin`. */
export function getDescriptor(vin: string): string {
  return vin.slice(3, 8) + vin.slice(9);
}

/** Splits `C*[78]` into `['C', '*', '78']`. */
export function parsePattern(text: string): string[] {
  if (!text.includes('[')) {
    return text.split('');
  }
  const positions = text.match(PATTERN_POSITION) ?? [];
  return positions.map((position) => (position.length > 1 ? position.slice(1, -1) : position));
}

export function serializePattern(pattern: string[]): string {
  return pattern.map((position) => (position.length > 1 ? `[${position}]` : position)).join('');
}

function serializeYear(year: number): string {
  return String.fromCharCode(BASE_YEAR_CHAR_CODE + year - BASE_YEAR);
}

function parseYear(charCode: number): number {
  return BASE_YEAR + charCode - BASE_YEAR_CHAR_CODE;
}

/**
 * Writes one line for each value: the value, then its rules, separated by tabs. A rule is its two
 * years, one ASCII character each, then its pattern: `GKCM[78]` is `CM[78]` in 2003–2007.
 */
export function serializeRules(rules: VinRule[]): string {
  const lineByValue = new Map<string, string>();
  for (const { value, firstYear, lastYear, pattern } of rules) {
    const ruleText = serializeYear(firstYear) + serializeYear(lastYear) + serializePattern(pattern);
    lineByValue.set(value, `${lineByValue.get(value) ?? value}\t${ruleText}`);
  }
  return [...lineByValue.values()].join('\n');
}

export function parseRules(text: string): VinRule[] {
  return text.split('\n').flatMap((line) => {
    const [value = '', ...ruleTexts] = line.split('\t');
    return ruleTexts.map((ruleText) => ({
      value,
      firstYear: parseYear(ruleText.charCodeAt(0)),
      lastYear: parseYear(ruleText.charCodeAt(1)),
      pattern: parsePattern(ruleText.slice(2)),
    }));
  });
}

function matchesRule(rule: VinRule, descriptor: string, year: number): boolean {
  return (
    year >= rule.firstYear &&
    year <= rule.lastYear &&
    rule.pattern.every(
      (position, index) => position === WILDCARD || position.includes(descriptor.charAt(index)),
    )
  );
}

/** Counts the positions that `rule` constrains. */
function getSpecificity(rule: VinRule): number {
  return rule.pattern.filter((position) => position !== WILDCARD).length;
}

/** Returns the most specific matching rule; of equally specific rules, the most recent. */
export function findRule(rules: VinRule[], descriptor: string, year: number): VinRule | undefined {
  return rules
    .filter((rule) => matchesRule(rule, descriptor, year))
    .sort(
      (first, second) =>
        getSpecificity(second) - getSpecificity(first) || second.firstYear - first.firstYear,
    )[0];
}
