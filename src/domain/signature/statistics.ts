import { MAX_LEVEL } from './grayImage';

export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the smallest level that at least `fraction` of the gray `levels` do not exceed. */
export function getPercentile(levels: ArrayLike<number>, fraction: number): number {
  const levelCount = levels.length;
  const histogram = new Uint32Array(MAX_LEVEL + 1);
  for (let index = 0; index < levelCount; index++) {
    const level = levels[index] ?? 0;
    histogram[level] = (histogram[level] ?? 0) + 1;
  }

  let cumulativeCount = 0;
  for (const [level, count] of histogram.entries()) {
    cumulativeCount += count;
    if (cumulativeCount >= fraction * levelCount) return level;
  }
  return MAX_LEVEL;
}
