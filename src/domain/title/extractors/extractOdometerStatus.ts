import type { OdometerStatus } from '../../deal/types';
import { findLowestCost } from '../collections';
import { getStatus } from '../text/segmentLine';
import {
  getNextToken,
  LABEL_DISTANCE,
  measureLabelDistance,
  type TitlePage,
} from '../text/titlePage';
import type { Token } from '../text/tokenizeLines';
import { SENTENCE_WORDS } from '../vocabulary/nameWords';

/** `E` is absent: it means "exempt" in some states and "exceeds" in others. */
const STATUSES_BY_COMMON_CODE: Partial<Record<string, OdometerStatus>> = {
  A: 'actual',
  AM: 'actual',
  ACT: 'actual',
  N: 'not_actual',
  NAM: 'not_actual',
};
const MARKER_PATTERN = /^(?:(\S{1,2}) |(\w?)[-=.]|(\w)(?=ACTUAL|NOT|EXEMPT|EXCEEDS|MILEAGE))/;
const LEGEND_CODE_PATTERN = /^\w ?[-=.]/;
const STATUS_WORD_PATTERN = /ACTUAL|EXCEEDS|MECHANICAL/;
const MAX_CODE_LENGTH = 3;
const MAX_CELL_DISTANCE = 40;
/** The lines of a neighboring column come between a legend's entries. */
const MAX_LEGEND_LINE_GAP = 4;

/** Returns the legend code or misread checkbox that starts `phrase`. */
function findMarker(phrase: Token): string | undefined {
  return MARKER_PATTERN.exec(phrase.text)?.[0].replace(/\W/g, '');
}

function countCellsBetween(first: Token, second: Token): number {
  return Math.abs(first.cellIndex - second.cellIndex);
}

function countLinesBetween(first: Token, second: Token): number {
  return Math.abs(first.lineIndex - second.lineIndex);
}

/** True for `A - ACTUAL` at the status label, when no nearby entry makes it a legend. */
function isCodedValue(page: TitlePage, phrase: Token): boolean {
  const nearbyEntries = page.tokens
    .filter((token) => getStatus(token) || /^[-=]$/.test(token.text))
    .filter((token) => countLinesBetween(token, phrase) <= MAX_LEGEND_LINE_GAP);
  return (
    LEGEND_CODE_PATTERN.test(phrase.text) &&
    nearbyEntries.length === 1 &&
    measureLabelDistance(page, 'odometerStatus', phrase) <= LABEL_DISTANCE.sameColumn
  );
}

/** True when the line of `phrase` names a second status, legibly or not, or is a sentence. */
function isInBoilerplateLine(page: TitlePage, phrase: Token): boolean {
  const isSentenceWord = ({ key, text, cellIndex }: Token) =>
    SENTENCE_WORDS.has(key) || (cellIndex > phrase.cellIndex && /^[a-z]{4}/.test(text));
  return page.tokens
    .filter(({ lineIndex, type }) => lineIndex === phrase.lineIndex && type !== phrase.type)
    .some((token) => STATUS_WORD_PATTERN.test(token.key) || isSentenceWord(token));
}

/** True for a legend entry, a checkbox option, a sentence's end or part of the assignment form. */
function isBoilerplate(page: TitlePage, phrase: Token): boolean {
  const followsAssignmentHeading = page.phrases.some(
    ({ type, cellIndex }) => type === 'assignmentHeading' && cellIndex < phrase.cellIndex,
  );
  const isSentencePart = /^[a-z]{2}|\b[a-z]+\.$/.test(phrase.text);
  const isMarkedOption = findMarker(phrase) !== undefined && !isCodedValue(page, phrase);
  return followsAssignmentHeading || isSentencePart || isMarkedOption;
}

/** True when OCR split `NOT` from the rest of `phrase`, which reverses its meaning. */
function followsNegation(page: TitlePage, phrase: Token): boolean {
  return page.tokens[page.tokens.indexOf(phrase) - 1]?.key === 'NOT';
}

/** True when a different status without a legend's code adjoins `phrase`, as options do. */
function isListedOption(phrase: Token, phrases: Token[]): boolean {
  return phrases
    .filter((other) => other.type !== phrase.type && !LEGEND_CODE_PATTERN.test(other.text))
    .some((other) => countLinesBetween(other, phrase) <= 1);
}

