import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { formatSvgPath, getStrokeCurves } from '../../domain/signature/strokeCurves';
import { type Stroke, STROKE_WIDTH } from '../../domain/signature/strokes';
import { fixedColors } from '../../theme/colors';

const POINTS_PER_SECTION = 48;

interface SectionProps {
  stroke: Stroke;
  startIndex: number;
}

/** A stroke only grows, so a section is unchanged while the last point that shapes it is. */
function getLastPoint({ stroke, startIndex }: SectionProps) {
  return stroke[startIndex + POINTS_PER_SECTION] ?? stroke.at(-1);
}

const Section = memo(
  function Section({ stroke, startIndex }: SectionProps) {
    return (
      <Path
        d={formatSvgPath(getStrokeCurves(stroke, startIndex, startIndex + POINTS_PER_SECTION))}
        fill="none"
        stroke={fixedColors.ink}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  },
  (previousProps, nextProps) => getLastPoint(previousProps) === getLastPoint(nextProps),
);

/** Draws `stroke` in sections, so that a new point rebuilds only the path of the last one. */
export const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  const [firstPoint] = stroke;
  if (firstPoint && stroke.length === 1) {
    return (
      <Circle cx={firstPoint.x} cy={firstPoint.y} r={STROKE_WIDTH / 2} fill={fixedColors.ink} />
    );
  }

  const sectionCount = Math.ceil(stroke.length / POINTS_PER_SECTION);
  return Array.from({ length: sectionCount }, (_, index) => (
    <Section key={index} stroke={stroke} startIndex={index * POINTS_PER_SECTION} />
  ));
});
