import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';

interface DetailRowProps {
  label: string;
  value: string;
  labelVariant?: TextVariant;
  valueVariant?: TextVariant;
  valueColor?: ColorName;
}

/** A label and its value. Renders nothing when `value` is empty. */
export function DetailRow({
  label,
  value,
  labelVariant = 'detail',
  valueVariant = 'value',
  valueColor,
}: DetailRowProps) {
  if (value === '') return null;
  return (
    <View accessible style={styles.row}>
      <Text variant={labelVariant} color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant={valueVariant} color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
