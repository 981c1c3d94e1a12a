import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { useColors } from '../hooks/useColors';
import { fixedColors, lightColors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';

const VIEW_BOX = { width: 216, height: 184 };
const TITLE_COLORS = {
  paper: '#eef4ec',
  border: '#6b8fa8',
  heading: '#2f4d68',
  label: '#b4c2cf',
  value: '#8196a8',
};

/** The x position and width of each printed field, by row. */
const FIELD_ROWS = [
  [
    { x: 35, width: 78 },
    { x: 121, width: 26 },
    { x: 155, width: 26 },
  ],
  [
    { x: 35, width: 44 },
    { x: 87, width: 52 },
    { x: 147, width: 34 },
  ],
  [{ x: 35, width: 56 }],
  [{ x: 35, width: 42 }],
];
const CORNERS_PATH =
  'M2 34V14A12 12 0 0 1 14 2H34M182 2H202A12 12 0 0 1 214 14V34M214 150V170A12 12 0 0 1 202 182H182M34 182H14A12 12 0 0 1 2 170V150';
const SIGNATURE_PATH =
  'M112 139c7-8 13-22 9-23s-6 19-3 23 7-11 10-10-1 9 3 9 6-9 9-8 0 8 4 8c6 0 12-19 8-19s-4 19 2 19c5 0 10-7 23-6';

/** A signed title between the corners of a viewfinder. */
export function TitleIllustration({ width }: { width: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={19}
          y={19}
          width={178}
          height={146}
          rx={4}
          fill={TITLE_COLORS.paper}
          stroke={TITLE_COLORS.border}
          strokeWidth={2}
        />
        <Rect
          x={24}
          y={24}
          width={168}
          height={136}
          fill="none"
          stroke={TITLE_COLORS.border}
          strokeWidth={1.5}
        />
        <Text
          x={108}
          y={44}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={9.5}
          letterSpacing={0.6}
          fill={TITLE_COLORS.heading}
        >
          CERTIFICATE OF TITLE
        </Text>
        {FIELD_ROWS.flatMap((fields, rowIndex) =>
          fields.map((field, columnIndex) => {
            const y = 58 + rowIndex * 25;
            const isVin = rowIndex === 0 && columnIndex === 0;
            return (
              <G key={`${rowIndex}-${columnIndex}`}>
                <Rect
                  x={field.x}
                  y={y}
                  width={field.width / 2}
                  height={3}
                  rx={1.5}
                  fill={TITLE_COLORS.label}
                />
                <Rect
                  x={field.x}
                  y={y + 6}
                  width={field.width}
                  height={6}
                  rx={3}
                  fill={isVin ? lightColors.primary : TITLE_COLORS.value}
                />
              </G>
            );
          }),
        )}
        <Rect x={106} y={144} width={75} height={1} fill={TITLE_COLORS.value} />
        <Path
          d={SIGNATURE_PATH}
          fill="none"
          stroke={fixedColors.ink}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
