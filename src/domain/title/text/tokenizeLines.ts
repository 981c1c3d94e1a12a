import { findExactPhrase } from './findPhrase';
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

const STREET_START_PATTERN = /^\d+ \w+|\bBOX \d/;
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
  return isBetweenLabels && cell.every(isAlphabeticWord);
}

/** True when the cell at `index` is a single label whose block continues with a value. */
function startsPair(cells: Cell[], index: number): boolean {
  const [previous, label, value] = [-1, 0, 1].map((offset) => cells[index + offset]?.[0]);
  const isLabelList = isLabel(previous) && previous?.blockIndex === label?.blockIndex;
  return (
    isLabel(label) && !isLabelList && !isLabel(value) && value?.blockIndex === label?.blockIndex
  );
}

/** Between the owner's label and a street, `JOHN TURNER` is a name, not a misread `JOINT OWNER`. */
function segmentLines(lines: Line[]): (Line & { segments: Segment[] })[] {
  const segmentedLines = lines.map((line) => ({ ...line, segments: segmentLine(line.words) }));
  return segmentedLines.map((line, index) => {
    const isOwnerName =
      segmentedLines[index - 1]?.segments.at(-1)?.type === 'owner' &&
      STREET_START_PATTERN.test(lines[index + 1]?.words.join(' ') ?? '') &&
      line.segments.length === 1 &&
      !findExactPhrase(toLookupKey(line.words.join('')));
    if (!isOwnerName) return line;
    return { ...line, segments: line.words.map((text) => ({ type: 'word', text })) };
  });
}

export function tokenizeLines(lines: Line[]): Token[] {
  const segments = segmentLines(lines).flatMap(
    ({ segments: lineSegments, blockIndex }, lineIndex) =>
      lineSegments.map(({ type, text }, index) => ({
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
    const isPaired = startsPair(allCells, cellIndex) || startsPair(allCells, cellIndex - 1);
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
