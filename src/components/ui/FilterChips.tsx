import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme/spacing';

interface FilterChipsProps<Value> {
  accessibilityLabel: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** One choice among a row of chips. It scrolls to the edges of a parent padded by `spacing.lg`. */
export function FilterChips<Value>({
  accessibilityLabel,
  value,
  options,
  onChange,
}: FilterChipsProps<Value>) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const backgroundColor = isSelected ? colors.onSurface : colors.surface;
          const borderColor = isSelected ? colors.onSurface : colors.outlineVariant;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor, borderColor }]}>
                <Text variant="detailStrong" color={isSelected ? 'surface' : 'onSurfaceVariant'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 7, borderWidth: 1, borderRadius: radius.full },
});
