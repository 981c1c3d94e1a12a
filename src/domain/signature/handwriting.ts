import type { Size } from '../geometry';
import { createRegion, type InkRegion } from './inkComponents';

/** A signature has a component at least this tall or this wide; specks and print do not. */
const MIN_SIGNATURE_HEIGHT_PX = 20;
const MIN_SIGNATURE_WIDTH_PX = 120;

/** Each ratio is relative to the height of the tallest component. */
const MIN_WORD_HEIGHT_RATIO = 0.45;
const MAX_DOT_HEIGHT_RATIO = 0.12;
const MAX_DOT_DISTANCE_RATIO = 0.3;
/** More marks than this beside each other are a row of print. */
const MAX_MARKS_PER_ROW = 3;
/** A mark much fainter than the words is not from the same pen. */
const MIN_MARK_CONTRAST_RATIO = 0.55;

function overlapsVertically(first: InkRegion, second: InkRegion): boolean {
  return first.bottom > second.top && first.top < second.bottom;
}

/** Returns the larger of the horizontal and vertical gaps between two bounding boxes. */
function getGap(first: InkRegion, second: InkRegion): number {
  const gapX = Math.max(first.left - second.right, second.left - first.right);
  return Math.max(gapX, first.top - second.bottom, second.top - first.bottom);
}

function touchesCropEdge({ left, top, right, bottom }: InkRegion, cropSize: Size): boolean {
  return left === 0 || top === 0 || right === cropSize.width || bottom === cropSize.height;
}

/** Removes what reaches in from above or below the central row, such as another signature. */
function selectCentralWords(words: InkRegion[], cropSize: Size): InkRegion[] {
  const getCenterDistance = ({ top, bottom }: InkRegion) =>
    Math.abs((top + bottom - cropSize.height) / 2);
  const [centralWord] = [...words].sort(
    (first, second) => getCenterDistance(first) - getCenterDistance(second),
  );
  if (!centralWord) return [];

  const centralRow = words.filter((word) => overlapsVertically(word, centralWord));
  const isInCentralRow = (word: InkRegion) =>
    centralRow.some((other) => overlapsVertically(word, other));
  return words.filter((word) => isInCentralRow(word) || !touchesCropEdge(word, cropSize));
}

/**
 * Returns the tall components, which are words and capitals, and the smaller marks that belong to
 * them: separate letters, dots, accents and underlines. Rows of print are omitted.
 */
export function selectHandwriting(components: InkRegion[], cropSize: Size): InkRegion[] {
  const maxHeight = Math.max(...components.map((component) => component.height));
  const isWord = ({ height }: InkRegion) => height >= MIN_WORD_HEIGHT_RATIO * maxHeight;
  const words = selectCentralWords(components.filter(isWord), cropSize);
  const hasSignature = words.some(
    ({ width, height }) => height >= MIN_SIGNATURE_HEIGHT_PX || width >= MIN_SIGNATURE_WIDTH_PX,
  );
  if (!hasSignature) return [];

  const marks = components.filter((component) => !isWord(component));
  const wordRegion = createRegion(words.flatMap((word) => word.runs));

  const handwrittenMarks = marks.filter((mark) => {
    if (mark.peakContrast < MIN_MARK_CONTRAST_RATIO * wordRegion.peakContrast) return false;

    const isNearWords = getGap(mark, wordRegion) <= MAX_DOT_DISTANCE_RATIO * maxHeight;
    if (overlapsVertically(mark, wordRegion)) {
      return isNearWords || mark.height > MAX_DOT_HEIGHT_RATIO * maxHeight;
    }
    return (
      isNearWords &&
      marks.filter((other) => overlapsVertically(mark, other)).length <= MAX_MARKS_PER_ROW
    );
  });
  return [...words, ...handwrittenMarks];
}
