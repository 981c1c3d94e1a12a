import { getNextToken } from './extractOdometer';
import type { OdometerStatus } from '../../deal/types';
import { findLowestCost } from '../collections';
import type { Term } from '../text/terms';
import {
  LABEL_DISTANCE,
  measureDistance,
  measureLabelDistance,
  type TitlePage,
} from '../text/titlePage';
import { getStatus, type Token } from '../text/tokenizeLines';

/** `E` is absent: it means "exempt" in some states and "exceeds" in others. */
const STATUSES_BY_COMMON_CODE: Partial<Record<string, OdometerStatus>> = {
  A: 'actual',
  AM: 'actual',
  ACT: 'actual',
  N: 'not_actual',
  NAM: 'not_actual',
};
const MAX_CELLS_FROM_READING = 30;

/** Returns the legend code or misread checkbox that directly precedes `phrase` on its line. */
function findMarker(page: TitlePage, phrase: Token): string | undefined {
  const joinedMarker =
    /^(\w) ?[-=]/.exec(phrase.text) ?? /^(\w)\W*(?:ACTUAL|NOT|EX)/.exec(phrase.text);
  if (joinedMarker) return joinedMarker[1];

  const precedingText = page.tokens
    .filter(
      ({ lineIndex, cellIndex }) => lineIndex === phrase.lineIndex && cellIndex < phrase.cellIndex,
    )
    .map(({ text }) => text)
    .join(' ');
  return /(?:^| )\(?(\w)[\w)]?(?<!MI|KM)[ =.-]*(?:MILEAGE)?$|(=)/i
    .exec(precedingText)
    ?.slice(1)
    .find(Boolean);
}

/** True for a legend entry, a checkbox option or a fragment of a sentence. */
function isBoilerplate(page: TitlePage, phrase: Token, reading: Term | undefined): boolean {
  if (phrase.lineIndex === reading?.tokens[0].lineIndex) return false;
  return /^[a-z]|\b[a-z]+\.$/.test(phrase.text) || findMarker(page, phrase) !== undefined;
}

/** True when `phrase` is one of a list of different statuses, whose checkboxes OCR dropped. */
function isListedOption(phrase: Token, phrases: Token[]): boolean {
  return phrases.some(
    ({ type, cellIndex }) => type !== phrase.type && Math.abs(cellIndex - phrase.cellIndex) <= 2,
  );
}

function findPrintedStatus(page: TitlePage, reading: Term | undefined): Token | undefined {
  const labels = page.phrases.filter(
    ({ type }) => type === 'odometer' || type === 'odometerStatus',
  );
  const anchor = reading?.tokens[0] ?? labels[0];
  const phrases = page.phrases.filter(
    (phrase) => getStatus(phrase) && !isBoilerplate(page, phrase, reading),
  );
  const countCells = (phrase: Token) =>
    anchor ? Math.abs(phrase.cellIndex - anchor.cellIndex) : 0;
  const isAtLabel = (phrase: Token) =>
    labels.some(
      (label) =>
        label.type === 'odometer' &&
        measureDistance(page, label, phrase) <= LABEL_DISTANCE.sameColumn,
    );
  const values = phrases.filter(
    (phrase) =>
      !isListedOption(phrase, phrases) ||
      (reading ? countCells(phrase) === 1 : phrase.type === 'exempt' && isAtLabel(phrase)),
  );
  const exemption = reading ? undefined : values.find(({ key }) => key === 'EXEMPT');
  return exemption ?? findLowestCost(values, countCells, MAX_CELLS_FROM_READING);
}

/** Resolves a code after the reading or at the status label, by the title's legend if it has one. */
function findCodedStatus(page: TitlePage, reading: Term | undefined): OdometerStatus | undefined {
  const labeledCode = page.terms.find(
    (term) =>
      term.key.length <= 3 &&
      measureLabelDistance(page, 'odometerStatus', term) <= LABEL_DISTANCE.sameColumn,
  );
  const codes = [reading && getNextToken(page, reading), labeledCode?.tokens[0]]
    .filter(
      (token) =>
        !page.phrases.some((phrase) => getStatus(phrase) && phrase.lineIndex === token?.lineIndex),
    )
    .map((token) => token?.text.replace(/\W/g, ''));
  return [reading?.key.replace(/\d/g, ''), ...codes]
    .map((code) => {
      if (!code) return undefined;
      const legendEntry = page.phrases.find(
        (phrase) => getStatus(phrase) && findMarker(page, phrase) === code,
      );
      return getStatus(legendEntry) ?? STATUSES_BY_COMMON_CODE[code];
    })
    .find(Boolean);
}

export function extractOdometerStatus(
  page: TitlePage,
  reading: Term | undefined,
): OdometerStatus | undefined {
  return getStatus(findPrintedStatus(page, reading)) ?? findCodedStatus(page, reading);
}
