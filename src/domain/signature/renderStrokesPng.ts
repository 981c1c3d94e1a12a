import type { Point, Size } from '../geometry';
import { createGrayImage, type GrayImage, MAX_LEVEL } from './grayImage';
import { encodeInkPng } from './pngCodec';
import { getCurvePoint, getStrokeCurves, type QuadraticCurve } from './strokeCurves';
import { type Stroke, STROKE_WIDTH } from './strokes';

const MARGIN = STROKE_WIDTH / 2 + 4;
const MAX_PIXELS_PER_POINT = 3;
/** Bounds the encoding time. A signature printed 2 inches wide still has about 300 dpi. */
const MAX_PIXEL_COUNT = 110_000;
/** Bounds the drawing time, which is proportional to the area that the pen covers. */
const MAX_INK_PIXEL_COUNT = 45_000;
const FLATTENING_TOLERANCE_PX = 0.2;

function getBounds(points: Point[]): Point & Size {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x - MARGIN);
    top = Math.min(top, y - MARGIN);
    right = Math.max(right, x + MARGIN);
    bottom = Math.max(bottom, y + MARGIN);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function getStrokeLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

function getPixelsPerPoint(strokes: Stroke[], { width, height }: Size): number {
  const totalLength = strokes.reduce((length, stroke) => length + getStrokeLength(stroke), 0);
  return Math.min(
    MAX_PIXELS_PER_POINT,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    Math.sqrt(MAX_INK_PIXEL_COUNT / (totalLength * STROKE_WIDTH)),
  );
}

/** Draws a line with round caps, anti-aliased by each pixel's distance from it. */
function drawSegment(coverage: GrayImage, start: Point, end: Point, radius: number): void {
  const { width, height, pixels } = coverage;
  const outerRadius = radius + 0.5;
  const left = Math.max(0, Math.ceil(Math.min(start.x, end.x) - outerRadius));
  const right = Math.min(width - 1, Math.floor(Math.max(start.x, end.x) + outerRadius));
  const top = Math.max(0, Math.ceil(Math.min(start.y, end.y) - outerRadius));
  const bottom = Math.min(height - 1, Math.floor(Math.max(start.y, end.y) + outerRadius));
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = Math.max(deltaX * deltaX + deltaY * deltaY, Number.EPSILON);

  for (let y = top; y <= bottom; y++) {
    const offsetY = y - start.y;
    for (let x = left; x <= right; x++) {
      const previousLevel = pixels[y * width + x] ?? 0;
      if (previousLevel === MAX_LEVEL) continue;

      const offsetX = x - start.x;
      let projection = (offsetX * deltaX + offsetY * deltaY) / squaredLength;
      if (projection < 0) projection = 0;
      if (projection > 1) projection = 1;
      const distanceX = offsetX - projection * deltaX;
      const distanceY = offsetY - projection * deltaY;
      const distance = Math.sqrt(distanceX * distanceX + distanceY * distanceY);
      const level = (outerRadius - distance) * MAX_LEVEL;
      if (level > previousLevel) pixels[y * width + x] = level;
    }
  }
}

function drawCurve(coverage: GrayImage, curve: QuadraticCurve, radius: number): void {
  const { start, control, end } = curve;
  const chordDeviation =
    Math.hypot(start.x - 2 * control.x + end.x, start.y - 2 * control.y + end.y) / 4;
  const countForCurvature = Math.sqrt(chordDeviation / FLATTENING_TOLERANCE_PX);
  // drawSegment visits a whole bounding box, most of which is empty for a long diagonal.
  const countForLength = Math.hypot(end.x - start.x, end.y - start.y) / (4 * radius);
  const segmentCount = Math.ceil(Math.max(1, countForCurvature, countForLength));

  let segmentStart = start;
  for (let segmentNumber = 1; segmentNumber <= segmentCount; segmentNumber++) {
    const segmentEnd = getCurvePoint(curve, segmentNumber / segmentCount);
    drawSegment(coverage, segmentStart, segmentEnd, radius);
    segmentStart = segmentEnd;
  }
}

/** Rasterizes the curves that the pad shows as dark ink on white, trimmed to the ink. */
export function renderStrokesPng(strokes: Stroke[]): Uint8Array {
  const points = strokes.flat();
  if (points.length === 0) throw new RangeError('strokes must contain at least 1 point');

  const bounds = getBounds(points);
  const scale = getPixelsPerPoint(strokes, bounds);
  const coverage = createGrayImage({
    width: Math.ceil(bounds.width * scale) + 1,
    height: Math.ceil(bounds.height * scale) + 1,
  });
  for (const stroke of strokes) {
    const scaledStroke = stroke.map(({ x, y }) => ({
      x: (x - bounds.x) * scale,
      y: (y - bounds.y) * scale,
    }));
    for (const curve of getStrokeCurves(scaledStroke)) {
      drawCurve(coverage, curve, (STROKE_WIDTH * scale) / 2);
    }
  }
  return encodeInkPng(coverage);
}
