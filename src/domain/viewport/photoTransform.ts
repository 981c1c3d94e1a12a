/** The geometry of a zoomable photo. Gestures call these worklets on the UI thread. */
import type { CropRect, Point, Size } from '../geometry';
import { clampNumber } from './clampNumber';

/** Maps an image pixel to a viewport point: `pixel * scale + offset`. */
export interface PhotoTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface ViewportLayout {
  viewportSize: Size;
  imageSize: Size;
  /** The distance in points by which an edge of the photo can be panned into the viewport. */
  padding: number;
}

/** Viewport points per image pixel, beyond which a photo shows no further detail. */
const MAX_SCALE = 1.5;
const TOGGLE_ZOOM = 2.5;
const MIN_NOTICEABLE_ZOOM = 1.05;

/** Returns the size of the viewport without its padding. */
export function getContentSize({ viewportSize, padding }: ViewportLayout): Size {
  'worklet';
  return { width: viewportSize.width - 2 * padding, height: viewportSize.height - 2 * padding };
}

/** Returns the scale at which the whole photo is visible. */
function getMinScale(layout: ViewportLayout): number {
  'worklet';
  const { width, height } = getContentSize(layout);
  return Math.min(width / layout.imageSize.width, height / layout.imageSize.height);
}

function clampScale(scale: number, layout: ViewportLayout): number {
  'worklet';
  return Math.max(Math.min(scale, MAX_SCALE), getMinScale(layout));
}

/** `freeLength` is the length of the viewport minus that of the scaled photo, on one axis. */
function clampOffset(offset: number, freeLength: number, padding: number): number {
  'worklet';
  return freeLength >= 2 * padding
    ? freeLength / 2
    : clampNumber(offset, freeLength - padding, padding);
}

/** Returns the transform within bounds that shows `imagePoint` nearest to `viewportPoint`. */
function alignPoints(
  imagePoint: Point,
  viewportPoint: Point,
  requestedScale: number,
  layout: ViewportLayout,
): PhotoTransform {
  'worklet';
  const { viewportSize, imageSize, padding } = layout;
  const scale = clampScale(requestedScale, layout);
  const freeWidth = viewportSize.width - imageSize.width * scale;
  const freeHeight = viewportSize.height - imageSize.height * scale;
  return {
    scale,
    offsetX: clampOffset(viewportPoint.x - imagePoint.x * scale, freeWidth, padding),
    offsetY: clampOffset(viewportPoint.y - imagePoint.y * scale, freeHeight, padding),
  };
}

export function getViewportCenter({ viewportSize }: ViewportLayout): Point {
  'worklet';
  return { x: viewportSize.width / 2, y: viewportSize.height / 2 };
}

export function getImagePoint(viewportPoint: Point, transform: PhotoTransform): Point {
  'worklet';
  return {
    x: (viewportPoint.x - transform.offsetX) / transform.scale,
    y: (viewportPoint.y - transform.offsetY) / transform.scale,
  };
}

/** Converts `imageRect` from image pixels to viewport points. */
export function getViewportRect(imageRect: CropRect, transform: PhotoTransform): Point & Size {
  'worklet';
  return {
    x: imageRect.x * transform.scale + transform.offsetX,
    y: imageRect.y * transform.scale + transform.offsetY,
    width: imageRect.w * transform.scale,
    height: imageRect.h * transform.scale,
  };
}

export function centerPhoto(
  imagePoint: Point,
  scale: number,
  layout: ViewportLayout,
): PhotoTransform {
  'worklet';
  return alignPoints(imagePoint, getViewportCenter(layout), scale, layout);
}

export function fitPhoto(layout: ViewportLayout): PhotoTransform {
  'worklet';
  const imageCenter = { x: layout.imageSize.width / 2, y: layout.imageSize.height / 2 };
  return centerPhoto(imageCenter, getMinScale(layout), layout);
}

/** Moves the photo by `translation`, in viewport points. */
export function panPhoto(
  transform: PhotoTransform,
  translation: Point,
  layout: ViewportLayout,
): PhotoTransform {
  'worklet';
  const offset = { x: transform.offsetX + translation.x, y: transform.offsetY + translation.y };
  return alignPoints({ x: 0, y: 0 }, offset, transform.scale, layout);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` stationary. */
export function zoomPhoto(
  transform: PhotoTransform,
  factor: number,
  focalPoint: Point,
  layout: ViewportLayout,
): PhotoTransform {
  'worklet';
  const imagePoint = getImagePoint(focalPoint, transform);
  return alignPoints(imagePoint, focalPoint, transform.scale * factor, layout);
}

/** Zooms in on `focalPoint` if the whole photo is visible, and otherwise shows the whole photo. */
export function toggleZoom(
  transform: PhotoTransform,
  focalPoint: Point,
  layout: ViewportLayout,
): PhotoTransform {
  'worklet';
  const isZoomedIn = transform.scale > getMinScale(layout) * MIN_NOTICEABLE_ZOOM;
  return isZoomedIn ? fitPhoto(layout) : zoomPhoto(transform, TOGGLE_ZOOM, focalPoint, layout);
}
