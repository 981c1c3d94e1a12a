import { listTerms, type Term } from './terms';
import type { Token } from './tokenizeLines';
import { MAKES_BY_CODE } from '../vocabulary/makes';
import type { LabelType } from '../vocabulary/phrases';

export interface TitlePage {
  tokens: Token[];
  /** The tokens that are known phrases. */
  phrases: Token[];
  /** The terms that no field has claimed. */
  terms: Term[];
  /** 1 when values follow their labels in reading order, -1 when labels are printed below them. */
  valueDirection: 1 | -1;
}

/** Reference points on the scale of `measureDistance`. */
export const LABEL_DISTANCE = {
  sameLine: 0,
  sameBlock: 0.5,
  sameColumn: 1,
  nearby: 2.5,
  sameRow: 3.5,
  far: 5,
  unrelated: 8,
} as const;

/** A title has about 50 phrases. The limit bounds the comparisons of labels with values. */
const MAX_PHRASE_COUNT = 120;
const DISTANCE_PER_COLUMN = 0.5;
const DISTANCE_PER_FOLLOWING_CELL = 0.25;
const DISTANCE_PER_PRECEDING_CELL = 0.5;
/** In columns. The cells that follow a row in reading order can extend its right end. */
const RIGHT_END_PENALTY = 0.5;
const MAX_PROBE_ROW_GAP = 3;
/** Labels below their values are rare, so that one vote does not decide. */
const MIN_LABEL_BELOW_MARGIN = 2;

/** Values that are recognizable without a label, and so reveal on which side labels are. */
const DIRECTION_PROBES: [LabelType, (token: Token) => boolean][] = [
  ['vin', ({ key }) => /^(?=.*[A-Z].*[A-Z])(?=.*\d{3}).{11,18}$/.test(key)],
  ['year', ({ text }) => /^(?:19|20)\d\d$/.test(text)],
  ['make', ({ key }) => MAKES_BY_CODE.has(key)],
  ['date', ({ text }) => /^\w\w?\/\w\w\/\w{2,4}$/.test(text)],
];

function detectValueDirection(tokens: Token[]): 1 | -1 {
  const votes = DIRECTION_PROBES.map(([labelType, isValue]) => {
    const label = tokens.find(({ type }) => type === labelType);
    const value = tokens.find(isValue);
    const isSameTable =
      label && value && Math.abs(value.rowIndex - label.rowIndex) <= MAX_PROBE_ROW_GAP;
    return isSameTable ? Math.sign(value.cellIndex - label.cellIndex) : 0;
  });
  const labelBelowMargin = -votes.reduce((sum, vote) => sum + vote);
  return labelBelowMargin >= MIN_LABEL_BELOW_MARGIN ? -1 : 1;
}

export function createTitlePage(tokens: Token[], partyTokens: Token[]): TitlePage {
  const excludedTokens = new Set(partyTokens);
  const vehicleTokens = tokens.filter((token) => !excludedTokens.has(token));
  return {
    tokens: vehicleTokens,
    phrases: tokens.filter(({ type }) => type !== 'word').slice(0, MAX_PHRASE_COUNT),
    terms: listTerms(vehicleTokens),
    valueDirection: detectValueDirection(vehicleTokens),
  };
}

/** Returns `page` without the terms that share a word with one of `matches`. */
export function excludeMatches(
  page: TitlePage,
  matches: ({ term: Term } | undefined)[],
): TitlePage {
  const claimedTokens = new Set(matches.flatMap((match) => match?.term.tokens ?? []));
  const terms = page.terms.filter((term) => !term.tokens.some((token) => claimedTokens.has(token)));
  return { ...page, terms };
}

export function getNextToken(page: TitlePage, token: Token): Token | undefined {
  return page.tokens[page.tokens.indexOf(token) + 1];
}

/** Blank cells shift the values of a row, so columns are counted from both of its ends. */
function countColumnsBetween(label: Token, value: Token): number {
  const leftOffset = value.columnIndex - label.columnIndex;
  const rightOffset = leftOffset + label.columnCount - value.columnCount;
  return Math.min(Math.abs(leftOffset), Math.abs(rightOffset) + RIGHT_END_PENALTY);
}

/** A value that OCR split from its label's block follows the row's pairs, which do not count. */
function countCells(label: Token, value: Token): number {
  const isSplitBlock = value.cellIndex > label.cellIndex && !label.isPaired && !value.isPaired;
  return isSplitBlock
    ? value.unpairedCellCount - label.unpairedCellCount
    : Math.abs(value.cellIndex - label.cellIndex);
}

/** Estimates from reading order alone how far `value` is printed from `label`. */
export function measureDistance(page: TitlePage, label: Token, value: Token): number {
  const cellOffset = value.cellIndex - label.cellIndex;
  if (cellOffset === 1 && value.lineIndex === label.lineIndex) return LABEL_DISTANCE.sameLine;
  if (value.followsLabel) return LABEL_DISTANCE.unrelated;

  const offset = cellOffset * page.valueDirection;
  if (offset === 1 && value.blockIndex === label.blockIndex && label.isWholeLine) {
    return LABEL_DISTANCE.sameBlock;
  }
  if (cellOffset === 1 && label.columnCount === 1) return LABEL_DISTANCE.sameColumn;

  const distancePerCell = offset > 0 ? DISTANCE_PER_FOLLOWING_CELL : DISTANCE_PER_PRECEDING_CELL;
  const sequenceDistance = LABEL_DISTANCE.nearby + distancePerCell * countCells(label, value);
  const hasOwnLabel = value.isPaired && page.valueDirection === 1;
  const isNextRow = value.rowIndex === label.rowIndex + page.valueDirection;
  if (hasOwnLabel || !isNextRow) return sequenceDistance;

  const columnDistance =
    LABEL_DISTANCE.sameColumn + DISTANCE_PER_COLUMN * countColumnsBetween(label, value);
  return Math.min(columnDistance, sequenceDistance, LABEL_DISTANCE.sameRow);
}

/** Returns the distance from `value` to the nearest label of `labelType`, at most `unrelated`. */
export function measureLabelDistance(page: TitlePage, labelType: LabelType, value: Token): number {
  const distances = page.phrases
    .filter(({ type }) => type === labelType)
    .map((label) => measureDistance(page, label, value));
  return Math.min(LABEL_DISTANCE.unrelated, ...distances);
}

/** Returns the distance from `term` to the nearest of `neighbors`, at most `unrelated`. */
export function measureNeighborDistance(term: Term, neighbors: (Term | undefined)[]): number {
  const cellCounts = neighbors.flatMap((neighbor) =>
    neighbor ? [Math.abs(term.tokens[0].cellIndex - neighbor.tokens[0].cellIndex)] : [],
  );
  const distance = LABEL_DISTANCE.nearby + DISTANCE_PER_FOLLOWING_CELL * Math.min(...cellCounts);
  return Math.min(LABEL_DISTANCE.unrelated, distance);
}

/**
 * Returns the distance to a field's label or to the vehicle's other values, whichever is less. A
 * title prints those values together, and their small labels are the first text to be illegible.
 */
export function measureFieldDistance(
  page: TitlePage,
  labelType: LabelType,
  term: Term,
  neighbors: (Term | undefined)[],
): number {
  const labelDistance = measureLabelDistance(page, labelType, term.tokens[0]);
  return Math.min(labelDistance, measureNeighborDistance(term, neighbors));
}
