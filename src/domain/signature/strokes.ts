import type { Point } from '../geometry';

/** The positions of one finger from touch to release, in the layout points of the pad. */
export type Stroke = Point[];

export const STROKE_WIDTH = 2.6;

const MIN_POINT_COUNT = 10;
/** Exceeds the jitter that a touch screen reports for a stationary finger. */
const MIN_POINT_DISTANCE = 1.5;

export function hasEnoughPoints(strokes: Stroke[]): boolean {
  const pointCount = strokes.reduce((count, stroke) => count + stroke.length, 0);
  return pointCount >= MIN_POINT_COUNT;
}

/** Appends `point` to the last stroke. Returns `strokes` itself if the finger has not moved. */
export function extendLastStroke(strokes: Stroke[], point: Point): Stroke[] {
  const lastStroke = strokes.at(-1);
  const lastPoint = lastStroke?.at(-1);
  if (!lastStroke || !lastPoint) return strokes;

  const distance = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
  if (distance < MIN_POINT_DISTANCE) return strokes;
  return [...strokes.slice(0, -1), [...lastStroke, point]];
}
