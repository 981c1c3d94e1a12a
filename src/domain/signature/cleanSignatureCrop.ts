import type { Size } from '../geometry';
import { removeSideBorders } from './borders';
import { detachCaption, findCaption } from './captions';
import { createGrayImage, type GrayImage, MAX_LEVEL } from './grayImage';
import { selectHandwriting } from './handwriting';
import { createRegion, findInkComponents } from './inkComponents';
import { getInkContrast } from './inkContrast';
import { findInkRuns, type InkRun } from './inkRuns';
import { decodeBrightness, encodeInkPng } from './pngCodec';
import { eraseLine, findPrintedLine, type PrintedLine } from './printedLines';
import { getPercentile } from './statistics';
import { clampNumber } from '../viewport/clampNumber';

const MIN_INK_THRESHOLD = 60;
const MAX_INK_THRESHOLD = 120;
/** Ink covers less than 40% of a crop, so this percentile measures the security pattern. */
const PATTERN_PERCENTILE = 0.6;
/** The contrast where lines of the pattern cross, relative to `PATTERN_PERCENTILE`. */
const PATTERN_PEAK_RATIO = 2.8;
/** A component that nowhere exceeds the threshold by this ratio is a remnant of the pattern. */
const MIN_PEAK_RATIO = 1.3;
const MAX_LINE_COUNT = 3;
const MARGIN_PX = 6;

function getInkThreshold(contrast: GrayImage): number {
  const patternPeak = PATTERN_PEAK_RATIO * getPercentile(contrast.pixels, PATTERN_PERCENTILE);
  return clampNumber(patternPeak, MIN_INK_THRESHOLD, MAX_INK_THRESHOLD);
}

function separateLines(runs: InkRun[], cropSize: Size) {
  const lines: PrintedLine[] = [];
  let remainingRuns = runs;
  while (lines.length < MAX_LINE_COUNT) {
    const line = findPrintedLine(remainingRuns, cropSize);
    if (!line) break;
    lines.push(line);
    remainingRuns = eraseLine(remainingRuns, line);
  }
  return { lines, remainingRuns };
}

function findPenRuns(contrast: GrayImage, threshold: number): InkRun[] {
  const { lines, remainingRuns } = separateLines(findInkRuns(contrast, threshold), contrast);
  const components = removeSideBorders(findInkComponents(remainingRuns), contrast, threshold);
  const captions = lines.map((line) => ({ line, letters: findCaption(components, line) }));
  const captionLetters = new Set(captions.flatMap(({ letters }) => letters));
  const candidates = components
    .filter((component) => component.peakContrast >= MIN_PEAK_RATIO * threshold)
    .filter((component) => !captionLetters.has(component));

  let penRuns = selectHandwriting(candidates, contrast).flatMap(({ runs }) => runs);
  for (const { line, letters } of captions) {
    const captionRuns = letters.flatMap(({ runs }) => runs);
    penRuns = detachCaption(penRuns, captionRuns, line, contrast);
  }
  return penRuns;
}

/** Draws `runs` alone. Coverage rises with contrast from `threshold`, which smooths edges. */
function renderCoverage(runs: InkRun[], contrast: GrayImage, threshold: number) {
  const { left, top, right, bottom } = createRegion(runs);
  const peakContrasts = runs.map((run) => run.peakContrast);
  const solidContrast = Math.max(getPercentile(peakContrasts, 0.3), MIN_PEAK_RATIO * threshold);
  const gain = MAX_LEVEL / (solidContrast - threshold);
  const coverage = createGrayImage({
    width: right - left + 2 * MARGIN_PX,
    height: bottom - top + 2 * MARGIN_PX,
  });
  for (const run of runs) {
    for (let y = run.top; y < run.bottom; y++) {
      const pixelContrast = contrast.pixels[y * contrast.width + run.x] ?? 0;
      const index = (y - top + MARGIN_PX) * coverage.width + run.x - left + MARGIN_PX;
      coverage.pixels[index] = (pixelContrast - threshold) * gain;
    }
  }
  return coverage;
}

/**
 * Converts a crop of a title photo to a PNG of its handwriting, as dark ink on white and trimmed.
 * Returns null if the crop contains only paper, the security pattern or small print.
 */
export function cleanSignatureCrop(pngBytes: Uint8Array): Uint8Array | null {
  const contrast = getInkContrast(decodeBrightness(pngBytes));
  const threshold = getInkThreshold(contrast);
  const penRuns = findPenRuns(contrast, threshold);
  if (penRuns.length === 0) return null;

  return encodeInkPng(renderCoverage(penRuns, contrast, threshold));
}
