import type { Size } from '../geometry';

/** A single-channel image in row-major order, with values from 0 to `MAX_LEVEL`. */
export interface GrayImage extends Size {
  pixels: Uint8ClampedArray;
}

export const MAX_LEVEL = 255;

export function createGrayImage({ width, height }: Size): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}
