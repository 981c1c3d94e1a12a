/**
 * The geometry of a crop box over a zoomable photo. Each operation returns a view whose box is
 * inside the image, wholly visible, and at least the minimum crop size.
 */
import type { CropRect, Point } from '../geometry';
import { clampNumber } from './clampNumber';
import type { Corner } from './dragTarget';
import {
  centerPhoto,
  getContentSize,
  getImagePoint,
  getViewportRect,
  panPhoto,
  type PhotoTransform,
  type ViewportLayout,
} from './photoTransform';
import { MIN_CROP_HEIGHT_PX, MIN_CROP_WIDTH_PX } from '../signature/cropRect';

export interface CropView {
  cropRect: CropRect;
  transform: PhotoTransform;
}

/** The fraction of the viewport's width or height that `focusCrop` fills with the box. */
const FOCUSED_BOX_RATIO = 0.78;

function getCropCenter({ x, y, w, h }: CropRect): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

/** Returns the part of the image that is inside the padding of the viewport. */
function getVisibleRect(transform: PhotoTransform, layout: ViewportLayout): CropRect {
  'worklet';
  const origin = getImagePoint({ x: layout.padding, y: layout.padding }, transform);
  const { width, height } = getContentSize(layout);
  return {
    x: Math.max(origin.x, 0),
    y: Math.max(origin.y, 0),
    w: Math.min(width / transform.scale, layout.imageSize.width),
    h: Math.min(height / transform.scale, layout.imageSize.height),
  };
}

/** Keeps the transform, and moves or shrinks the box just enough to be visible. */
export function constrainCrop({ cropRect, transform }: CropView, layout: ViewportLayout): CropView {
  'worklet';
  const visibleRect = getVisibleRect(transform, layout);
  const w = clampNumber(cropRect.w, MIN_CROP_WIDTH_PX, visibleRect.w);
  const h = clampNumber(cropRect.h, MIN_CROP_HEIGHT_PX, visibleRect.h);
  const center = getCropCenter(cropRect);
  const x = clampNumber(center.x - w / 2, visibleRect.x, visibleRect.x + visibleRect.w - w);
  const y = clampNumber(center.y - h / 2, visibleRect.y, visibleRect.y + visibleRect.h - h);
  return { cropRect: { x, y, w, h }, transform };
}

/** Pans the photo just enough to show the box, and constrains the box where that is not enough. */
function revealCrop({ cropRect, transform }: CropView, layout: ViewportLayout): CropView {
  'worklet';
  const { viewportSize, padding } = layout;
  const box = getViewportRect(cropRect, transform);
  const translation = {
    x: clampNumber(box.x, padding, viewportSize.width - padding - box.width) - box.x,
    y: clampNumber(box.y, padding, viewportSize.height - padding - box.height) - box.y,
  };
  return constrainCrop({ cropRect, transform: panPhoto(transform, translation, layout) }, layout);
}

/** Shows the photo at `scale` with the box as near to the center as the photo's edges allow. */
export function centerCrop(cropRect: CropRect, scale: number, layout: ViewportLayout): CropView {
  'worklet';
  const transform = centerPhoto(getCropCenter(cropRect), scale, layout);
  return constrainCrop({ cropRect, transform }, layout);
}

function getScaleToFitCrop(cropRect: CropRect, layout: ViewportLayout): number {
  'worklet';
  const { width, height } = getContentSize(layout);
  return Math.min(width / cropRect.w, height / cropRect.h);
}

/** Shows the full width of the photo, so that a signature on either side of it is visible. */
export function createCropView(cropRect: CropRect, layout: ViewportLayout): CropView {
  const fullWidthScale = layout.viewportSize.width / layout.imageSize.width;
  const maxScale = getScaleToFitCrop(cropRect, layout);
  if (maxScale < fullWidthScale) return centerCrop(cropRect, maxScale, layout);

  const imagePoint = { x: layout.imageSize.width / 2, y: getCropCenter(cropRect).y };
  const transform = centerPhoto(imagePoint, fullWidthScale, { ...layout, padding: 0 });
  return revealCrop({ cropRect, transform }, layout);
}

/** Centers the box on the pixel under `viewportPoint` and zooms in on it. */
export function focusCrop(view: CropView, viewportPoint: Point, layout: ViewportLayout): CropView {
  'worklet';
  const { w, h } = view.cropRect;
  const center = getImagePoint(viewportPoint, view.transform);
  const cropRect = { x: center.x - w / 2, y: center.y - h / 2, w, h };
  const focusedScale = FOCUSED_BOX_RATIO * getScaleToFitCrop(cropRect, layout);
  return centerCrop(cropRect, Math.max(focusedScale, view.transform.scale), layout);
}

/** Moves the box by `translation`, in viewport points. At the viewport's edge the photo pans. */
export function moveCrop(view: CropView, translation: Point, layout: ViewportLayout): CropView {
  'worklet';
  const { cropRect, transform } = view;
  const x = cropRect.x + translation.x / transform.scale;
  const y = cropRect.y + translation.y / transform.scale;
  return revealCrop({ cropRect: { x, y, w: cropRect.w, h: cropRect.h }, transform }, layout);
}

/** Moves `corner` by `translation`, in viewport points. The opposite corner keeps its pixel. */
export function resizeCrop(
  { cropRect, transform }: CropView,
  corner: Corner,
  translation: Point,
  layout: ViewportLayout,
): CropView {
  'worklet';
  const isLeft = corner === 'topLeft' || corner === 'bottomLeft';
  const isTop = corner === 'topLeft' || corner === 'topRight';
  const widthChange = (isLeft ? -translation.x : translation.x) / transform.scale;
  const heightChange = (isTop ? -translation.y : translation.y) / transform.scale;
  const visibleRect = getVisibleRect(transform, layout);
  const widthToEdge = isLeft ? cropRect.x + cropRect.w : layout.imageSize.width - cropRect.x;
  const heightToEdge = isTop ? cropRect.y + cropRect.h : layout.imageSize.height - cropRect.y;
  const w = clampNumber(
    cropRect.w + widthChange,
    MIN_CROP_WIDTH_PX,
    Math.min(widthToEdge, visibleRect.w),
  );
  const h = clampNumber(
    cropRect.h + heightChange,
    MIN_CROP_HEIGHT_PX,
    Math.min(heightToEdge, visibleRect.h),
  );
  const x = isLeft ? cropRect.x + cropRect.w - w : cropRect.x;
  const y = isTop ? cropRect.y + cropRect.h - h : cropRect.y;
  return revealCrop({ cropRect: { x, y, w, h }, transform }, layout);
}