function isTaxExemption(page: TitlePage, phrase: Token): boolean {
  return (
    phrase.type === 'exempt' &&
    measureLabelDistance(page, 'amount', phrase) <= LABEL_DISTANCE.sameColumn &&
    measureLabelDistance(page, 'odometer', phrase) > LABEL_DISTANCE.nearby
  );
}

function listStatusPhrases(page: TitlePage): Token[] {
  return page.phrases
    .filter(getStatus)
    .filter((phrase) => !isTaxExemption(page, phrase) && !isInBoilerplateLine(page, phrase));
}

/** Lists the statuses that are printed for this vehicle, not preprinted on the form. */
export function listStatusValues(page: TitlePage): Token[] {
  return listStatusPhrases(page)
    .filter((phrase, _, phrases) => !isListedOption(phrase, phrases))
    .filter((phrase) => !isBoilerplate(page, phrase) && !followsNegation(page, phrase));
}

function isUppercaseOrLabeled(page: TitlePage, phrase: Token): boolean {
  const labelDistance = Math.min(
    measureLabelDistance(page, 'odometer', phrase),
    measureLabelDistance(page, 'odometerStatus', phrase),
  );
  return !/[a-z]{2}/.test(phrase.text) || labelDistance <= LABEL_DISTANCE.sameRow;
}

function findPrintedStatus(page: TitlePage, reading: Token | undefined): Token | undefined {
  const sameLineStatus = listStatusPhrases(page).find(
    ({ lineIndex }) => lineIndex === reading?.lineIndex,
  );
  if (sameLineStatus) return sameLineStatus;

  const values = listStatusValues(page);
  if (!reading) {
    const credibleValues = values.filter((phrase) => isUppercaseOrLabeled(page, phrase));
    return credibleValues.find(({ type }) => type === 'exempt') ?? credibleValues[0];
  }

  const anchors = [reading, ...page.phrases.filter(({ type }) => type === 'odometerStatus')];
  return findLowestCost(
    values,
    (phrase) => Math.min(...anchors.map((anchor) => countCellsBetween(anchor, phrase))),
    MAX_CELL_DISTANCE,
  );
}

/** Returns the code that is printed with `reading`: `52310A` or `52310 A`. */
function findReadingCode(page: TitlePage, reading: Token): string | undefined {
  const nextToken = getNextToken(page, reading);
  const nextKey = nextToken?.lineIndex === reading.lineIndex ? nextToken.key : '';
  return [reading.key.replace(/\d/g, ''), nextKey].find((key) => /^[ABCEN]$/.test(key));
}

/** Lists the cells that can hold a code: after `reading`, and at the status label. */
function listCellCodes(page: TitlePage, reading: Token): string[] {
  const nextKey = getNextToken(page, reading)?.key ?? '';
  const labeledCode = page.tokens.find(
    (token) =>
      token.key.length <= MAX_CODE_LENGTH &&
      measureLabelDistance(page, 'odometerStatus', token) <= LABEL_DISTANCE.sameColumn,
  );
  return [/\d/.test(nextKey) ? '' : nextKey, labeledCode?.key ?? ''].filter(Boolean);
}

/** Prefers the title's own legend to the common meaning of `code`. */
function resolveCode(page: TitlePage, code: string): OdometerStatus | undefined {
  const legendEntry = page.phrases.filter(getStatus).find((phrase) => findMarker(phrase) === code);
  return getStatus(legendEntry) ?? STATUSES_BY_COMMON_CODE[code];
}

export function extractOdometerStatus(
  page: TitlePage,
  reading: Token | undefined,
): OdometerStatus | undefined {
  // A title that prints a code with the reading spells statuses out only in its legend.
  const readingCode = reading && findReadingCode(page, reading);
  if (readingCode) return resolveCode(page, readingCode);

  const printedStatus = getStatus(findPrintedStatus(page, reading));
  if (printedStatus || !reading) return printedStatus;
  return listCellCodes(page, reading)
    .map((code) => resolveCode(page, code))
    .find(Boolean);
}
