import { parseReading, type NumberAssignment } from './assignNumbers';
import { listStatusValues } from './extractOdometerStatus';
import type { OdometerUnit } from '../../deal/types';
import { getStatus } from '../text/segmentLine';
import { matchTerms, type FieldMatch, type Term } from '../text/terms';
import {
  getNextToken,
  LABEL_DISTANCE,
  measureLabelDistance,
  type TitlePage,
} from '../text/titlePage';
import type { Token } from '../text/tokenizeLines';

/** A shorter number can as well be a weight or a count. */
const MIN_DISTINCTIVE_DIGIT_COUNT = 5;
const MAX_COUNT_DIGIT_COUNT = 2;

function isTypicalReading({ text, isIsolated }: Term): boolean {
  return isIsolated && /^\d{2,3},?\d{3}$/.test(text);
}

function parseUnit(token: Token | undefined): OdometerUnit | undefined {
  if (/^(?:KMS?|KILOMET(?:ER|RE)S)$/.test(token?.key ?? '')) return 'km';
  return /^(?:MI|[MH]ILES)$/.test(token?.key ?? '') ? 'miles' : undefined;
}

/** True for `37,304 MILES` and `37304 ACTUAL`. */
function hasMileageSuffix(page: TitlePage, term: Term): boolean {
  const [token] = term.tokens;
  const nextToken = getNextToken(page, token);
  if (nextToken?.lineIndex !== token.lineIndex) return false;
  const status = getStatus(nextToken);
  return (
    !!parseUnit(nextToken) ||
    (!!status &&
      status !== 'exempt' &&
      (term.isIsolated || term.key.length >= MIN_DISTINCTIVE_DIGIT_COUNT))
  );
}

/** True when `EXEMPT`, not `term`, fills the odometer's cell. */
function isDisplacedByExemption(page: TitlePage, term: Term): boolean {
  const distance = measureLabelDistance(page, 'odometer', term.tokens[0]);
  const isShortNumber = term.key.length < MIN_DISTINCTIVE_DIGIT_COUNT;
  return listStatusValues(page).some(
    (phrase) =>
      phrase.key === 'EXEMPT' &&
      (measureLabelDistance(page, 'odometer', phrase) < distance ||
        (isShortNumber && distance > LABEL_DISTANCE.sameBlock)),
  );
}

/** True for a short number that can be a list's numbering, a count or another cell's value. */
function isAmbiguous(page: TitlePage, term: Term, unassigned: Term[]): boolean {
  if (term.key.length >= MIN_DISTINCTIVE_DIGIT_COUNT) return false;
  const isAtLabel = measureLabelDistance(page, 'odometer', term.tokens[0]) < LABEL_DISTANCE.nearby;
  if (term.key.length > MAX_COUNT_DIGIT_COUNT)
    return !isAtLabel && unassigned.some(isTypicalReading);
  return !isAtLabel || !term.isIsolated || term.text.endsWith('.');
}

/** Where the label is illegible, accepts the only unexplained number with a reading's shape. */
function listUnlabeledReadings(page: TitlePage, unassigned: Term[]): Term[] {
  const firstLabel = page.phrases.find(({ type }) => type === 'odometer' || type === 'owner');
  if (firstLabel?.type !== 'owner') return [];
  const readings = unassigned
    .filter(isTypicalReading)
    .filter(({ tokens }) => tokens[0].cellIndex < firstLabel.cellIndex);
  return readings.length === 1 ? readings : [];
}

export function extractOdometer(
  page: TitlePage,
  { assigned, unassigned }: NumberAssignment,
): FieldMatch<number> | undefined {
  const suffixedReading = matchTerms(page.terms, parseReading).find(({ term }) =>
    hasMileageSuffix(page, term),
  );
  const labeledTerms = assigned
    .filter(({ labelType }) => labelType === 'odometer' || labelType === 'odometerStatus')
    .map(({ term }) => term);
  const readings = matchTerms(
    [...labeledTerms, ...listUnlabeledReadings(page, unassigned)],
    parseReading,
  );
  return (
    suffixedReading ??
    readings.find(
      ({ term }) => !isDisplacedByExemption(page, term) && !isAmbiguous(page, term, unassigned),
    )
  );
}

/** Returns the unit that follows `reading`, or else the one that the odometer's label names. */
export function extractOdometerUnit(page: TitlePage, reading: Token): OdometerUnit | undefined {
  const isLabeledInMiles = page.phrases.some(({ key }) => key.endsWith('MILES'));
  return parseUnit(getNextToken(page, reading)) ?? (isLabeledInMiles ? 'miles' : undefined);
}
