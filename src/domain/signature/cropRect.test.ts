import * as fc from 'fast-check';

import {
  clampCropRect,
  getCropOutputWidth,
  getInitialCropRect,
  isCropLargeEnough,
  MAX_OUTPUT_PIXEL_COUNT,
} from './cropRect';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const coordinates = fc.double({ min: -5000, max: 5000, noNaN: true });
const cropRects = fc.record({ x: coordinates, y: coordinates, w: coordinates, h: coordinates });
const imageSizes = fc.record({
  width: fc.integer({ min: 40, max: 4000 }),
  height: fc.integer({ min: 20, max: 4000 }),
});

describe('clampCropRect', () => {
  it('returns whole pixels inside the image', () => {
    fc.assert(
      fc.property(cropRects, imageSizes, (cropRect, imageSize) => {
        const { x, y, w, h } = clampCropRect(cropRect, imageSize);

        expect([x, y, w, h].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
        expect(x + w).toBeLessThanOrEqual(imageSize.width);
        expect(y + h).toBeLessThanOrEqual(imageSize.height);
      }),
    );
  });

  it('keeps the size of a rectangle that overflows an edge', () => {
    const cropRect = clampCropRect({ x: 60.6, y: -3, w: 40, h: 20 }, { width: 100, height: 100 });

    expect(cropRect).toEqual({ x: 60, y: 0, w: 40, h: 20 });
  });
});

describe('isCropLargeEnough', () => {
  it.each([
    [40, 20, true],
    [39, 20, false],
    [40, 19, false],
  ])('for %i by %i pixels is %s', (w, h, expected) => {
    expect(isCropLargeEnough({ x: 0, y: 0, w, h })).toBe(expected);
  });
});

describe('getInitialCropRect', () => {
  it('is large enough in any image that can hold a crop', () => {
    fc.assert(
      fc.property(imageSizes, (imageSize) => {
        expect(isCropLargeEnough(getInitialCropRect(imageSize))).toBe(true);
      }),
    );
  });
});

describe('getCropOutputWidth', () => {
  it('bounds the pixel count for any shape of crop', () => {
    fc.assert(
      fc.property(imageSizes, ({ width, height }) => {
        const scale = getCropOutputWidth({ x: 0, y: 0, w: width, h: height }) / width;

        expect(Math.floor(width * height * scale ** 2)).toBeLessThanOrEqual(MAX_OUTPUT_PIXEL_COUNT);
      }),
    );
  });

  it('enlarges a small crop at most twofold', () => {
    expect(getCropOutputWidth({ x: 0, y: 0, w: 40, h: 20 })).toBe(80);
  });
});
