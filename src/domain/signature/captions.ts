import { getPercentile, type GrayImage } from './grayImage';
import { findInkComponents, type InkRegion } from './inkComponents';
import { filterRunPixels, type InkRun } from './inkRuns';
import { getLineY, type PrintedLine } from './printedLines';

/** How far a caption extends below its line, in multiples of the line's thickness. */
const MAX_CAPTION_DEPTH = 14;
const TYPICAL_CAPTION_PERCENTILE = 0.7;
const HEAVY_CAPTION_PERCENTILE = 0.98;
const LIGHT_PEN_PERCENTILE = 0.25;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Tests whether `region` lies wholly in the strip below `line` where a caption is printed. */
export function isCaption(region: InkRegion, line: PrintedLine): boolean {
  return region.runs.every(({ x, top, bottom }) => {
    const lineY = getLineY(line, x);
    return top >= lineY - line.thickness && bottom <= lineY + MAX_CAPTION_DEPTH * line.thickness;
  });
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

  const captionDepth = Math.max(...captionRuns.map((run) => run.bottom - getLineY(line, run.x)));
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
