import type { Size } from '../geometry';
import { type Bounds, createComponent, type InkComponent } from './inkComponents';
import { getLineY, type PrintedLine } from './printedLines';

/** How far a caption extends below its line, in multiples of the line's thickness. */
const MAX_CAPTION_DEPTH = 14;
/** A component at least this fraction of the tallest one's height is a word or a capital. */
const MIN_WORD_HEIGHT_RATIO = 0.45;

function getHeight({ top, bottom }: Bounds): number {
  return bottom - top;
}

function isCaption(component: InkComponent, line: PrintedLine): boolean {
  return component.runs.every(({ x, top, bottom }) => {
    const lineY = getLineY(line, x);
    return top >= lineY - line.thickness && bottom <= lineY + MAX_CAPTION_DEPTH * line.thickness;
  });
}

function isCutOff({ left, top, right, bottom }: Bounds, { width, height }: Size): boolean {
  return left === 0 || top === 0 || right === width || bottom === height;
}

/** Returns the components that are handwriting. */
export function selectHandwriting(
  components: InkComponent[],
  lines: PrintedLine[],
  cropSize: Size,
): InkComponent[] {
  const candidates = components.filter(
    (component) => !lines.some((line) => isCaption(component, line)),
  );
  const minWordHeight = MIN_WORD_HEIGHT_RATIO * Math.max(...candidates.map(getHeight));
  const words = candidates.filter((component) => getHeight(component) >= minWordHeight);
  const marks = candidates.filter((component) => getHeight(component) < minWordHeight);
  const wordBounds = createComponent(words.flatMap((word) => word.runs));
  const handwrittenMarks = marks.filter(
    (mark) =>
      !isCutOff(mark, cropSize) && mark.bottom > wordBounds.top && mark.top < wordBounds.bottom,
  );
  return [...words, ...handwrittenMarks];
}
