import type { GrayImage } from './grayImage';
import { findInkComponents, type InkRegion } from './inkComponents';
import { filterRunPixels, type InkRun } from './inkRuns';
import { getLineY, type PrintedLine } from './printedLines';
import { getMedian, getPercentile } from './statistics';

/** How far a caption extends below its line, in multiples of the line's thickness. */
const MAX_CAPTION_DEPTH = 14;
const MIN_LINE_WIDTH_PX = 2;
/** How far a printed descender extends below the line, relative to a typical letter. */
const MAX_LETTER_DEPTH_RATIO = 1.35;
const MIN_LETTER_COUNT = 3;
const TYPICAL_CAPTION_PERCENTILE = 0.7;
const HEAVY_CAPTION_PERCENTILE = 0.98;
const LIGHT_PEN_PERCENTILE = 0.25;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Returns how far `runs` extend below `line`, in pixels. */
function getDepth(runs: InkRun[], line: PrintedLine): number {
  return runs.reduce((depth, { x, bottom }) => Math.max(depth, bottom - getLineY(line, x)), 0);
}

/** Returns the letters printed under `line` and its own remnants, but no handwritten loop. */
export function findCaption(components: InkRegion[], line: PrintedLine): InkRegion[] {
  // Thresholding trims the soft edges of a line, which is much of a thin one.
  const lineWidth = Math.max(line.thickness, MIN_LINE_WIDTH_PX);
  const candidates = components
    .filter(({ runs }) => runs.every(({ x, top }) => top >= getLineY(line, x) - line.thickness - 1))
    .map((component) => ({ component, depth: getDepth(component.runs, line) }))
    .filter(({ depth }) => depth <= MAX_CAPTION_DEPTH * lineWidth);
  const remnantDepth = line.thickness + 1;
  const letterDepths = candidates.map(({ depth }) => depth).filter((depth) => depth > remnantDepth);
  const maxDepth =
    letterDepths.length >= MIN_LETTER_COUNT
      ? MAX_LETTER_DEPTH_RATIO * getMedian(letterDepths)
      : remnantDepth;
  return candidates.filter(({ depth }) => depth <= maxDepth).map(({ component }) => component);
}

/** Returns the mean contrast of 3×3 pixels, which grows with a stroke's darkness and width. */
function getWeight({ width, pixels }: GrayImage, x: number, y: number): number {
  let sum = 0;
  for (let row = y - 1; row <= y + 1; row++) {
    const index = row * width + x;
    sum += (pixels[index - 1] ?? 0) + (pixels[index] ?? 0) + (pixels[index + 1] ?? 0);
  }
  return Math.round(sum / 9);
}

function getCenterWeights(runs: InkRun[], contrast: GrayImage): number[] {
  return runs.map(({ x, top, bottom }) => getWeight(contrast, x, Math.floor((top + bottom) / 2)));
}

/**
 * Removes from `penRuns` the letters of `caption` that a descender touches, by their lighter
 * weight. If the pen is as light as the caption, they stay, so that no handwriting is lost.
 */
export function detachCaption(
  penRuns: InkRun[],
  captionRuns: InkRun[],
  line: PrintedLine,
  contrast: GrayImage,
): InkRun[] {
  if (captionRuns.length === 0) return penRuns;
  const captionWeights = getCenterWeights(captionRuns, contrast);
  const minPenWeight = Math.min(
    getPercentile(captionWeights, HEAVY_CAPTION_PERCENTILE),
    getPercentile(getCenterWeights(penRuns, contrast), LIGHT_PEN_PERCENTILE),
  );
  if (minPenWeight <= getPercentile(captionWeights, TYPICAL_CAPTION_PERCENTILE)) return penRuns;

  const captionDepth = getDepth(captionRuns, line);
  const isInCaptionRow = (x: number, y: number) => {
    const depth = y - getLineY(line, x);
    return depth > line.thickness && depth <= captionDepth;
  };
  const isOnPenStroke = (x: number, y: number) =>
    NEIGHBOR_OFFSETS.some((offsetX) =>
      NEIGHBOR_OFFSETS.some(
        (offsetY) => getWeight(contrast, x + offsetX, y + offsetY) > minPenWeight,
      ),
    );

  const heavyRuns = penRuns.flatMap((run) =>
    filterRunPixels(run, (y) => !isInCaptionRow(run.x, y) || isOnPenStroke(run.x, y)),
  );
  // The heaviest spots of a letter remain as specks, no longer connected to the handwriting.
  return findInkComponents(heavyRuns)
    .filter(({ runs }) => !runs.every((run) => isInCaptionRow(run.x, run.top)))
    .flatMap(({ runs }) => runs);
}
