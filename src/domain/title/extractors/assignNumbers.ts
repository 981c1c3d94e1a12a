import { MIN_PRE_STANDARD_VIN_LENGTH, VIN_LENGTH } from '../../vin/vinFormat';
import { keepLongestMatches, matchTerms, type Term } from '../text/terms';
import { LABEL_DISTANCE, measureDistance, type TitlePage } from '../text/titlePage';
import type { Token } from '../text/tokenizeLines';

export interface NumberAssignment {
  /** In order of increasing cost. */
  assigned: { labelType: Token['type']; term: Term }[];
  unassigned: Term[];
}

/** Matches `52,310`, `052310`, `52310.4` and `52310A`. Seven bare digits are an identifier. */
const READING_PATTERN =
  /^(\d{1,3}(?:[,.]\d{3})|\d[,.]\d{3}[,.]\d{3}|0?\d{1,6})(?:\.\d)?-?[AEN]?\W*$/;
/** Matches `03 0456 1821`, `OH 23 8997 9725`, `45432998554 YW` and `AB 1234567`. */
const SPACED_IDENTIFIER_PATTERN =
  /^(?:(?:[A-Z]{2} )?\d{2,3} ?\d{3,4} ?\d{3,4}|\d{8,} [A-Z]{1,2}|[A-Z]{1,2} \d{6,})$/;
/** Matches `2019`, `06182019` and `061819`. */
const NUMERIC_DATE_PATTERN = /^(?:(?:\d{4})?(?:19|20)|(?:0\d|1[0-2])[0-3]\d)\d\d$/;
/** About 17 characters, of which at least five are letters. */
const MISREAD_VIN_PATTERN = /^(?=(?:\d*[A-Z]){5}).{15,}$/;
const MIN_IDENTIFIER_LENGTH = 6;
const MIN_PLATE_LENGTH = 4;
const MAX_PLATE_LENGTH = 8;
const MIN_WEIGHT_LB = 1_000;
const HEAVY_VEHICLE_WEIGHT_LB = 10_000;
const MAX_WEIGHT_LB = 80_000;

/** What a number's shape adds to its distance from a label, on the scale of `LABEL_DISTANCE`. */
const SHAPE_COST = {
  certain: -2,
  distinctive: -0.5,
  typical: 0,
  possible: 0.9,
  unusual: 1.5,
  unlikely: 3,
};
const MISMATCH = Infinity;
/** One digit is usually a count, four a weight and seven an identifier. */
const READING_COSTS_BY_DIGIT_COUNT = [MISMATCH, 3.5, 1, 0, 0.25, -0.25, -0.25, 2];

export function parseReading({ text }: Term): number | undefined {
  const digits = READING_PATTERN.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

function isIdentifier({ text, key }: Term): boolean {
  return (
    key.length >= MIN_IDENTIFIER_LENGTH &&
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
  if (weight < MIN_WEIGHT_LB || weight > MAX_WEIGHT_LB) return MISMATCH;
  return weight < HEAVY_VEHICLE_WEIGHT_LB ? SHAPE_COST.distinctive : SHAPE_COST.unusual;
}

function rateAmount({ text, key }: Term): number {
  if (/\$|\.\d\d$/.test(text)) return SHAPE_COST.certain;
  return /^0?\d{2,5}$/.test(key) ? SHAPE_COST.possible : MISMATCH;
}

function rateIdentifier(term: Term): number {
  const { key } = term;
  if (!isIdentifier(term) || MISREAD_VIN_PATTERN.test(key)) return MISMATCH;
  if (key.length > VIN_LENGTH) return SHAPE_COST.unlikely;
  return key.length > MIN_IDENTIFIER_LENGTH ? SHAPE_COST.typical : SHAPE_COST.unusual;
}

function rateVin({ key, text }: Term): number {
  if (key.length < MIN_PRE_STANDARD_VIN_LENGTH) return MISMATCH;
  if (/[$/,]/.test(text) || !/\d.*\d.*\d/.test(key)) return MISMATCH;
  if (key.length <= MAX_PLATE_LENGTH) return SHAPE_COST.unlikely;
  return /[A-Z].*\d/.test(key) ? SHAPE_COST.distinctive : SHAPE_COST.unusual;
}

function ratePlate({ key }: Term): number {
  const hasPlateLength = key.length >= MIN_PLATE_LENGTH && key.length <= MAX_PLATE_LENGTH;
  return hasPlateLength && /[A-Z]/.test(key) ? SHAPE_COST.typical : SHAPE_COST.unlikely;
}

const SHAPE_RATERS: Partial<Record<Token['type'], (term: Term) => number>> = {
  vin: rateVin,
  odometer: rateReading,
  odometerStatus: (term) => rateReading(term) + SHAPE_COST.unusual,
  weight: rateWeight,
  amount: rateAmount,
  titleNumber: rateIdentifier,
  documentNumber: rateIdentifier,
  // Unlike the title number, these cells are often blank.
  otherIdentifier: (term) => rateIdentifier(term) + SHAPE_COST.possible,
  plate: ratePlate,
  count: ({ key }) => (/^\d{1,2}$/.test(key) ? SHAPE_COST.possible : MISMATCH),
  date: ({ key }) => (NUMERIC_DATE_PATTERN.test(key) ? SHAPE_COST.possible : MISMATCH),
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
