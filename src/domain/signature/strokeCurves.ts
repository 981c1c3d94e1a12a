import type { Point } from '../geometry';
import type { Stroke } from './strokes';

export interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/**
 * Returns one curve for each point from `startIndex` up to, but excluding, `endIndex`. Curves
 * join at the midpoints between points, where their tangents are equal.
 */
export function getStrokeCurves(
  stroke: Stroke,
  startIndex = 0,
  endIndex = stroke.length,
): QuadraticCurve[] {
  return stroke.slice(startIndex, endIndex).map((control, offset) => ({
    start: getMidpoint(stroke[startIndex + offset - 1] ?? control, control),
    control,
    end: getMidpoint(control, stroke[startIndex + offset + 1] ?? control),
  }));
}

/** Evaluates `curve` at `progress`, from 0 at its start to 1 at its end. */
export function getCurvePoint({ start, control, end }: QuadraticCurve, progress: number): Point {
  const startWeight = (1 - progress) * (1 - progress);
  const endWeight = progress * progress;
  const controlWeight = 1 - startWeight - endWeight;
  return {
    x: startWeight * start.x + controlWeight * control.x + endWeight * end.x,
    y: startWeight * start.y + controlWeight * control.y + endWeight * end.y,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Formats consecutive `curves` as SVG path data. */
export function formatSvgPath(curves: QuadraticCurve[]): string {
  return curves
    .map(({ start, control, end }, index) => {
      const moveCommand = index === 0 ? `M${formatPoint(start)}` : '';
      return `${moveCommand}Q${formatPoint(control)} ${formatPoint(end)}`;
    })
    .join('');
}
