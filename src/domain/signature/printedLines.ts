import type { Size } from '../geometry';
import type { InkRun } from './inkRuns';
import { getMedian } from './statistics';

/** A ruled line of the form, whose center is at `y = intercept + slope * x`. */
export interface PrintedLine {
  intercept: number;
  slope: number;
  thickness: number;
  /** The typical `totalContrast` of the line's runs. */
  totalContrast: number;
}

type LineEquation = Pick<PrintedLine, 'intercept' | 'slope'>;

/** About 10 degrees. */
const MAX_SLOPE = 0.18;
const SLOPE_COUNT = 91;
const MAX_VOTER_COUNT = 300;
const MAX_THICKNESS_PX = 8;
const MAX_CENTER_ERROR_PX = 0.8;
/** The fraction of the crop's columns in which a line must be visible and untouched. */
const MIN_LENGTH_RATIO = 0.35;
/** A row of printed text also has aligned runs, but in shorter segments. */
const MIN_SEGMENT_LENGTH_PX = 14;
const EDGE_TOLERANCE_PX = 1.25;
const MAX_CONTRAST_VARIATION = 1.35;

export function getLineY({ intercept, slope }: LineEquation, x: number): number {
  return intercept + slope * x;
}

function getRunCenter({ top, bottom }: InkRun): number {
  return (top + bottom) / 2;
}

/** Finds the nearly horizontal line through the most run centers, with a Hough transform. */
function findDominantLine(runs: InkRun[], { width, height }: Size): LineEquation {
  const samplingInterval = Math.ceil(runs.length / MAX_VOTER_COUNT);
  const voters = runs.filter((run) => run.x % samplingInterval === 0);
  const voterXs = voters.map((run) => run.x);
  const voterYs = voters.map(getRunCenter);
  const binOffset = Math.ceil(width * MAX_SLOPE);
  const votes = new Uint16Array(height + 2 * binOffset + 2);

  let best = { intercept: 0, slope: 0, voteCount: 0 };
  for (let slopeIndex = 0; slopeIndex < SLOPE_COUNT; slopeIndex++) {
    const slope = MAX_SLOPE * ((2 * slopeIndex) / (SLOPE_COUNT - 1) - 1);
    votes.fill(0);
    for (let index = 0; index < voters.length; index++) {
      const bin = ((voterYs[index] ?? 0) - slope * (voterXs[index] ?? 0) + binOffset) | 0;
      const voteCount = (votes[bin] ?? 0) + 1;
      votes[bin] = voteCount;
      if (voteCount > best.voteCount) best = { intercept: bin + 0.5 - binOffset, slope, voteCount };
    }
  }
  return best;
}

/** Returns the runs that are centered on `line` and form segments of the minimum length. */
function selectLineRuns(runs: InkRun[], line: LineEquation, maxErrorPx: number): InkRun[] {
  const segments: InkRun[][] = [];
  for (const run of runs) {
    if (Math.abs(getRunCenter(run) - getLineY(line, run.x)) > maxErrorPx) continue;
    const segment = segments.at(-1);
    if (segment?.at(-1)?.x === run.x - 1) segment.push(run);
    else segments.push([run]);
  }
  return segments.filter((segment) => segment.length >= MIN_SEGMENT_LENGTH_PX).flat();
}

/** Fits a line to the centers of `runs` by least squares. */
function fitLine(runs: InkRun[]): LineEquation {
  const getMean = (getValue: (run: InkRun) => number) =>
    runs.reduce((sum, run) => sum + getValue(run), 0) / runs.length;
  const meanX = getMean((run) => run.x);
  const covariance = getMean((run) => (run.x - meanX) * getRunCenter(run));
  const slope = covariance / getMean((run) => (run.x - meanX) ** 2);
  return { intercept: getMean(getRunCenter) - slope * meanX, slope };
}

/** Finds a line that is longer and straighter than a hand draws. */
export function findPrintedLine(runs: InkRun[], cropSize: Size): PrintedLine | null {
  const thinRuns = runs.filter((run) => run.bottom - run.top <= MAX_THICKNESS_PX);
  const approximateLine = findDominantLine(thinRuns, cropSize);
  const nearbyRuns = selectLineRuns(thinRuns, approximateLine, 2 * MAX_CENTER_ERROR_PX);
  if (nearbyRuns.length === 0) return null;

  const line = fitLine(nearbyRuns);
  const lineRuns = selectLineRuns(thinRuns, line, MAX_CENTER_ERROR_PX);
  if (lineRuns.length < MIN_LENGTH_RATIO * cropSize.width) return null;

  return {
    ...line,
    thickness: getMedian(lineRuns.map((run) => run.bottom - run.top)),
    totalContrast: getMedian(lineRuns.map((run) => run.totalContrast)),
  };
}

/** Removes the runs of `line`, except those that a pen stroke extends or darkens. */
export function eraseLine(runs: InkRun[], line: PrintedLine): InkRun[] {
  const maxDistance = line.thickness / 2 + EDGE_TOLERANCE_PX;
  return runs.filter(({ x, top, bottom, totalContrast }) => {
    const lineY = getLineY(line, x);
    const isDarkened = totalContrast > MAX_CONTRAST_VARIATION * line.totalContrast;
    return isDarkened || top < lineY - maxDistance || bottom > lineY + maxDistance;
  });
}
