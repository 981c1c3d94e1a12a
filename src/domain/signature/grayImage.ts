import type { Size } from '../geometry';

/** A single-channel image in row-major order, with values from 0 to `MAX_LEVEL`. */
export interface GrayImage extends Size {
  pixels: Uint8ClampedArray;
}

export const MAX_LEVEL = 255;

export function createGrayImage({ width, height }: Size): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}

/** Returns the smallest level that at least `fraction` of `levels` do not exceed. */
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
