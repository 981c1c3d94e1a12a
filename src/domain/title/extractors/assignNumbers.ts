import { MIN_PRE_STANDARD_VIN_LENGTH, VIN_LENGTH } from '../../vin/vinFormat';
import { keepLongestMatches, matchTerms, type Term } from '../text/terms';
import { LABEL_DISTANCE, measureDistance, type TitlePage } from '../text/titlePage';
import type { Token } from '../text/tokenizeLines';

export interface NumberAssignment {
  /** In order of increasing cost. */
  assigned: { labelType: Token['type']; term: Term }[];
  unassigned: Term[];
}

const READING_PATTERN = /^(\d{1,3}(?:[,.]\d{3})|\d[,.]\d{3}[,.]\d{3}|\d{1,7})(?:\.\d)?-?[AEN]?\W*$/;
/** Matches `03 0456 1821`, `OH 23 8997 9725`, `45432998554 YW` and `AB 1234567`. */
const SPACED_IDENTIFIER_PATTERN =
  /^(?:(?:[A-Z]{2} )?\d{2,3} ?\d{3,4} ?\d{3,4}|\d{8,} [A-Z]{1,2}|[A-Z]{1,2} \d{6,})$/;
/** Matches `2019`, `06182019` and `061819`. */
const NUMERIC_DATE_PATTERN = /^(?:(?:\d{4})?(?:19|20)|(?:0\d|1[0-2])[0-3]\d)\d\d$/;
const MISMATCH = Infinity;
/** One digit is usually a count, four a weight and seven an identifier. */
const READING_COSTS_BY_DIGIT_COUNT = [MISMATCH, 3.5, 1, 0, 0.25, -0.25, -0.25, 2];

export function parseReading({ text }: Term): number | undefined {
  const digits = READING_PATTERN.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

function isIdentifier({ text, key }: Term): boolean {
  return (
    key.length >= 6 &&
    /\d.*\d.*\d.*\d/.test(key) &&
    !/[$/]|\d[,.]\d|^\d\d?-\d\d?-\d{2,4}$/.test(text)
  );
}

function rateReading(term: Term): number {
  if (parseReading(term) === undefined || /^0\d$/.test(term.key)) return MISMATCH;
  return READING_COSTS_BY_DIGIT_COUNT[term.key.replace(/\D/g, '').length] ?? MISMATCH;
}

function rateWeight(term: Term): number {
  const weight = parseReading(term) ?? 0;
  if (weight < 1_000 || weight > 80_000) return MISMATCH;
  return weight < 10_000 ? -0.5 : 2;
}

function rateAmount({ text, key }: Term): number {
  if (/\$|\.\d\d$/.test(text)) return -2;
  return /^0?\d{2,5}$/.test(key) ? 0.75 : MISMATCH;
}

function rateIdentifier(term: Term): number {
  if (!isIdentifier(term)) return MISMATCH;
  if (term.key.length > VIN_LENGTH || term.key.replace(/\d/g, '').length >= 5) return 3;
  return term.key.length > 6 ? 0 : 1.5;
}

function rateVin({ key, text }: Term): number {
  if (key.length < MIN_PRE_STANDARD_VIN_LENGTH) return MISMATCH;
  if (/[$/,]/.test(text) || !/\d.*\d.*\d/.test(key)) return MISMATCH;
  if (key.length < 9) return 2.5;
  return /[A-Z].*\d/.test(key) ? -0.5 : 1.5;
}

/** For each label, the cost that a number's shape adds, on the scale of `LABEL_DISTANCE`. */
const SHAPE_RATERS: Partial<Record<Token['type'], (term: Term) => number>> = {
  vin: rateVin,
  odometer: rateReading,
  odometerStatus: (term) => rateReading(term) + 2.5,
  weight: rateWeight,
  amount: rateAmount,
  titleNumber: rateIdentifier,
  documentNumber: rateIdentifier,
  // Unlike the title number, these cells are often blank.
  otherIdentifier: (term) => rateIdentifier(term) + 0.9,
  plate: ({ key }) => (/^(?=.*[A-Z]).{4,8}$/.test(key) ? 0 : 3.5),
  count: ({ key }) => (/^\d{1,2}$/.test(key) ? 1 : MISMATCH),
  date: ({ key }) => (NUMERIC_DATE_PATTERN.test(key) ? 0.5 : MISMATCH),
};

function listNumbers(page: TitlePage): Term[] {
  const isNumber = ({ tokens, text, key, isIsolated }: Term) =>
    tokens.length === 1 ? /\d/.test(key) : isIsolated && SPACED_IDENTIFIER_PATTERN.test(text);
  return keepLongestMatches(matchTerms(page.terms.filter(isNumber), ({ key }) => key)).map(
    ({ term }) => term,
  );
}

/**
 * Pairs numbers with labels, cheapest pair first, so that a weight or a prior title number goes to
 * its own label. Labels of `resolvedTypes` already have a value and take none.
 */
export function assignNumbers(page: TitlePage, resolvedTypes: Token['type'][]): NumberAssignment {
  const numbers = listNumbers(page);
  const pairs = page.phrases
    .flatMap((label) => {
      const rateShape = SHAPE_RATERS[label.type];
      if (!rateShape || resolvedTypes.includes(label.type)) return [];
      return numbers
        .map((term) => ({ label, term, cost: measureDistance(page, label, term.tokens[0]) }))
        .filter(({ cost }) => cost <= LABEL_DISTANCE.unrelated)
        .map((pair) => ({ ...pair, cost: pair.cost + rateShape(pair.term) }));
    })
    .filter(({ cost }) => cost <= LABEL_DISTANCE.far)
    .sort((first, second) => first.cost - second.cost);

  const assigned: NumberAssignment['assigned'] = [];
  const usedLabels = new Set<Token>();
  const unassigned = new Set(numbers);
  for (const { label, term } of pairs) {
    if (usedLabels.has(label) || !unassigned.has(term)) continue;
    usedLabels.add(label);
    unassigned.delete(term);
    assigned.push({ labelType: label.type, term });
  }
  return { assigned, unassigned: [...unassigned] };
}
