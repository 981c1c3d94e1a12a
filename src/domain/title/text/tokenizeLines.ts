import { segmentLine, type Segment } from './segmentLine';
import type { Line } from './splitLines';
import { ODOMETER_STATUSES } from '../../deal/types';
import { groupAdjacent, type NonEmptyArray } from '../collections';
import { MAKES_BY_CODE } from '../vocabulary/makes';
import { toLookupKey } from '../vocabulary/wordList';

interface LineSegment extends Segment {
  /** `text` as a lookup key. */
  key: string;
  lineIndex: number;
  blockIndex: number;
  isWholeLine: boolean;
  /** True when a label directly precedes the segment on its line. */
  followsLabel: boolean;
}

/**
 * A segment with its position in the table that the reading order implies. A cell is a label, a
 * number or a sequence of alphabetic words. A row is a sequence of labels or of values.
 */
export interface Token extends LineSegment {
  cellIndex: number;
  /** True for a label and the value after it in one block, which belong to each other. */
  isPaired: boolean;
  /** The number of unpaired cells up to this one. */
  unpairedCellCount: number;
  rowIndex: number;
  columnIndex: number;
  columnCount: number;
}

type Cell = NonEmptyArray<LineSegment>;

const NON_LABEL_TYPES: Segment['type'][] = [
  'word',
  'heading',
  'assignmentHeading',
  'noLien',
  ...ODOMETER_STATUSES,
];

export function isLabel(segment: Segment | undefined): boolean {
  return !!segment && !NON_LABEL_TYPES.includes(segment.type);
}

function isAlphabeticWord({ type, key }: LineSegment): boolean {
  return type === 'word' && !/\d/.test(key);
}

function isSameCell(previous: LineSegment, current: LineSegment): boolean {
  if (previous.lineIndex !== current.lineIndex || !isAlphabeticWord(current)) return false;
  const isNumberSuffix = /\d{5}$/.test(previous.key) && /^(?:..?|MILES)$/.test(current.key);
  return isNumberSuffix || (isAlphabeticWord(previous) && !MAKES_BY_CODE.has(previous.key));
}

/** Counts an alphabetic cell inside a row of labels as an unknown or illegible label. */
function isLabelCell(cell: Cell, index: number, cells: Cell[]): boolean {
  const isLabelAt = (offset: number) => isLabel(cells[index + offset]?.[0]);
  if (isLabelAt(0)) return true;
  const isBetweenLabels = isLabelAt(-1) && isLabelAt(1) && (isLabelAt(-2) || isLabelAt(2));
  const endsMixedCaseLabels = isLabelAt(-1) && isLabelAt(-2) && /[a-z]{2}/.test(cell[0].text);
  return (isBetweenLabels || endsMixedCaseLabels) && cell.every(isAlphabeticWord);
}

function isPair(label: Cell | undefined, value: Cell | undefined): boolean {
  if (!label || !value) return false;
  return isLabel(label[0]) && !isLabel(value[0]) && label[0].blockIndex === value[0].blockIndex;
}

export function tokenizeLines(lines: Line[]): Token[] {
  const segments = lines.flatMap(({ words, blockIndex }, lineIndex) =>
    segmentLine(words).map(({ type, text }, index, lineSegments) => ({
      type,
      text,
      key: toLookupKey(text),
      lineIndex,
      blockIndex,
      isWholeLine: lineSegments.length === 1,
      followsLabel: isLabel(lineSegments[index - 1]),
    })),
  );
  let unpairedCellCount = 0;
  const cells = groupAdjacent(segments, isSameCell).map((cell, cellIndex, allCells) => {
    const isPaired = isPair(cell, allCells[cellIndex + 1]) || isPair(allCells[cellIndex - 1], cell);
    if (!isPaired) unpairedCellCount++;
    const isLabelRow = isLabelCell(cell, cellIndex, allCells);
    return { cell, isLabelRow, sequence: { cellIndex, isPaired, unpairedCellCount } };
  });
  const rows = groupAdjacent(cells, (previous, next) => previous.isLabelRow === next.isLabelRow);
  return rows.flatMap((row, rowIndex) =>
    row.flatMap(({ cell, sequence }, columnIndex) => {
      const position = { ...sequence, rowIndex, columnIndex, columnCount: row.length };
      return cell.map((segment) => ({ ...segment, ...position }));
    }),
  );
}
