import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/spacing';

const DEFAULT_MIN_WIDTH = 116;

interface ColumnsProps {
  /** The width that each child needs at the default text size. Spare width is shared in proportion. */
  minWidths?: number[];
}

/** Lays its children side by side, and wraps them on a narrow screen or with large text. */
export function Columns({ minWidths = [], children }: PropsWithChildren<ColumnsProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => {
        const minWidth = (minWidths[index] ?? DEFAULT_MIN_WIDTH) * fontScale;
        return (
          child && (
            <View style={[styles.column, { flexBasis: minWidth, flexGrow: minWidth }]}>
              {child}
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexShrink: 1 },
});
