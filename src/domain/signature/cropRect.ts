import type { CropRect, Size } from '../geometry';
import { clampNumber } from '../viewport/clampNumber';

export const MIN_CROP_WIDTH_PX = 40;
export const MIN_CROP_HEIGHT_PX = 20;

/** Bounds the time that `cleanSignatureCrop` blocks the JavaScript thread. */
export const MAX_OUTPUT_PIXEL_COUNT = 28_000;
/** Enlarging a small crop before thresholding gives it smoother edges. */
const MAX_OUTPUT_SCALE = 2;

const INITIAL_WIDTH_RATIO = 0.34;
const INITIAL_ASPECT_RATIO = 3.4;
/** Titles have their signature lines in the lower half. */
const INITIAL_CENTER_Y_RATIO = 0.7;

/** Rounds `cropRect` to whole pixels and moves it into the image, shrinking it only to fit. */
export function clampCropRect(cropRect: CropRect, imageSize: Size): CropRect {
  'worklet';
  const w = clampNumber(Math.round(cropRect.w), 1, imageSize.width);
  const h = clampNumber(Math.round(cropRect.h), 1, imageSize.height);
  return {
    x: clampNumber(Math.round(cropRect.x), 0, imageSize.width - w),
    y: clampNumber(Math.round(cropRect.y), 0, imageSize.height - h),
    w,
    h,
  };
}

export function isCropLargeEnough(cropRect: CropRect): boolean {
  return cropRect.w >= MIN_CROP_WIDTH_PX && cropRect.h >= MIN_CROP_HEIGHT_PX;
}

export function getInitialCropRect(imageSize: Size): CropRect {
  const w = Math.max(imageSize.width * INITIAL_WIDTH_RATIO, MIN_CROP_WIDTH_PX);
  const h = Math.max(w / INITIAL_ASPECT_RATIO, MIN_CROP_HEIGHT_PX);
  const x = (imageSize.width - w) / 2;
  const y = imageSize.height * INITIAL_CENTER_Y_RATIO - h / 2;
  return clampCropRect({ x, y, w, h }, imageSize);
}

/** Returns the width in pixels to which a crop is scaled before `cleanSignatureCrop`. */
export function getCropOutputWidth({ w, h }: CropRect): number {
  const scale = Math.min(MAX_OUTPUT_SCALE, Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (w * h)));
  return Math.max(1, Math.floor(w * scale));
}
