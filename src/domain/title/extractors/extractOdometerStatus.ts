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

/** `E` is absent: it means "exempt" in some states and "exceeds" in others. */
const STATUSES_BY_COMMON_CODE: Partial<Record<string, OdometerStatus>> = {
  A: 'actual',
  AM: 'actual',
  ACT: 'actual',
  N: 'not_actual',
  NAM: 'not_actual',
};
const MARKER_PATTERN = /^(?:(\S{1,2}) |(\w?)[-=.]|(\w)(?=ACTUAL|NOT|EXEMPT|EXCEEDS|MILEAGE))/;
const MAX_CELL_DISTANCE = 40;

/** Returns the legend code or misread checkbox that starts `phrase`. */
function findMarker(phrase: Token): string | undefined {
  return MARKER_PATTERN.exec(phrase.text)?.[0].replace(/\W/g, '');
}

function countCellsBetween(first: Token, second: Token): number {
  return Math.abs(first.cellIndex - second.cellIndex);
}

/** True for `A - ACTUAL` at the status label, when no other coded status makes it a legend. */
function isCodedValue(page: TitlePage, phrase: Token): boolean {
  const isCoded = (other: Token) => /^\w ?[-=]/.test(other.text) && getStatus(other) !== undefined;
  return (
    isCoded(phrase) &&
    page.phrases.filter(isCoded).length === 1 &&
    measureLabelDistance(page, 'odometerStatus', phrase) <= LABEL_DISTANCE.sameColumn
  );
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

/** True when `phrase` is one of a list of different statuses, whose checkboxes OCR dropped. */
function isListedOption(phrase: Token, phrases: Token[]): boolean {
  return phrases.some(
    (other) => other.type !== phrase.type && Math.abs(other.lineIndex - phrase.lineIndex) <= 1,
  );
}

/** Lists the phrases that name a status, without an `EXEMPT` that fills a tax or fee cell. */
export function listStatusPhrases(page: TitlePage): Token[] {
  return page.phrases.filter((phrase) => {
    if (phrase.type !== 'exempt') return getStatus(phrase) !== undefined;
    const amountDistance = measureLabelDistance(page, 'amount', phrase);
    return (
      amountDistance > LABEL_DISTANCE.sameColumn ||
      measureLabelDistance(page, 'odometer', phrase) <= LABEL_DISTANCE.nearby
    );
  });
}

function findPrintedStatus(page: TitlePage, reading: Token | undefined): Token | undefined {
  const statuses = listStatusPhrases(page);
  const sameLineStatus = statuses.find((phrase) => phrase.lineIndex === reading?.lineIndex);
  if (sameLineStatus) return sameLineStatus;

  const values = statuses
    .filter((phrase) => !isBoilerplate(page, phrase))
    .filter((phrase, _, phrases) => !isListedOption(phrase, phrases));
  if (!reading) {
    const isUppercaseOrLabeled = (phrase: Token) =>
      !/[a-z]/.test(phrase.text) ||
      measureLabelDistance(page, 'odometerStatus', phrase) <= LABEL_DISTANCE.sameRow;
    return values.find(({ type }) => type === 'exempt') ?? values.find(isUppercaseOrLabeled);
  }

  const anchors = [reading, ...page.phrases.filter(({ type }) => type === 'odometerStatus')];
  return findLowestCost(
    values,
    (phrase) => Math.min(...anchors.map((anchor) => countCellsBetween(anchor, phrase))),
    MAX_CELL_DISTANCE,
  );
}

/** Resolves a code after the reading or at the status label, preferably by the title's legend. */
function findCodedStatus(page: TitlePage, reading: Token): OdometerStatus | undefined {
  const labeledCode = page.tokens.find(
    (token) =>
      token.key.length <= 3 &&
      measureLabelDistance(page, 'odometerStatus', token) <= LABEL_DISTANCE.sameColumn,
  );
  const legend = new Map(
    page.phrases.filter(getStatus).map((phrase) => [findMarker(phrase), getStatus(phrase)]),
  );
  return [
    reading.key.replace(/\d/g, ''),
    getNextToken(page, reading)?.key.replace(/.*\d.*/, ''),
    labeledCode?.key,
  ]
    .map((code) => (code ? (legend.get(code) ?? STATUSES_BY_COMMON_CODE[code]) : undefined))
    .find(Boolean);
}

export function extractOdometerStatus(
  page: TitlePage,
  reading: Token | undefined,
): OdometerStatus | undefined {
  return getStatus(findPrintedStatus(page, reading)) ?? (reading && findCodedStatus(page, reading));
}
