import { formatSvgPath, getCurvePoint, getStrokeCurves } from './strokeCurves';

const RIGHT_ANGLE = [
  { x: 0, y: 0 },
  { x: 8, y: 0 },
  { x: 8, y: 8 },
];

it('runs from the first point through the midpoints to the last point', () => {
  expect(formatSvgPath(getStrokeCurves(RIGHT_ANGLE))).toBe(
    'M0.00 0.00Q0.00 0.00 4.00 0.00Q8.00 0.00 8.00 4.00Q8.00 8.00 8.00 8.00',
  );
});

it('rounds a corner', () => {
  const [, cornerCurve] = getStrokeCurves(RIGHT_ANGLE);

  expect(getCurvePoint(cornerCurve, 0.5)).toEqual({ x: 7, y: 1 });
});

it('returns the same curves in sections as for the whole stroke', () => {
  const sections = [getStrokeCurves(RIGHT_ANGLE, 0, 2), getStrokeCurves(RIGHT_ANGLE, 2, 4)];

  expect(sections.flat()).toEqual(getStrokeCurves(RIGHT_ANGLE));
});
