import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';
import { tones, type Tone } from '../../theme/tones';
import { typography } from '../../theme/typography';

export function Tag({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  // Without the wrapper, a screen reader announces a Chip that has no action as a disabled button.
  return (
    <View accessible style={styles.wrapper}>
      <Chip
        compact
        accessibilityRole="text"
        maxFontSizeMultiplier={1.6}
        style={[styles.chip, { backgroundColor: colors[background] }]}
        textStyle={[styles.label, { color: colors[foreground] }]}
      >
        {label}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'none' },
  chip: { borderWidth: 0, borderRadius: radius.full },
  label: {
    ...typography.badge,
    minHeight: 0,
    marginVertical: 2,
    marginLeft: spacing.sm,
    marginRight: spacing.sm,
  },
});
